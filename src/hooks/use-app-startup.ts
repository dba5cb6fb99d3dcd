import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { useFonts } from 'expo-font'
import { hide } from 'expo-splash-screen'
import { useEffect } from 'react'

import { useConnectivityMonitor } from './use-connectivity-monitor'
import { useSessionPersistence } from './use-session'

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
}

/** Loads the fonts, the session and its cache, then hides the splash screen. It awaits no request. */
export function useAppStartup(): boolean {
  const [areFontsLoaded, fontError] = useFonts(FONTS)
  const isSessionRestored = useSessionPersistence()
  const isReady = (areFontsLoaded || fontError !== null) && isSessionRestored
  useConnectivityMonitor()

  useEffect(() => {
    if (isReady) hide()
  }, [isReady])

  return isReady
}
