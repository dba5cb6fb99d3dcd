import tileSet from '@src/assets/map/tiles.json'

import {
  convertFromPixel,
  convertToPixel,
  getWorldSize,
  type Viewport,
} from './projection'

export type LayerName = keyof typeof tileSet.layers

export interface TilePath {
  key: string
  /** SVG path data, in tile units. */
  path: string
  /** The pixel of the tile's north-west corner. */
  x: number
  y: number
  /** Pixels per tile unit. */
  scale: number
}

const layers: Record<
  LayerName,
  Partial<Record<string, string>>
> = tileSet.layers

function getTileZoom(cameraZoom: number): number {
  const [minZoom] = tileSet.zoomLevels
  return Math.max(
    minZoom,
    ...tileSet.zoomLevels.filter(zoom => zoom <= cameraZoom),
  )
}

/** Returns the paths of one layer that intersect the viewport. */
export function getTilePaths(
  layerName: LayerName,
  viewport: Viewport,
): TilePath[] {
  const tileZoom = getTileZoom(viewport.camera.zoom)
  const tileCount = 2 ** tileZoom
  const scale = getWorldSize(viewport.camera.zoom) / tileCount / tileSet.extent
  const start = convertFromPixel({ x: 0, y: 0 }, viewport)
  const end = convertFromPixel(
    { x: viewport.width, y: viewport.height },
    viewport,
  )

  const tilePaths: TilePath[] = []
  for (let x = Math.floor(start.x * tileCount); x < end.x * tileCount; x++) {
    for (let y = Math.floor(start.y * tileCount); y < end.y * tileCount; y++) {
      const key = `${tileZoom}/${x}/${y}`
      const path = layers[layerName][key]
      if (!path) continue
      const corner = { x: x / tileCount, y: y / tileCount }
      tilePaths.push({ key, path, scale, ...convertToPixel(corner, viewport) })
    }
  }
  return tilePaths
}
