import Supercluster from 'supercluster'

import { areOverlapping, type Box } from './boxes'
import { MAX_ZOOM } from './camera'
import type { Coordinates } from './coordinates'
import {
  convertFromPixel,
  getPixel,
  type Point,
  type Size,
  TILE_SIZE,
  unprojectPoint,
  type Viewport,
} from './projection'

export interface MapPin extends Coordinates {
  id: string
  name: string
}

/** One pin, or a cluster of pins that are too close to tell apart. */
export interface Marker {
  pins: MapPin[]
  coordinates: Coordinates
  pixel: Point
  /** The zoom at which a cluster splits. Absent if it does not split. */
  expansionZoom?: number
}

export type ClusterIndex = Supercluster<MapPin>

const CLUSTER_RADIUS_PIXELS = 34
const PIN_SIZE = { width: 24, height: 32 }
const CLUSTER_SIZE = { width: 32, height: 32 }

export function createClusterIndex(pins: MapPin[]): ClusterIndex {
  return new Supercluster<MapPin>({
    radius: CLUSTER_RADIUS_PIXELS,
    extent: TILE_SIZE,
    maxZoom: MAX_ZOOM,
  }).load(
    pins.map(pin => ({
      type: 'Feature',
      properties: pin,
      geometry: { type: 'Point', coordinates: [pin.lng, pin.lat] },
    })),
  )
}

/** Places a box of `size`: a cluster is centred on its position, and a pin stands on it. */
export function getMarkerBox({ pixel, pins }: Marker, size: Size): Box {
  const y = pins.length > 1 ? pixel.y : pixel.y - size.height / 2
  return { x: pixel.x, y, ...size }
}

export function getShapeBox(marker: Marker): Box {
  return getMarkerBox(marker, marker.pins.length > 1 ? CLUSTER_SIZE : PIN_SIZE)
}

/** Returns the markers within the viewport. No two of their shapes overlap. */
export function getMarkers(index: ClusterIndex, viewport: Viewport): Marker[] {
  const { zoom } = viewport.camera
  const expansionZoom =
    zoom < MAX_ZOOM ? Math.min(Math.round(zoom) + 1, MAX_ZOOM) : undefined

  // Supercluster separates points at integer zooms only, and ignores the marker shapes.
  function addMarker(markers: Marker[], marker: Marker): Marker[] {
    const overlapped = markers.find(other =>
      areOverlapping(getShapeBox(other), getShapeBox(marker)),
    )
    if (!overlapped) return [...markers, marker]
    const larger =
      marker.pins.length > overlapped.pins.length ? marker : overlapped
    return addMarker(
      markers.filter(other => other !== overlapped),
      { ...larger, pins: [...overlapped.pins, ...marker.pins], expansionZoom },
    )
  }

  return queryMarkers(index, viewport).reduce(addMarker, [])
}

function queryMarkers(index: ClusterIndex, viewport: Viewport): Marker[] {
  const getCorner = (x: number, y: number) =>
    unprojectPoint(convertFromPixel({ x, y }, viewport))
  const southWest = getCorner(0, viewport.height)
  const northEast = getCorner(viewport.width, 0)
  const features = index.getClusters(
    [southWest.lng, southWest.lat, northEast.lng, northEast.lat],
    Math.round(viewport.camera.zoom),
  )

  return features.map(({ geometry, properties }) => {
    const [lng, lat] = geometry.coordinates
    const position = {
      coordinates: { lat, lng },
      pixel: getPixel({ lat, lng }, viewport),
    }
    if (!('cluster' in properties)) {
      return { ...position, pins: [properties] }
    }
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id)
    return {
      ...position,
      pins: index
        .getLeaves(properties.cluster_id, Infinity)
        .map(leaf => leaf.properties),
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
    }
  })
}
