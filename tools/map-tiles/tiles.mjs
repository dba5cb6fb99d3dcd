import GeoJSONVT from 'geojson-vt'

import { readLayers } from './layers.mjs'

const ZOOM_LEVELS = [4, 7, 10]
// The app keeps the camera within these bounds: [west, south, east, north].
const CAMERA_BOUNDS = [102, 7, 118, 24]
// A phone shows at most this many tiles beyond the camera's own.
const MARGIN_TILE_COUNT = 2
const TILE_EXTENT = 4096
// Adjacent tiles overlap by this many units, which hides antialiasing seams.
const TILE_BUFFER = 8
const GEOMETRY_TYPE_POINT = 1
const GEOMETRY_TYPE_POLYGON = 3

function formatPolyline([firstPoint, ...otherPoints]) {
  let [previousX, previousY] = firstPoint
  const offsets = otherPoints.map(([x, y]) => {
    const offset = `${x - previousX} ${y - previousY}`
    previousX = x
    previousY = y
    return offset
  })
  return `M${firstPoint.join(' ')}l${offsets.join(' ')}`.replaceAll(' -', '-')
}

function formatFeature({ type, geometry }) {
  if (type === GEOMETRY_TYPE_POINT) {
    return geometry.map(([x, y]) => `M${x} ${y}h.1`).join('')
  }
  const terminator = type === GEOMETRY_TYPE_POLYGON ? 'z' : ''
  return geometry
    .filter(points => points.length > 1)
    .map(points => formatPolyline(points) + terminator)
    .join('')
}

function isTileReachable(zoom, x, y) {
  const [west, south, east, north] = CAMERA_BOUNDS
  const getTileX = lng => Math.floor((lng / 360 + 0.5) * 2 ** zoom)
  const getTileY = lat => {
    const mercatorY = Math.asinh(Math.tan((lat * Math.PI) / 180))
    return Math.floor((0.5 - mercatorY / (2 * Math.PI)) * 2 ** zoom)
  }
  return (
    x >= getTileX(west) - MARGIN_TILE_COUNT &&
    x <= getTileX(east) + MARGIN_TILE_COUNT &&
    y >= getTileY(north) - MARGIN_TILE_COUNT &&
    y <= getTileY(south) + MARGIN_TILE_COUNT
  )
}

/** Yields [tileKey, svgPath] for tile zoom/x/y and its descendants. */
function* generatePaths(tileIndex, zoom, x, y) {
  const tile = isTileReachable(zoom, x, y) && tileIndex.getTile(zoom, x, y)
  if (!tile) return

  const svgPath = tile.features.map(formatFeature).join('')
  if (svgPath && ZOOM_LEVELS.includes(zoom)) {
    yield [`${zoom}/${x}/${y}`, svgPath]
  }
  if (zoom === ZOOM_LEVELS.at(-1)) return

  for (const childX of [2 * x, 2 * x + 1]) {
    for (const childY of [2 * y, 2 * y + 1]) {
      yield* generatePaths(tileIndex, zoom + 1, childX, childY)
    }
  }
}

/** Returns the tile set, in the format that docs/map.md describes. */
export async function buildTileSet() {
  const layers = {}
  for (const [name, collection] of Object.entries(await readLayers())) {
    const tileIndex = new GeoJSONVT(collection, {
      extent: TILE_EXTENT,
      buffer: TILE_BUFFER,
      tolerance: 4,
    })
    layers[name] = Object.fromEntries(generatePaths(tileIndex, 0, 0, 0))
  }
  return { extent: TILE_EXTENT, zoomLevels: ZOOM_LEVELS, layers }
}
