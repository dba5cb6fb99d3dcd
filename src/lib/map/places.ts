import places from '@src/assets/map/places.json'

import type { Coordinates } from './coordinates'
import {
  containsPixel,
  convertToPixel,
  getPixelsPerKm,
  getWorldSize,
  type Point,
  projectCoordinates,
  type Size,
  type Viewport,
} from './projection'

/** A rectangle, given by its centre pixel and its size. */
export type Box = Point & Size

export interface PlaceLabel extends Box {
  name: string
  isMajor: boolean
}

const LABEL_HEIGHT = 18
const CHARACTER_WIDTH = 8
const LABEL_SPACING = 6
/** A major label that collides is tried at these vertical offsets, in order. */
const LABEL_OFFSETS = [0, 30, -30]

const projectedPlaces = places.map(place => ({
  ...place,
  point: projectCoordinates(place),
}))

function areOverlapping(first: Box, second: Box): boolean {
  return (
    Math.abs(first.x - second.x) <
      (first.width + second.width) / 2 + LABEL_SPACING &&
    Math.abs(first.y - second.y) <
      (first.height + second.height) / 2 + LABEL_SPACING
  )
}

/** Positions place names in priority order, omitting those that would collide. */
export function layOutPlaceLabels(
  viewport: Viewport,
  obstacles: Box[],
): PlaceLabel[] {
  const labels: PlaceLabel[] = []
  const occupiedBoxes = [...obstacles]

  for (const { name, isMajor, minZoom, point } of projectedPlaces) {
    if (viewport.camera.zoom < minZoom) continue
    const { x, y } = convertToPixel(point, viewport)
    if (!containsPixel(viewport, { x, y })) continue

    const size = { width: name.length * CHARACTER_WIDTH, height: LABEL_HEIGHT }
    const box = LABEL_OFFSETS.slice(0, isMajor ? undefined : 1)
      .map(offset => ({ x, y: y + offset, ...size }))
      .find(box => !occupiedBoxes.some(other => areOverlapping(box, other)))
    if (!box) continue

    occupiedBoxes.push(box)
    labels.push({ ...box, name, isMajor })
  }
  return labels
}

/** Returns the nearest named place, which lets a user check a position. */
export function findNearestPlace(coordinates: Coordinates): {
  name: string
  distanceKm: number
} {
  const { x, y } = projectCoordinates(coordinates)
  const getDistance = ({ point }: { point: Point }) =>
    Math.hypot(point.x - x, point.y - y)
  const nearest = projectedPlaces.reduce((best, place) =>
    getDistance(place) < getDistance(best) ? place : best,
  )
  const pixelsAtZoomZero = getDistance(nearest) * getWorldSize(0)
  return {
    name: nearest.name,
    distanceKm: pixelsAtZoomZero / getPixelsPerKm(coordinates.lat, 0),
  }
}
