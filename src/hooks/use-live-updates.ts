import { useEffect, useState } from 'react'

import { openLiveConnection } from '@src/api/live-connection'
import type { QueryState } from '@src/components/query-state'
import { useIsOffline } from '@src/state/connectivity-store'
import { useLiveStore } from '@src/state/pharmacy-store'
import { useSessionStore } from '@src/state/session-store'

const POLL_INTERVAL_MS = 4000
// Covers a lost event and the change of date.
const LIVE_POLL_INTERVAL_MS = 60_000

/** Holds the pharmacy's WebSocket open while the component is mounted and the phone is online. */
export function useLiveConnection(
  pharmacyId: string,
  url: string | undefined,
): void {
  const sessionToken = useSessionStore(state => state.session?.token)
  const isOffline = useIsOffline()

  useEffect(() => {
    if (!url || !sessionToken || isOffline) return
    return openLiveConnection({
      url,
      sessionToken,
      pharmacyId,
      onStatus: isLive => useLiveStore.setState({ isLive }),
      onChange: () =>
        useLiveStore.setState(state => ({
          changeCount: state.changeCount + 1,
        })),
    })
  }, [url, sessionToken, pharmacyId, isOffline])
}

export function useIsLive(): boolean {
  return useLiveStore(state => state.isLive)
}

/** Query options that poll often while the WebSocket is down, and rarely while it is up. */
export function usePollingOptions(): { refreshIntervalMs: number } {
  return {
    refreshIntervalMs: useIsLive() ? LIVE_POLL_INTERVAL_MS : POLL_INTERVAL_MS,
  }
}

/**
 * Refreshes `query` after a change event, and returns it. A refresh discards
 * the response in flight, so events wait for it and then share one request.
 */
export function useLiveRefresh<Query extends QueryState<unknown>>(
  query: Query,
): Query {
  const { data, errorMessage, refresh } = query
  const isLoading = data === undefined && errorMessage === undefined
  const changeCount = useLiveStore(state => state.changeCount)
  const [refreshedChangeCount, setRefreshedChangeCount] = useState(changeCount)
  const isStale = changeCount !== refreshedChangeCount

  useEffect(() => {
    if (!isStale || isLoading) return
    const coveredChangeCount = useLiveStore.getState().changeCount
    void refresh().finally(() => setRefreshedChangeCount(coveredChangeCount))
  }, [isStale, isLoading, refreshedChangeCount, refresh])

  return query
}
