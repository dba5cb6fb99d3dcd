import type { Coordinates } from './coordinates'

export interface Point {
  x: number
  y: number
}

export interface Size {
  width: number
  height: number
}

/**
 * What the map shows. `x` and `y` are Web Mercator coordinates, from 0 at the
 * world's north-west corner to 1 at its south-east corner.
 */
export interface Camera extends Point {
  zoom: number
}

/** A drawing area. The camera's position is drawn at the pixel `anchor`. */
export interface Viewport extends Size {
  camera: Camera
  anchor: Point
}

export const TILE_SIZE = 256
const EQUATOR_LENGTH_KM = 40_030

/** The width of the world at `zoom`, in pixels. */
export function getWorldSize(zoom: number): number {
  'worklet'
  return TILE_SIZE * 2 ** zoom
}

export function projectCoordinates({ lat, lng }: Coordinates): Point {
  const latRadians = (lat * Math.PI) / 180
  return {
    x: lng / 360 + 0.5,
    y: 0.5 - Math.asinh(Math.tan(latRadians)) / (2 * Math.PI),
  }
}

export function unprojectPoint({ x, y }: Point): Coordinates {
  const latRadians = Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI))
  return { lat: (latRadians * 180) / Math.PI, lng: (x - 0.5) * 360 }
}

export function getPixelsPerKm(lat: number, zoom: number): number {
  const parallelLengthKm = EQUATOR_LENGTH_KM * Math.cos((lat * Math.PI) / 180)
  return getWorldSize(zoom) / parallelLengthKm
}

/** Converts a Web Mercator point to a pixel of the viewport. */
export function convertToPixel(point: Point, viewport: Viewport): Point {
  const { camera, anchor } = viewport
  const worldSize = getWorldSize(camera.zoom)
  return {
    x: anchor.x + (point.x - camera.x) * worldSize,
    y: anchor.y + (point.y - camera.y) * worldSize,
  }
}

/** Converts a pixel of the viewport to a Web Mercator point. */
export function convertFromPixel(pixel: Point, viewport: Viewport): Point {
  const { camera, anchor } = viewport
  const worldSize = getWorldSize(camera.zoom)
  return {
    x: camera.x + (pixel.x - anchor.x) / worldSize,
    y: camera.y + (pixel.y - anchor.y) / worldSize,
  }
}

export function getPixel(coordinates: Coordinates, viewport: Viewport): Point {
  return convertToPixel(projectCoordinates(coordinates), viewport)
}
