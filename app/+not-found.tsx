import { router } from 'expo-router'
import type { ReactElement } from 'react'

import { NotFoundScreen } from '@src/screens/system/not-found-screen'
import { useSessionStore } from '@src/state/session-store'

export default function NotFoundRoute(): ReactElement {
  const isSignedIn = useSessionStore(state => state.session !== null)
  return (
    <NotFoundScreen
      onGoHome={() => router.dismissTo(isSignedIn ? '/' : '/sign-in')}
    />
  )
}
