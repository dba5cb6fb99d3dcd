import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { getErrorMessage, isApiError, NoResponseError } from '@src/api/errors'
import { changeCardPassword } from '@src/api/health-cards'

import { useCardTap } from './use-card-tap'

type Progress = { errorMessage?: string } & (
  | { step: 'current' | 'done' | 'locked' }
  | { step: 'new'; cardPassword: string }
  | { step: 'repeat'; cardPassword: string; newPassword: string }
)

/** Collects the current password and the new one twice, then saves it with a tap. */
export function useCardPasswordChange(cardNo: string) {
  const { t } = useTranslation('healthCard')
  const { runTap, sheetProps } = useCardTap()
  const [progress, setProgress] = useState<Progress>({ step: 'current' })

  function getProgressAfterFailure(
    error: unknown,
    cardPassword: string,
  ): Progress {
    const errorMessage =
      error instanceof NoResponseError
        ? t('changePassword.unknownOutcome')
        : getErrorMessage(error)
    if (isApiError(error, 'health_card_locked')) return { step: 'locked' }
    if (isApiError(error, 'trivial_card_password'))
      return { step: 'new', cardPassword, errorMessage }
    return { step: 'current', errorMessage }
  }

  async function savePassword(cardPassword: string, newPassword: string) {
    try {
      const completedTap = await runTap({
        operation: 'changePassword',
        execute: tap =>
          changeCardPassword({ tap, cardNo, cardPassword, newPassword }),
      })
      if (completedTap) setProgress({ step: 'done' })
    } catch (error) {
      setProgress(getProgressAfterFailure(error, cardPassword))
    }
  }

  function enterPassword(password: string) {
    if (progress.step !== 'new' && progress.step !== 'repeat') {
      return setProgress({ step: 'new', cardPassword: password })
    }
    const { cardPassword } = progress
    const askAgain = (errorMessage: string) =>
      setProgress({ step: 'new', cardPassword, errorMessage })
    if (progress.step === 'new') {
      if (password === cardPassword) askAgain(t('changePassword.unchanged'))
      else setProgress({ step: 'repeat', cardPassword, newPassword: password })
    } else if (password === progress.newPassword) {
      void savePassword(cardPassword, password)
    } else {
      askAgain(t('changePassword.mismatch'))
    }
  }

  return {
    step: progress.step,
    errorMessage: progress.errorMessage,
    enterPassword,
    sheetProps,
  }
}
