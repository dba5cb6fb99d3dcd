import { useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import type { MapRegion } from '@src/adapters/map-view'
import { type Coordinates, formatCoordinates, parseCoordinates } from '@src/lib/map/coordinates'
import type { LocationFailure } from '@src/lib/map/location'

const CITY_RADIUS_KM = 5
const POSITION_RADIUS_KM = 1

/** The coordinate picker's state. The text is the only source of the chosen position. */
export function useCoordinateDraft(initialValue: Coordinates | null, defaultCenter: Coordinates) {
  const { location } = useAdapters()
  const [text, setText] = useState(initialValue ? formatCoordinates(initialValue) : '')
  const [region, setRegion] = useState<MapRegion>({
    center: initialValue ?? defaultCenter,
    radiusKm: initialValue ? POSITION_RADIUS_KM : CITY_RADIUS_KM,
  })
  const [isLocating, setIsLocating] = useState(false)
  const [locationFailure, setLocationFailure] = useState<LocationFailure>()

  function changeText(nextText: string) {
    setText(nextText)
    setLocationFailure(undefined)
    const { coordinates } = parseCoordinates(nextText)
    if (coordinates) setRegion({ center: coordinates, radiusKm: POSITION_RADIUS_KM })
  }

  async function locateUser() {
    setIsLocating(true)
    const result = await location.getCurrentPosition()
    setIsLocating(false)
    if (result.status === 'found') changeText(formatCoordinates(result))
    else setLocationFailure(result.status)
  }

  return {
    ...parseCoordinates(text),
    text,
    region,
    isLocating,
    locationFailure,
    changeText,
    changeCenter: (center: Coordinates) => setText(formatCoordinates(center)),
    locateUser,
  }
}
