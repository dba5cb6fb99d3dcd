import { api } from './client'
import type { Schemas } from './types'

export type HealthCard = Schemas['HealthCard']
export type CardEvent = Schemas['CardEvent']
export type CardEventKind = CardEvent['kind']
export type CardLimits = Pick<HealthCard, 'perTxLimit' | 'dailyLimit'>
export type CardLinkState = Schemas['CardReadResult']['linkState']
export type CardMovementResult = Schemas['CardMovementResult']
export type CardSync = Schemas['CardSync']
export type TapOperation = Schemas['TapStart']['operation']
export type TapProof = Schemas['TapProof']

// iOS closes an NFC session after about 20 seconds.
const TAP_REQUEST_TIMEOUT_MS = 5_000

export function startTap(body: Schemas['TapStart']) {
  return api.post('/health-card/taps', {
    body,
    timeoutMs: TAP_REQUEST_TIMEOUT_MS,
  })
}

export function completeTap(tapId: string, cardResponses: string[]) {
  return api.post('/health-card/taps/{id}/completion', {
    path: { id: tapId },
    body: { cardResponses },
    timeoutMs: TAP_REQUEST_TIMEOUT_MS,
  })
}

export async function getLinkedCard(): Promise<HealthCard | null> {
  return (await api.get('/health-card')).card
}

export function listCardEvents(
  kind: CardEventKind,
  cursor: string | undefined,
) {
  return api.get('/health-card/events', { query: { kind, cursor } })
}

export function readCard(tap: TapProof) {
  return api.post('/health-card/read', { body: { tap } })
}

export function linkCard(body: Schemas['CardLinkBody']) {
  return api.post('/health-card/link', { body })
}

export function unlinkCard(confirmation: Schemas['Confirmation']) {
  return api.post('/health-card/unlink', { body: { confirmation } })
}

export function changeCardPassword(body: Schemas['CardPasswordChangeBody']) {
  return api.post('/health-card/change-password', { body })
}

export function setCardLimits(body: Schemas['CardLimitsBody']) {
  return api.put('/health-card/limits', { body })
}

export function loadCard(
  body: Schemas['CardLoadBody'],
  idempotencyKey: string,
) {
  return api.post('/health-card/load', { body, idempotencyKey })
}

export function payByCard(
  body: Schemas['CardPaymentBody'],
  idempotencyKey: string,
) {
  return api.post('/health-card/pay', { body, idempotencyKey })
}

export function moveToWallet(
  body: Schemas['CardToWalletBody'],
  idempotencyKey: string,
) {
  return api.post('/health-card/to-wallet', { body, idempotencyKey })
}

export function withdrawFromCard(
  body: Schemas['CardWithdrawalBody'],
  idempotencyKey: string,
) {
  return api.post('/health-card/withdraw', { body, idempotencyKey })
}
