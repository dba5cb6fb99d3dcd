import { type Coordinates, VIETNAM_BOUNDS } from './coordinates'
import {
  type Camera,
  getPixelsPerKm,
  getWorldSize,
  type Point,
  projectCoordinates,
} from './projection'

export const MIN_ZOOM = 4.8
export const MAX_ZOOM = 17

const { north, west, south, east } = VIETNAM_BOUNDS
const NORTH_WEST = projectCoordinates({ lat: north, lng: west })
const SOUTH_EAST = projectCoordinates({ lat: south, lng: east })

// The functions marked 'worklet' also run on the UI thread, during gestures.

function clampNumber(value: number, minimum: number, maximum: number): number {
  'worklet'
  return Math.min(Math.max(value, minimum), maximum)
}

/** Keeps the camera over the area and within the zoom levels that have tiles. */
export function clampCamera({ x, y, zoom }: Camera): Camera {
  'worklet'
  return {
    x: clampNumber(x, NORTH_WEST.x, SOUTH_EAST.x),
    y: clampNumber(y, NORTH_WEST.y, SOUTH_EAST.y),
    zoom: clampNumber(zoom, MIN_ZOOM, MAX_ZOOM),
  }
}

/** Moves the map's content by `offset` pixels. */
export function panCamera(camera: Camera, offset: Point): Camera {
  'worklet'
  const worldSize = getWorldSize(camera.zoom)
  return clampCamera({
    x: camera.x - offset.x / worldSize,
    y: camera.y - offset.y / worldSize,
    zoom: camera.zoom,
  })
}

/** Magnifies by `scale` around the pixel that is `focalOffset` from the anchor. */
export function scaleCamera(
  camera: Camera,
  scale: number,
  focalOffset: Point,
): Camera {
  'worklet'
  const zoom = clampNumber(camera.zoom + Math.log2(scale), MIN_ZOOM, MAX_ZOOM)
  const growth = 2 ** (zoom - camera.zoom) - 1
  return panCamera(
    { x: camera.x, y: camera.y, zoom },
    { x: -focalOffset.x * growth, y: -focalOffset.y * growth },
  )
}

/** Returns the camera at which a circle is `diameter` pixels wide and centred. */
export function fitCamera(
  center: Coordinates,
  radiusKm: number,
  diameter: number,
): Camera {
  const diameterAtZoomZero = 2 * radiusKm * getPixelsPerKm(center.lat, 0)
  return clampCamera({
    ...projectCoordinates(center),
    zoom: Math.log2(Math.max(diameter, 1) / diameterAtZoomZero),
  })
}
