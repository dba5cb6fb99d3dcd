import type { Schemas } from '@src/api/types'

import { buildTransaction } from './core'
import { FAKE_API_URL, http } from './http'

type SavedCard = Schemas['SavedBankCard']
type BankCardPayment = Schemas['BankCardPayment']

export function buildSavedCard(overrides: Partial<SavedCard> = {}): SavedCard {
  return {
    id: '3d5f7a90-2c4e-4681-b3d5-f7a902c4e681',
    bankBin: '970436',
    bankName: 'Vietcombank',
    maskedPan: '9704 •••• •••• 0018',
    createdAt: '2027-01-05T03:00:00Z',
    ...overrides,
  }
}

/** A pending payment whose checkout page is open to the payer. */
export function buildBankCardPayment(
  overrides: Partial<BankCardPayment> = {},
): BankCardPayment {
  const transaction = buildTransaction({
    source: 'bankCard',
    sourceRef: '••••',
    status: 'pending',
  })
  return {
    ...transaction,
    checkout: {
      url: `${FAKE_API_URL}/checkout/${transaction.id}/signature`,
      returnUrl: `medivi://bank-card/return?transactionId=${transaction.id}`,
    },
    ...overrides,
  }
}

export const bankCardHandlers = [
  http.get('/saved-cards', ({ response }) => response(200).json({ items: [] })),
  http.get('/payments/{id}', ({ response }) =>
    response(200).json(buildBankCardPayment()),
  ),
]
