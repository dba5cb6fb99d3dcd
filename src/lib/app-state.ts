import { AppState } from 'react-native'

/** Calls `listener` each time the app returns to the foreground. Returns the function that unsubscribes. */
export function subscribeToForeground(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', status => {
    if (status === 'active') listener()
  })
  return () => subscription.remove()
}

/** Waits while iOS reports the app as inactive, as it does under a system prompt. */
export function waitUntilActive(): Promise<void> {
  return new Promise(resolve => {
    if (AppState.currentState !== 'inactive') return resolve()
    const unsubscribe = subscribeToForeground(() => {
      unsubscribe()
      resolve()
    })
  })
}
