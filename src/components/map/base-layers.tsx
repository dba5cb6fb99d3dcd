import { Path, Rect } from 'react-native-svg'

import { convertToPixel, type Viewport } from '@src/lib/map/projection'
import { getTilePaths, type LayerName } from '@src/lib/map/tiles'
import { mapColors } from '@src/theme/map-colors'

interface LayerStyle {
  name: LayerName
  fill: string
  stroke?: string
  /** In pixels. */
  strokeWidth?: number
}

// In drawing order. A polygon has no stroke, which would trace its tile's edge across the sea.
const LAYER_STYLES: LayerStyle[] = [
  { name: 'foreignLand', fill: mapColors.foreignLand },
  { name: 'land', fill: mapColors.land },
  { name: 'islands', fill: 'none', stroke: mapColors.island, strokeWidth: 3 },
]

const GRID_SPACING = 22
const GRID_DOT_LENGTH = 0.1
const GRID_MIN_ZOOM = 9

/** Dots that are fixed to the ground, so that a drag is visible far from any coast. */
function DotGrid({ viewport }: { viewport: Viewport }) {
  const origin = convertToPixel({ x: 0, y: 0 }, viewport)
  const rowCount = Math.ceil(viewport.height / GRID_SPACING) + 1
  const rows = Array.from({ length: rowCount }, (_, index) => {
    const y = (origin.y % GRID_SPACING) + index * GRID_SPACING
    return `M${origin.x % GRID_SPACING} ${y}H${viewport.width}`
  })
  return (
    <Path
      d={rows.join('')}
      stroke={mapColors.grid}
      strokeWidth={1.8}
      strokeLinecap="round"
      strokeDasharray={[GRID_DOT_LENGTH, GRID_SPACING - GRID_DOT_LENGTH]}
    />
  )
}

/** The sea and the bundled tiles, as SVG elements. */
export function BaseLayers({ viewport }: { viewport: Viewport }) {
  return (
    <>
      <Rect
        width={viewport.width}
        height={viewport.height}
        fill={mapColors.sea}
      />
      {LAYER_STYLES.flatMap(({ name, fill, stroke, strokeWidth = 0 }) =>
        getTilePaths(name, viewport).map(({ key, path, x, y, scale }) => (
          <Path
            key={`${name}/${key}`}
            d={path}
            transform={`translate(${x} ${y}) scale(${scale})`}
            fill={fill}
            stroke={stroke}
            strokeWidth={strokeWidth / scale}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )),
      )}
      {viewport.camera.zoom >= GRID_MIN_ZOOM && <DotGrid viewport={viewport} />}
    </>
  )
}
