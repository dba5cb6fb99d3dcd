import type { Transaction } from '@src/api/transactions'

/** The next money action that a transaction's detail offers. */
export type FollowUp = 'payAgain' | 'sendAgain'

export function findFollowUp({
  type,
  status,
  direction,

  destType,
}: Transaction): FollowUp | undefined {
  // Repeating a pending transaction could pay twice.
  if (status === 'pending' || direction === 'in') return undefined
  if (type === 'pay') return 'payAgain'
  // The full number of a bank card is never stored.
  return type === 'transfer' && destType !== 'bankCard'
    ? 'sendAgain'
    : undefined
}
