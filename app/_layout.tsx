import '@src/i18n'

import { BottomSheetModalProvider } from '@gorhom/bottom-sheet'
import { type ErrorBoundaryProps, Stack } from 'expo-router'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { StatusBar } from 'expo-status-bar'
import { type ReactElement, useEffect } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'

import { RootedDeviceWarning } from '@src/components/system/rooted-device-warning'
import { ToastHost } from '@src/components/toast'
import { useAppStartup } from '@src/hooks/use-app-startup'
import { CrashScreen } from '@src/screens/system/crash-screen'
import { clearQueryCache } from '@src/state/query-cache-store'
import { QueryProvider } from '@src/state/query-provider'
import { useSessionStore } from '@src/state/session-store'
import { STACK_OPTIONS } from '@src/theme/stack-options'

void preventAutoHideAsync()

export default function RootLayout(): ReactElement {
  return (
    <GestureHandlerRootView>
      <QueryProvider>
        <BottomSheetModalProvider>
          <RootStack />
        </BottomSheetModalProvider>
      </QueryProvider>
      <ToastHost />
      <StatusBar style="dark" />
    </GestureHandlerRootView>
  )
}

export function ErrorBoundary({ retry }: ErrorBoundaryProps): ReactElement {
  useEffect(hide, [])
  // The response that caused the error may be stored, and would be rendered before any refetch.
  return <CrashScreen onRetry={() => clearQueryCache().finally(retry)} />
}

function RootStack(): ReactElement | null {
  const isReady = useAppStartup()
  const isSignedIn = useSessionStore(state => state.session !== null)
  if (!isReady) return null

  return (
    <>
      <Stack screenOptions={{ ...STACK_OPTIONS, animation: 'fade' }}>
        <Stack.Protected guard={isSignedIn}>
          <Stack.Screen name="(auth)" />
        </Stack.Protected>
        <Stack.Protected guard={!isSignedIn}>
          <Stack.Screen name="sign-in" />
        </Stack.Protected>
      </Stack>
      <RootedDeviceWarning />
    </>
  )
}
