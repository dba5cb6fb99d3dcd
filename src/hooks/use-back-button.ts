import { useIsFocused } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { BackHandler } from 'react-native'

/** For a route with several steps: Android's back button calls `onBack`, if set, and keeps the route. */
export function useBackButton(onBack: (() => void) | undefined): void {
  const isFocused = useIsFocused()
  const handlePress = useEffectEvent(() => {
    onBack?.()
    return onBack !== undefined
  })

  useEffect(() => {
    if (!isFocused) return
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handlePress(),
    )
    return () => subscription.remove()
  }, [isFocused])
}
