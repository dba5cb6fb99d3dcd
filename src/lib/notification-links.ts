import type { PushMessage } from '@src/adapters/push-channel'

/** Returns the route that a notification is about, if there is one. */
export function getNotificationLink({
  transactionId,
  transactionType,
  pharmacyId,
}: PushMessage): string | undefined {
  if (!pharmacyId)
    return transactionId ? `/transactions/${transactionId}` : undefined
  if (!transactionId) return `/pharmacy?pharmacyId=${pharmacyId}`
  return transactionType === 'payout'
    ? `/pharmacy-staff/${pharmacyId}/payouts`
    : `/pharmacy-staff/${pharmacyId}/payments/${transactionId}`
}
