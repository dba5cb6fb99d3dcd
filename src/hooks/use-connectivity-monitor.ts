import { useEffect } from 'react'

import { useAdapters } from '@src/adapters/context'
import { api } from '@src/api/client'
import {
  setOffline,
  useConnectivityStore,
  useIsOffline,
} from '@src/state/connectivity-store'

export const PROBE_INTERVAL_MS = 5_000

/** The API client updates the offline state from the outcome, so the result is not needed. */
function probeServer(): void {
  api.get('/health').catch(() => undefined)
}

/** Goes offline as soon as the phone loses its network, and probes the server until it answers. */
export function useConnectivityMonitor(): void {
  const { network } = useAdapters()
  const isOffline = useIsOffline()

  useEffect(
    () =>
      network.subscribe(isConnected => {
        if (!isConnected) setOffline(true)
        // Android also reports each change of signal strength or bandwidth.
        else if (useConnectivityStore.getState().isOffline) probeServer()
      }),
    [network],
  )

  useEffect(() => {
    if (!isOffline) return
    const timer = setInterval(probeServer, PROBE_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isOffline])
}
