import { addNetworkStateListener } from 'expo-network'

export interface Network {
  /** Reports each change of the phone's connection. Returns the function that unsubscribes. */
  subscribe: (listener: (isConnected: boolean) => void) => () => void
}

export const nativeNetwork: Network = {
  subscribe(listener) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      listener(isConnected !== false),
    )
    return () => subscription.remove()
  },
}
