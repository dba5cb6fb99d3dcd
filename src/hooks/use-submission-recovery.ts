import { useRouter } from 'expo-router'
import { useEffect } from 'react'

import { useKeyResolution } from '@src/hooks/use-submission-result'
import { useSessionStore } from '@src/state/session-store'
import {
  deferStoredSubmission,
  useDeferredSubmissionStore,
} from '@src/state/unresolved-submission'

/** Resolves a submission left by a restart, a sign-out or "Check later", then opens its result. */
export function useSubmissionRecovery(): void {
  const router = useRouter()
  const userId = useSessionStore(state => state.session?.userId)
  const submission = useDeferredSubmissionStore(state => state.submission)
  const isResolved = useKeyResolution(submission?.idempotencyKey) !== undefined

  useEffect(() => {
    if (userId) void deferStoredSubmission(userId)
    return () => useDeferredSubmissionStore.setState({ submission: undefined })
  }, [userId])

  useEffect(() => {
    if (isResolved) router.navigate('/payment-result')
  }, [isResolved, router])
}
