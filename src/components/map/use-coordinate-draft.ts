import { useState } from 'react'

import type { MapRegion } from '@src/adapters/map-view'
import { useLocate } from '@src/hooks/use-locate'
import {
  type Coordinates,
  formatCoordinates,
  parseCoordinates,
} from '@src/lib/map/coordinates'

const CITY_RADIUS_KM = 5
const POSITION_RADIUS_KM = 1.5

/** The coordinate picker's state. The text is the only source of the chosen position. */
export function useCoordinateDraft(
  initialValue: Coordinates | null,
  defaultCenter: Coordinates,
) {
  const [text, setText] = useState(
    initialValue ? formatCoordinates(initialValue) : '',
  )
  const [region, setRegion] = useState<MapRegion>({
    center: initialValue ?? defaultCenter,
    radiusKm: initialValue ? POSITION_RADIUS_KM : CITY_RADIUS_KM,
  })

  function showText(nextText: string) {
    setText(nextText)
    const { coordinates } = parseCoordinates(nextText)
    if (coordinates)
      setRegion({ center: coordinates, radiusKm: POSITION_RADIUS_KM })
  }

  const { cancelLocating, ...locating } = useLocate(position =>
    showText(formatCoordinates(position)),
  )

  return {
    ...parseCoordinates(text),
    ...locating,
    text,
    region,
    changeText(nextText: string) {
      cancelLocating()
      showText(nextText)
    },
    changeCenter(center: Coordinates) {
      cancelLocating()
      setText(formatCoordinates(center))
    },
  }
}
