import { create } from 'zustand'

/** Offline means that the phone has no network, or that the last request got no answer. */
export const useConnectivityStore = create(() => ({ isOffline: false }))

export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline })
}

export function useIsOffline(): boolean {
  return useConnectivityStore(state => state.isOffline)
}

/** Calls `listener` each time offline mode ends. Returns the function that unsubscribes. */
export function subscribeToReconnect(listener: () => void): () => void {
  return useConnectivityStore.subscribe((state, previous) => {
    if (previous.isOffline && !state.isOffline) listener()
  })
}
