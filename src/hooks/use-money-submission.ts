import { useIsFocused, useRouter } from 'expo-router'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { isApiError } from '@src/api/errors'
import type { Schemas } from '@src/api/types'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useRefreshQueries } from '@src/hooks/use-query'
import {
  type SentSubmission,
  useSubmissionResult,
} from '@src/hooks/use-submission-result'
import {
  type ConfirmationRequest,
  useTokenConfirmation,
} from '@src/hooks/use-token-confirmation'
import type { SubmissionRequest } from '@src/lib/funding-source'
import { useSessionStore } from '@src/state/session-store'
import {
  deferStoredSubmission,
  removeSubmission,
  saveSubmission,
  useDeferredSubmissionStore,
} from '@src/state/unresolved-submission'

interface MoneyRequest extends Omit<ConfirmationRequest, 'action'> {
  /**
   * Resolves to null when nothing was sent, and throws an `ApiError` for a
   * refusal. After any other exception the outcome counts as unknown.
   */
  send: (request: SubmissionRequest) => Promise<Schemas['Transaction'] | null>
}

export type MoneySubmission = ReturnType<typeof useMoneySubmission>

interface SubmissionOptions {
  /** Only these are allowed after a PIN reset. */
  isPharmacyPayment?: boolean
  onDone?: () => void
}

/** Confirms a money request with the token, sends it at most once and follows it to its result. */
export function useMoneySubmission({
  isPharmacyPayment = false,
  onDone,
}: SubmissionOptions = {}) {
  const { t } = useTranslation(['pay', 'token'])
  const router = useRouter()
  const isFocused = useIsFocused()
  const { createUuid } = useAdapters()
  const userId = useSessionStore(state => state.session?.userId)
  const refreshQueries = useRefreshQueries()
  const token = useTokenConfirmation()
  const isSending = useRef(false)
  const [sent, setSent] = useState<SentSubmission>()
  const result = useSubmissionResult(
    sent,
    onDone ?? (() => router.dismissTo('/')),
  )

  const hasDeferredSubmission = useDeferredSubmissionStore(
    state => state.submission !== undefined,
  )
  const blockedReason =
    useMoneyBlockedReason() ??
    (hasDeferredSubmission ? t('result.stillChecking') : undefined) ??
    (token.isRestricted && !isPharmacyPayment
      ? t('token:restriction.blocked')
      : undefined)

  // A refusal often means that the balance or a limit on screen is stale.
  useEffect(() => {
    if (token.error) void refreshQueries()
  }, [token.error, refreshQueries])

  // Once the route is covered or removed, background recovery reports an unknown outcome.
  const deferUnknownOutcome = useEffectEvent(() => {
    if (userId && (isSending.current || result?.isChecking))
      void deferStoredSubmission(userId)
  })
  useEffect(() => {
    if (isFocused) return () => deferUnknownOutcome()
  }, [isFocused])

  function submit({ send, summary, showsOwnProgress }: MoneyRequest): void {
    if (blockedReason || !userId) return
    token.confirm({
      summary,
      showsOwnProgress,
      async action(getConfirmation) {
        const idempotencyKey = createUuid()
        const submission = { idempotencyKey, summary }
        await saveSubmission(userId, submission)
        isSending.current = true
        try {
          const transaction = await send({ idempotencyKey, getConfirmation })
          if (transaction) setSent({ ...submission, transaction })
          else await removeSubmission(userId, idempotencyKey)
        } catch (error) {
          if (!isApiError(error)) return setSent(submission)
          await removeSubmission(userId, idempotencyKey)
          throw error
        } finally {
          isSending.current = false
        }
      },
    })
  }

  return {
    submit,
    blockedReason,
    sheetProps: token.sheetProps,
    error: token.error,
    errorMessage: token.errorMessage,
    clearError: token.clearError,
    transaction: result?.transaction,
    resultProps: result && { ...result, onRetry: () => setSent(undefined) },
  }
}
