import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'

import type { BiometryType } from '@src/adapters/biometry'
import { useAdapters } from '@src/adapters/context'
import { useTokenStorage } from '@src/hooks/use-token-storage'

/** The setting that keeps the PIN behind the phone's face or fingerprint check. */
export function useBiometricConfirmation() {
  const { biometry } = useAdapters()
  const storage = useTokenStorage()
  const [type, setType] = useState<BiometryType | null>(null)
  const [isEnabled, setIsEnabled] = useState(false)

  useFocusEffect(
    useCallback(() => {
      void biometry.getType().then(setType)
      void storage.hasPin().then(setIsEnabled)
    }, [biometry, storage]),
  )

  return {
    /** Null when the phone has no biometry. */
    type,
    isEnabled,
    /** The server must have accepted `pin`: a wrong one would lock the token unseen. */
    enable: async (pin: string) => setIsEnabled(await storage.savePin(pin)),
    async disable() {
      await storage.removePin()
      setIsEnabled(false)
    },
  }
}
