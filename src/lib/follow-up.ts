import type { Transaction } from '@src/api/transactions'

/** The next money action that a transaction's detail offers. */
export type FollowUp = 'continuePayment' | 'payAgain' | 'sendAgain'

export function findFollowUp({
  type,
  status,
  direction,
  source,
  destType,
}: Transaction): FollowUp | undefined {
  // Repeating a pending transaction could pay twice.
  if (status === 'pending')
    return source === 'bankCard' ? 'continuePayment' : undefined
  if (direction === 'in') return undefined
  if (type === 'pay') return 'payAgain'
  // The full number of a bank card is never stored.
  return type === 'transfer' && destType !== 'bankCard'
    ? 'sendAgain'
    : undefined
}
