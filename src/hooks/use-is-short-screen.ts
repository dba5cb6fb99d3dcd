import { useWindowDimensions } from 'react-native'

const SHORT_SCREEN_HEIGHT = 700

/** True on phones where a keypad leaves little room above it. */
export function useIsShortScreen(): boolean {
  return useWindowDimensions().height < SHORT_SCREEN_HEIGHT
}
