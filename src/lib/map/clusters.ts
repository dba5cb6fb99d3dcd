import Supercluster from 'supercluster'

import { MAX_ZOOM } from './camera'
import type { Coordinates } from './coordinates'
import {
  convertFromPixel,
  getPixel,
  type Point,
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
  /** The only pin, or the first pin of a cluster. */
  pin: MapPin
  pinCount: number
  coordinates: Coordinates
  pixel: Point
  /** The zoom at which a cluster splits. Absent if it does not split. */
  expansionZoom?: number
}

export type ClusterIndex = Supercluster<MapPin>

const CLUSTER_RADIUS_PIXELS = 34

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

/** Returns the markers within the viewport. */
export function getMarkers(index: ClusterIndex, viewport: Viewport): Marker[] {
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
      return { ...position, pin: properties, pinCount: 1 }
    }
    const expansionZoom = index.getClusterExpansionZoom(properties.cluster_id)
    return {
      ...position,
      pin: index.getLeaves(properties.cluster_id, 1)[0].properties,
      pinCount: properties.point_count,
      expansionZoom: expansionZoom <= MAX_ZOOM ? expansionZoom : undefined,
    }
  })
}
