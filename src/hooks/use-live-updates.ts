import { useEffect } from 'react'

import { openLiveConnection } from '@src/api/live-connection'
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

/** Refreshes `query` on every change event, and returns it. */
export function useLiveRefresh<
  Query extends { refresh: () => Promise<unknown> },
>(query: Query): Query {
  const { refresh } = query
  useEffect(
    () =>
      useLiveStore.subscribe((state, previousState) => {
        if (state.changeCount !== previousState.changeCount) void refresh()
      }),
    [refresh],
  )
  return query
}
