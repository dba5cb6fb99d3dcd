import { Redirect, useRouter } from 'expo-router'
import { useEffect, useState } from 'react'

import { PendingCheckout } from '@src/components/bank-cards/pending-checkout'
import { useSubmissionResult } from '@src/hooks/use-submission-result'
import { ResultScreen } from '@src/screens/money/result-screen'
import { useDeferredSubmissionStore } from '@src/state/unresolved-submission'

/** The result of a submission that was resolved in the background. */
export default function PaymentResultRoute() {
  const router = useRouter()
  const [submission] = useState(
    useDeferredSubmissionStore.getState().submission,
  )
  const resultProps = useSubmissionResult(submission, () =>
    router.dismissTo('/'),
  )

  useEffect(
    () => useDeferredSubmissionStore.setState({ submission: undefined }),
    [],
  )

  if (!resultProps) return <Redirect href="/" />
  return (
    <ResultScreen {...resultProps}>
      {resultProps.transaction && (
        <PendingCheckout transaction={resultProps.transaction} />
      )}
    </ResultScreen>
  )
}
