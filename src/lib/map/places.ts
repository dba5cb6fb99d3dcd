import places from '@src/assets/map/places.json'

import { areOverlapping, type Box, containsBox } from './boxes'
import type { Coordinates } from './coordinates'
import {
  convertToPixel,
  getPixelsPerKm,
  getWorldSize,
  type Point,
  projectCoordinates,
  type Viewport,
} from './projection'

export interface PlaceLabel extends Box {
  name: string
  isMajor: boolean
}

// A label's box includes the space that it keeps free.
const LABEL_HEIGHT = 24
const CHARACTER_WIDTH = 7
const LABEL_PADDING = 12
/** A major label that collides is tried at these vertical offsets, in order. */
const LABEL_OFFSETS = [0, 26, -26, 38]

const projectedPlaces = places.map(place => ({
  ...place,
  point: projectCoordinates(place),
}))

/** Positions place names within `bounds`, in priority order, omitting those that would collide. */
export function layOutPlaceLabels(
  viewport: Viewport,
  bounds: Box,
  obstacles: Box[],
): PlaceLabel[] {
  const labels: PlaceLabel[] = []
  const occupiedBoxes = [...obstacles]
  const isFree = (box: Box) =>
    containsBox(bounds, box) &&
    !occupiedBoxes.some(other => areOverlapping(box, other))

  for (const { name, isMajor, minZoom, point } of projectedPlaces) {
    if (viewport.camera.zoom < minZoom) continue
    const { x, y } = convertToPixel(point, viewport)
    const width = name.length * CHARACTER_WIDTH + LABEL_PADDING
    const box = (isMajor ? LABEL_OFFSETS : [0])
      .map(offset => ({ x, y: y + offset, width, height: LABEL_HEIGHT }))
      .find(isFree)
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
