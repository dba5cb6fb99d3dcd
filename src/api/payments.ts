import { api } from '@src/api/client'
import type { PaymentOrder, SubmissionRequest } from '@src/lib/funding-source'

export function resolveQrPayload(payload: string) {
  return api.post('/qr/resolve', { body: { payload } })
}

export function payFromWallet(
  order: PaymentOrder,
  { idempotencyKey, getConfirmation }: SubmissionRequest,
) {
  return api.post('/payments', {
    body: { ...order, confirmation: getConfirmation() },
    idempotencyKey,
  })
}

/** Returns the key's transaction, or cancels the key so that none can post later. */
export function resolveIdempotencyKey(key: string) {
  return api.post('/idempotency-keys/{key}/resolve', { path: { key } })
}
