import type { CardEvent, HealthCard } from '@src/api/health-cards'

import transcript from './health-card-transcript.json'
import { http } from './http'

export const TAP_ID = '6f1d2c3b-8a47-4e59-b0c1-7d2e3f4a5b06'

/** The card of the transcript. */
export function buildHealthCard(
  overrides: Partial<HealthCard> = {},
): HealthCard {
  return {
    id: '3b9e7a10-52c4-4d86-9f17-0a1b2c3d4e05',
    cardNo: transcript.personalisation.cardNo,
    holderName: transcript.personalisation.holderName,
    status: 'active',
    balance: 100_000,
    perTxLimit: 5_000_000,
    dailyLimit: 10_000_000,
    usedToday: 0,
    minimumAmount: 1_000,
    maximumPerTxLimit: 5_000_000,
    maximumDailyLimit: 10_000_000,
    linkedAt: '2027-01-02T02:12:00Z',
    ...overrides,
  }
}

export function buildCardEvent(overrides: Partial<CardEvent> = {}): CardEvent {
  return {
    id: 1,
    kind: 'nonFinancial',
    type: 'read',
    at: '2027-01-09T02:04:00Z',
    amount: null,
    transactionId: null,
    status: null,
    counterpartyName: null,
    ...overrides,
  }
}

export function replyWithLinkedCard(card: HealthCard | null) {
  return http.get('/health-card', ({ response }) =>
    response(200).json({ card }),
  )
}

/** No card is linked. A tap replays the transcript, which fits a fake card with fixed nonces. */
export const healthCardHandlers = [
  replyWithLinkedCard(null),
  http.get('/health-card/events', ({ response }) =>
    response(200).json({ items: [buildCardEvent()], nextCursor: null }),
  ),
  http.post('/health-card/taps', ({ response }) =>
    response(200).json({ id: TAP_ID, command: transcript.challenge }),
  ),
  http.post('/health-card/read', ({ response }) =>
    response(200).json({ sync: transcript.sync, linkState: 'none' }),
  ),
  http.post('/health-card/taps/{id}/completion', ({ response }) =>
    response(204).empty(),
  ),
]
