import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import type { BiometryType } from '@src/adapters/biometry'
import { useAdapters } from '@src/adapters/context'
import { getErrorMessage } from '@src/api/errors'
import { showToast } from '@src/components/toast'
import { useTokenStorage } from '@src/hooks/use-token-storage'

function showFailure(error: unknown): void {
  showToast(getErrorMessage(error), 'error')
}

/** The setting that keeps the PIN behind the phone's face or fingerprint check. */
export function useBiometricConfirmation() {
  const { biometry } = useAdapters()
  const storage = useTokenStorage()
  const [type, setType] = useState<BiometryType | null>(null)
  const [isEnabled, setIsEnabled] = useState(false)
  const [wasInvalidated, setWasInvalidated] = useState(false)

  useFocusEffect(
    useCallback(() => {
      async function loadSetting() {
        setType(await biometry.getType())
        setIsEnabled(await storage.hasPin())
        if (await storage.removeInvalidatedPin()) {
          setIsEnabled(false)
          setWasInvalidated(true)
        }
      }
      loadSetting().catch(showFailure)
    }, [biometry, storage]),
  )

  return {
    /** Null when the phone has no biometry. */
    type,
    isEnabled,
    wasInvalidated: wasInvalidated && !isEnabled,
    /** The server must have accepted `pin`: a wrong one would lock the token unseen. */
    enable: (pin: string) =>
      storage.savePin(pin).then(setIsEnabled, showFailure),
    disable: () =>
      storage.removePin().then(() => setIsEnabled(false), showFailure),
  }
}
