import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useEffectEvent, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { resolveIdempotencyKey } from '@src/api/payments'
import { getTransaction } from '@src/api/transactions'
import type { Schemas } from '@src/api/types'
import { useMarkResultRead } from '@src/hooks/use-notifications'
import { useQuery, useRefreshQueries } from '@src/hooks/use-query'
import { useShareReceipt } from '@src/hooks/use-share-receipt'
import type { ResultScreenProps } from '@src/screens/money/result-screen'
import { useSessionStore } from '@src/state/session-store'
import {
  removeSubmission,
  type Submission,
} from '@src/state/unresolved-submission'

const POLL_INTERVAL_MS = 3_000
const BACK_ACTIONS = ['GO_BACK', 'POP']
const HAPTIC_TYPES = {
  success: 'success',
  pending: 'warning',
  reversed: 'warning',
  failed: 'error',
  cancelled: 'error',
} as const

export interface SentSubmission extends Submission {
  /** Absent when the response was lost. */
  transaction?: Schemas['Transaction']
}

/** Asks the server for the outcome of `idempotencyKey` until it answers: a failed query is retried. */
export function useKeyResolution(idempotencyKey: string | undefined) {
  return useQuery(
    idempotencyKey ? ['/idempotency-keys', idempotencyKey] : null,
    () => resolveIdempotencyKey(String(idempotencyKey)),
    { isPersisted: false },
  ).data
}

/** Returns `first`, or its latest version if it was pending. */
function useLatestTransaction(first: Schemas['Transaction'] | undefined) {
  const pendingId = first?.status === 'pending' ? first.id : undefined
  const { data = first, refresh } = useQuery(
    pendingId ? ['/transactions', pendingId] : null,
    () => getTransaction(String(pendingId)),
  )
  const isPending = data?.status === 'pending'

  useEffect(() => {
    if (!isPending) return
    const interval = setInterval(refresh, POLL_INTERVAL_MS)
    return () => clearInterval(interval)
  }, [isPending, refresh])

  return data
}

/**
 * Follows `submission` to its outcome and returns the result screen's props.
 * While it is set, going back calls `onDone`, so no step before it is shown again.
 */
export function useSubmissionResult(
  submission: SentSubmission | undefined,
  onDone: () => void,
): ResultScreenProps | undefined {
  const userId = useSessionStore(state => state.session?.userId)
  const { haptics } = useAdapters()
  const navigation = useNavigation()
  const refreshQueries = useRefreshQueries()
  const shareReceipt = useShareReceipt()
  const [isDone, setIsDone] = useState(false)

  const resolution = useKeyResolution(
    submission?.transaction ? undefined : submission?.idempotencyKey,
  )
  const transaction = useLatestTransaction(
    submission?.transaction ?? resolution?.transaction ?? undefined,
  )
  const status = transaction?.status ?? (resolution ? 'cancelled' : undefined)
  const isChecking = submission !== undefined && status === undefined
  useMarkResultRead(transaction)

  const handleOutcome = useEffectEvent(
    (knownStatus: keyof typeof HAPTIC_TYPES) => {
      if (userId && submission)
        void removeSubmission(userId, submission.idempotencyKey)
      haptics.notify(HAPTIC_TYPES[knownStatus])
      void refreshQueries()
    },
  )
  useEffect(() => {
    if (status) handleOutcome(status)
  }, [status])

  usePreventRemove(
    submission !== undefined && !isDone,
    ({ data: { action } }) => {
      if (BACK_ACTIONS.includes(action.type)) setIsDone(true)
      else navigation.dispatch(action)
    },
  )
  // `onDone` may itself go back, so it runs after the render that lifts the guard.
  const handleDone = useEffectEvent(onDone)
  useEffect(() => {
    if (isDone) handleDone()
  }, [isDone])

  return (
    submission && {
      summary: submission.summary,
      transaction,
      isChecking,
      onShare: shareReceipt,
      onDone: () => setIsDone(true),
    }
  )
}
