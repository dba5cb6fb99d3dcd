import { useIsFocused, useNavigation, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { BiometryType } from '@src/adapters/biometry'
import { useAdapters } from '@src/adapters/context'
import { getErrorMessage, isApiError } from '@src/api/errors'
import { getServerTimeMs } from '@src/api/server-clock'
import type { Schemas } from '@src/api/types'
import type { TokenSheetProps } from '@src/components/token/token-sheet'
import { useAction } from '@src/hooks/use-action'
import { useServerCountdown } from '@src/hooks/use-server-countdown'
import { useTokenDevice } from '@src/hooks/use-token-device'
import {
  type TokenCredential,
  useTokenStorage,
} from '@src/hooks/use-token-storage'
import {
  generateTotpCode,
  getNextCodeTimeMs,
  getUnspentStep,
} from '@src/lib/totp'

export interface ConfirmationRequest {
  /** What the PIN will confirm, shown in the sheet. */
  summary: string
  /** Hides the sheet while `action` runs. */
  showsOwnProgress?: boolean
  /** Runs once per PIN entry. It must let an `ApiError` propagate. */
  action: (getConfirmation: () => Schemas['Confirmation']) => Promise<unknown>
}

interface Prompt {
  request: ConfirmationRequest
  credential: TokenCredential
  biometryType: BiometryType | null
  isBusy?: boolean
  errorMessage?: string
}

function hasUnspentCode({ lastSpentStep }: TokenCredential): boolean {
  return getNextCodeTimeMs(lastSpentStep) <= getServerTimeMs()
}

/**
 * Asks for the token PIN and runs an action with it. Token refusals are handled
 * here; any other failure closes the sheet and becomes `error`.
 */
export function useTokenConfirmation() {
  const { t } = useTranslation('token')
  const router = useRouter()
  const navigation = useNavigation()
  const isFocused = useIsFocused()
  const { biometry, haptics } = useAdapters()
  const storage = useTokenStorage()
  const device = useTokenDevice()
  const [prompt, setPrompt] = useState<Prompt>()
  const [error, setError] = useState<unknown>()
  const nextCodeSeconds = useServerCountdown(
    prompt && getNextCodeTimeMs(prompt.credential.lastSpentStep),
  )

  // Biometry needs no typing, so without this a double tap would run `action` twice.
  const { run: runExclusively } = useAction((task: () => Promise<void>) =>
    task().catch(setError),
  )

  // The sheet is drawn above every route, so it would cover one that a link opens.
  if (prompt && !isFocused) setPrompt(undefined)

  async function openPrompt(request: ConfirmationRequest) {
    const credential = await storage.loadCredential()
    if (!credential) return closeAndOpen('/token/setup')
    const biometryType = (await storage.hasPin())
      ? await biometry.getType()
      : null
    if (!navigation.isFocused()) return
    const newPrompt = { request, credential, biometryType }
    setPrompt(newPrompt)
    if (biometryType && hasUnspentCode(credential) && device.lockSeconds === 0)
      await submitStoredPin(newPrompt)
  }

  async function submitStoredPin(current: Prompt) {
    try {
      const pin = await storage.loadPin()
      if (pin) {
        if (navigation.isFocused()) await submitPin(current, pin)
      } else if (await storage.removeInvalidatedPin()) {
        const errorMessage = t('biometry.invalidatedInSheet')
        setPrompt({ ...current, biometryType: null, errorMessage })
      }
    } catch {
      setPrompt({ ...current, errorMessage: t('biometry.unavailable') })
    }
  }

  async function submitPin(current: Prompt, pin: string): Promise<void> {
    const { deviceId, secret, lastSpentStep } = current.credential
    let usedStep = lastSpentStep
    function getConfirmation() {
      usedStep = getUnspentStep(getServerTimeMs(), lastSpentStep)
      return { deviceId, pin, totpCode: generateTotpCode(secret, usedStep) }
    }

    setPrompt({ ...current, isBusy: true, errorMessage: undefined })
    try {
      await current.request.action(getConfirmation)
      setPrompt(undefined)
      if (usedStep !== undefined) await storage.saveSpentStep(usedStep)
    } catch (failure) {
      if (!isApiError(failure, 'totp_code_spent'))
        return handleFailure(current, failure)
      const next = {
        ...current,
        credential: { deviceId, secret, lastSpentStep: usedStep },
      }
      if (hasUnspentCode(next.credential)) await submitPin(next, pin)
      else setPrompt(next)
    }
  }

  async function handleFailure(current: Prompt, failure: unknown) {
    haptics.notify('error')
    if (
      isApiError(failure, 'invalid_pin', 'token_locked', 'invalid_totp_code')
    ) {
      setPrompt({ ...current, errorMessage: device.handlePinError(failure) })
    } else if (isApiError(failure, 'token_not_enrolled')) {
      await storage.removeCredential()
      closeAndOpen('/token/setup')
    } else {
      setPrompt(undefined)
      setError(failure)
    }
  }

  function closeAndOpen(path: string) {
    setPrompt(undefined)
    if (navigation.isFocused()) router.navigate(path)
  }

  function confirm(request: ConfirmationRequest): void {
    setError(undefined)
    void runExclusively(() => openPrompt(request))
  }

  const sheetProps: TokenSheetProps = {
    isOpen:
      prompt !== undefined &&
      !(prompt.isBusy && prompt.request.showsOwnProgress),
    summary: prompt?.request.summary,
    errorMessage: prompt?.errorMessage,
    isBusy: prompt?.isBusy ?? false,
    lockSeconds: device.lockSeconds,
    nextCodeSeconds,
    biometryType: prompt?.biometryType ?? null,
    onPin: pin => prompt && runExclusively(() => submitPin(prompt, pin)),
    onBiometry: () => prompt && runExclusively(() => submitStoredPin(prompt)),
    onForgotPin: () => closeAndOpen('/token/enrol?mode=reset'),
    onClose: () => setPrompt(undefined),
  }

  return {
    confirm,
    sheetProps,
    isRestricted: device.isRestricted,
    clearError: () => setError(undefined),
    error: isApiError(error) ? error : undefined,
    errorMessage: error === undefined ? undefined : getErrorMessage(error),
  }
}
