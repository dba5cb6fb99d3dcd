import { useRouter } from 'expo-router'

import { useTokenDevice } from '@src/hooks/use-token-device'
import { TokenIntroScreen } from '@src/screens/token/token-intro-screen'
import { TokenLockedScreen } from '@src/screens/token/token-locked-screen'

/** Opened over an action that needs the token. The enrolment replaces it, and so returns to that action. */
export default function TokenSetupRoute() {
  const router = useRouter()
  const device = useTokenDevice()

  if (device.lockSeconds > 0)
    return (
      <TokenLockedScreen
        lockSeconds={device.lockSeconds}
        onBack={router.back}
      />
    )
  return (
    <TokenIntroScreen
      device={device}
      onStart={mode => router.replace(`/token/enrol?mode=${mode}`)}
      onBack={router.back}
    />
  )
}
