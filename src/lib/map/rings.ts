import type { Box } from './boxes'
import type { Coordinates } from './coordinates'
import {
  getPixel,
  getPixelsPerKm,
  type Point,
  type Viewport,
} from './projection'

export interface Ring {
  distanceKm: number
  center: Point
  /** In pixels. */
  radius: number
  isOutermost: boolean
  /** Absent when the ring is too small for a label. */
  labelBox?: Box
}

const RING_INTERVALS_KM = [0.25, 0.5, 1, 2, 2.5, 5]
const MAX_RING_COUNT = 5
const MIN_RING_SPACING_PIXELS = 24
const LABEL_SIZE = { width: 48, height: 18 }

/** Returns evenly spaced rings up to `radiusKm`, as many as stay readable. */
export function layOutRings(
  coordinates: Coordinates,
  radiusKm: number,
  viewport: Viewport,
): Ring[] {
  const pixelsPerKm = getPixelsPerKm(coordinates.lat, viewport.camera.zoom)
  const center = getPixel(coordinates, viewport)
  const intervalKm =
    RING_INTERVALS_KM.find(
      interval =>
        radiusKm % interval === 0 &&
        radiusKm / interval <= MAX_RING_COUNT &&
        interval * pixelsPerKm >= MIN_RING_SPACING_PIXELS,
    ) ?? radiusKm

  return Array.from({ length: radiusKm / intervalKm }, (_, index) => {
    const distanceKm = (index + 1) * intervalKm
    const radius = distanceKm * pixelsPerKm
    return {
      distanceKm,
      center,
      radius,
      isOutermost: distanceKm === radiusKm,
      labelBox:
        radius >= MIN_RING_SPACING_PIXELS
          ? { x: center.x, y: center.y - radius, ...LABEL_SIZE }
          : undefined,
    }
  })
}
