import { act } from '@testing-library/react-native'
import { BackHandler } from 'react-native'

/** Call before rendering. Returns a function that presses Android's back button. */
export function installBackButton(): () => void {
  const listeners = new Set<
    Parameters<typeof BackHandler.addEventListener>[1]
  >()
  jest
    .spyOn(BackHandler, 'addEventListener')
    .mockImplementation((_, listener) => {
      listeners.add(listener)
      return { remove: () => void listeners.delete(listener) }
    })
  // As on Android, the newest listener runs first, and one that returns true ends the dispatch.
  const event = { type: 'hardwareBackPress', timeStamp: 0 }
  return () =>
    void act(
      () => void [...listeners].reverse().some(listener => listener(event)),
    )
}
