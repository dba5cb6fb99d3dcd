import { useCallback, useRef, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { type Coordinates, isInVietnam } from '@src/lib/map/coordinates'

/** Why the phone's position cannot be used. */
export type LocationFailure =
  'denied' | 'disabled' | 'timeout' | 'outsideVietnam'

/** Requests the phone's position, and passes it to `onFound` or records the failure. */
export function useLocate(onFound: (position: Coordinates) => void) {
  const { location } = useAdapters()
  const [status, setStatus] = useState<'idle' | 'locating' | LocationFailure>(
    'idle',
  )
  const latestRequestNumber = useRef(0)

  const locate = useCallback(async () => {
    const requestNumber = ++latestRequestNumber.current
    setStatus('locating')
    const result = await location.getCurrentPosition()
    if (requestNumber !== latestRequestNumber.current) return

    if (result.status !== 'found') return setStatus(result.status)
    if (!isInVietnam(result)) return setStatus('outsideVietnam')
    setStatus('idle')
    onFound({ lat: result.lat, lng: result.lng })
  }, [location, onFound])

  /** Clears the failure and ignores the result of a request in progress. */
  const cancelLocating = useCallback(() => {
    latestRequestNumber.current++
    setStatus('idle')
  }, [])

  return {
    isLocating: status === 'locating',
    locationFailure:
      status === 'idle' || status === 'locating' ? undefined : status,
    locate,
    cancelLocating,
  }
}
