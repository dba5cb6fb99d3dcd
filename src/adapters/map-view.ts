import type { ComponentType } from 'react'

import type { MapPin } from '@src/lib/map/clusters'
import type { Coordinates } from '@src/lib/map/coordinates'

export interface MapRegion {
  center: Coordinates
  radiusKm: number
}

export interface MapViewProps {
  /** The circle to show. A new object returns the map to it, so memoise it. */
  region: MapRegion
  /** Draws the region as distance rings around the user or a city centre. */
  ringCenter?: 'user' | 'city'
  pins?: MapPin[]
  selectedPinId?: string
  /** The heights that other views cover. The region is centred between them. */
  insets?: { top: number; bottom: number }
  /** A static map has no gestures and no buttons. */
  isStatic?: boolean
  onPinPress?: (pinId: string) => void
  /** Called with the new centre after the user has moved the map. */
  onCenterChange?: (center: Coordinates) => void
}

/** A map that fills its parent. */
export type MapView = ComponentType<MapViewProps>
