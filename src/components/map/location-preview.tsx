import { useMemo } from 'react'
import { View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import type { Coordinates } from '@src/lib/map/coordinates'

const PIN_ID = 'preview'
const PREVIEW_RADIUS_KM = 1

/** A static map with one pin. */
export function LocationPreview({ lat, lng }: Coordinates) {
  const { MapView } = useAdapters()
  const { region, pins } = useMemo(
    () => ({
      region: { center: { lat, lng }, radiusKm: PREVIEW_RADIUS_KM },
      pins: [{ id: PIN_ID, name: '', lat, lng }],
    }),
    [lat, lng],
  )
  return (
    <View
      aria-hidden
      className="h-48 overflow-hidden rounded-card border border-gray-100"
    >
      <MapView isStatic region={region} pins={pins} selectedPinId={PIN_ID} />
    </View>
  )
}
