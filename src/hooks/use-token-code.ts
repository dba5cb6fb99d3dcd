import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import { getServerTimeMs } from '@src/api/server-clock'
import { useServerCountdown } from '@src/hooks/use-server-countdown'
import {
  type TokenCredential,
  useTokenStorage,
} from '@src/hooks/use-token-storage'
import { generateTotpCode, getTotpStep, TOTP_STEP_MS } from '@src/lib/totp'

/** This phone's credential: undefined while it is read, null when there is none. */
export function useTokenCredential(): TokenCredential | null | undefined {
  const storage = useTokenStorage()
  const [credential, setCredential] = useState<TokenCredential | null>()
  useFocusEffect(
    useCallback(() => {
      void storage.loadCredential().then(setCredential)
    }, [storage]),
  )
  return credential
}

/** The code of the current time step on the server's clock. */
export function useTokenCode(secret: string): {
  code: string
  remainingSeconds: number
} {
  const step = getTotpStep(getServerTimeMs())
  const remainingSeconds = useServerCountdown((step + 1) * TOTP_STEP_MS)
  return { code: generateTotpCode(secret, step), remainingSeconds }
}
