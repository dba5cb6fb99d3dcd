import { payByCard } from '@src/api/health-cards'
import type { FundingSource } from '@src/lib/funding-source'

import { useCardTransaction } from './use-card-transaction'
import { useLinkedCardSource } from './use-linked-card-source'

export function useHealthCardFundingSources(): FundingSource[] {
  const source = useLinkedCardSource()
  const { tapForTransaction, tapSheet, resultNotice } = useCardTransaction()
  if (!source) return []
  return [
    {
      ...source,
      showsOwnProgress: true,
      overlay: tapSheet,
      renderResultExtras: () => resultNotice,
      pay: (order, { idempotencyKey, getConfirmation }) =>
        tapForTransaction({
          operation: 'pay',
          execute: tap =>
            payByCard(
              { ...order, tap, confirmation: getConfirmation() },
              idempotencyKey,
            ),
        }),
    },
  ]
}
