import { useMemo } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { useSessionStore } from '@src/state/session-store'

export interface TokenCredential {
  deviceId: string
  secret: string
  /** Absent until the first confirmation. */
  lastSpentStep?: number
}

/** The signed-in user's token data in this phone's keychain. It outlives the session. */
export function useTokenStorage() {
  const { keychain, biometry } = useAdapters()
  const userId = useSessionStore(state => state.session?.userId)
  const { t } = useTranslation('token')

  return useMemo(() => {
    const credentialKey = `token-credential.${userId}`
    // iOS deletes an item before it rewrites it, so what each payment changes is kept apart from the secret.
    const spentStepKey = `token-spent-step.${userId}`
    const pinKey = `token-pin.${userId}`
    // Records the user's choice, which outlives a `pinKey` that the system has invalidated.
    const hasPinKey = `token-has-pin.${userId}`

    const hasPin = async () => Boolean(await keychain.get(hasPinKey))

    async function removePin() {
      await keychain.remove(hasPinKey)
      await biometry.removeSecret(pinKey)
    }

    return {
      async loadCredential(): Promise<TokenCredential | null> {
        const json = await keychain.get(credentialKey)
        if (!json) return null
        const credential = JSON.parse(json) as TokenCredential
        const spentStep = await keychain.get(spentStepKey)
        return spentStep
          ? { ...credential, lastSpentStep: Number(spentStep) }
          : credential
      },
      async saveCredential(credential: TokenCredential) {
        await keychain.set(credentialKey, JSON.stringify(credential))
        await keychain.remove(spentStepKey)
      },
      /** Never rejects: a locked iPhone refuses the write, and the server then reports the step as spent. */
      saveSpentStep: (step: number) =>
        keychain.set(spentStepKey, String(step)).catch(() => undefined),
      removeCredential: () => keychain.remove(credentialKey),

      hasPin,
      /** Resolves to null when the user cancels the biometric prompt, or the PIN was invalidated. */
      loadPin: () => biometry.getSecret(pinKey, t('biometry.prompt')),
      /** Resolves to false when the user cancels the biometric prompt. */
      async savePin(pin: string) {
        const isSaved = await biometry.setSecret(
          pinKey,
          pin,
          t('biometry.prompt'),
        )
        if (isSaved) await keychain.set(hasPinKey, 'true')
        return isSaved
      },
      removePin,
      /** Turns biometric confirmation off if the system has invalidated the PIN, and then resolves to true. */
      async removeInvalidatedPin() {
        if (!(await hasPin()) || (await biometry.hasSecret(pinKey)))
          return false
        await removePin()
        return true
      },
    }
  }, [keychain, biometry, userId, t])
}
