import { create } from 'zustand'

/** Offline means that the phone has no network, or that the last request got no answer. */
export const useConnectivityStore = create(() => ({ isOffline: false }))

export function setOffline(isOffline: boolean): void {
  useConnectivityStore.setState({ isOffline })
}

export function useIsOffline(): boolean {
  return useConnectivityStore(state => state.isOffline)
}
