import { type Href, router, useLocalSearchParams } from 'expo-router'

import type { Transaction } from '@src/api/transactions'
import { PendingCheckout } from '@src/components/bank-cards/pending-checkout'
import { ClaimInstructionsButton } from '@src/components/transfer/claim-instructions-button'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useShareReceipt } from '@src/hooks/use-share-receipt'
import { useTransaction } from '@src/hooks/use-transactions'
import type { FollowUp } from '@src/lib/follow-up'
import { TransactionDetailScreen } from '@src/screens/transactions/transaction-detail-screen'

function getFollowUpHref(
  followUp: FollowUp,
  { id, destRef, amount }: Transaction,
): Href {
  switch (followUp) {
    case 'payAgain':
      return { pathname: '/pay', params: { pharmacyCode: destRef, amount } }
    case 'sendAgain':
      return { pathname: '/transfer', params: { transactionId: id } }
  }
}

export default function TransactionDetailRoute() {
  const { id } = useLocalSearchParams<{ id: string }>()
  return (
    <TransactionDetailScreen
      transaction={useTransaction(id)}
      renderPendingActions={transaction => (
        <>
          <PendingCheckout transaction={transaction} />
          <ClaimInstructionsButton transaction={transaction} />
        </>
      )}
      blockedReason={useMoneyBlockedReason()}
      onFollowUp={(followUp, transaction) =>
        router.navigate(getFollowUpHref(followUp, transaction))
      }
      onShareReceipt={useShareReceipt()}
      onReportProblem={() =>
        router.navigate({
          pathname: '/feedback',
          params: { transactionId: id },
        })
      }
      onBack={router.back}
    />
  )
}
