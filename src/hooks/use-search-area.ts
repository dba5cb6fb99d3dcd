import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { subscribeToForeground } from '@src/lib/app-state'
import { type Coordinates, roundCoordinates } from '@src/lib/map/coordinates'
import { DEFAULT_RADIUS_KM } from '@src/lib/map/search-radius'
import { type City, DEFAULT_CITY, getCity } from '@src/lib/provinces'
import { useMapStore } from '@src/state/map-store'

import { type LocationFailure, useLocate } from './use-locate'

export type SearchMode = 'nearMe' | 'province'

export interface SearchArea {
  mode: SearchMode
  /** Undefined while Near me waits for its first position. */
  center: Coordinates | undefined
  radiusKm: number
  city: City
  /** Set when the mode is Province because Near me failed. */
  locationFailure: LocationFailure | undefined
  changeMode: (mode: SearchMode) => void
  changeRadius: (radiusKm: number) => void
  changeCity: (cityCode: string) => void
  openLocationSettings: () => void
}

// About 100 m, the accuracy of the fix. Jitter then changes neither the request nor its cache key.
const POSITION_DECIMAL_COUNT = 3

/** Where the Map tab searches. */
export function useSearchArea(): SearchArea {
  const { openSettings } = useAdapters()
  const { cityCode, setCityCode } = useMapStore()
  const [chosenMode, setChosenMode] = useState<SearchMode>('nearMe')
  const [radiusKm, setRadiusKm] = useState(DEFAULT_RADIUS_KM)
  const [position, setPosition] = useState<Coordinates>()
  const [isInSettings, setIsInSettings] = useState(false)
  const { locate, cancelLocating, locationFailure } = useLocate(setPosition)
  const mode = locationFailure ? 'province' : chosenMode

  // Runs whenever Near me comes into view: on focus, and on a change of `mode`.
  useFocusEffect(
    useCallback(() => {
      if (mode === 'nearMe') void locate()
    }, [mode, locate]),
  )

  function changeMode(nextMode: SearchMode) {
    cancelLocating()
    setChosenMode(nextMode)
    if (nextMode === 'nearMe' && mode === 'nearMe') void locate()
  }

  // Android's permission prompt also triggers 'active', so only a visit to the settings retries.
  useEffect(() => {
    if (!isInSettings) return
    return subscribeToForeground(() => {
      setIsInSettings(false)
      // Clearing the failure returns to Near me.
      cancelLocating()
    })
  }, [isInSettings, cancelLocating])

  const city = getCity(cityCode) ?? DEFAULT_CITY
  return {
    mode,
    center:
      mode === 'province'
        ? { lat: city.lat, lng: city.lng }
        : position && roundCoordinates(position, POSITION_DECIMAL_COUNT),
    radiusKm,
    city,
    locationFailure,
    changeMode,
    changeRadius: setRadiusKm,
    changeCity(nextCityCode) {
      changeMode('province')
      setCityCode(nextCityCode)
    },
    openLocationSettings() {
      setIsInSettings(true)
      void openSettings()
    },
  }
}
