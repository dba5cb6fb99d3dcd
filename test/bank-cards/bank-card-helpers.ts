import { buildBankCardPayment } from '@dev/fake-api/bank-cards'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import type { Schemas } from '@src/api/types'

type BankCardPayment = Schemas['BankCardPayment']

export function scriptSavedCards(...items: Schemas['SavedBankCard'][]) {
  fakeApi.use(
    http.get('/saved-cards', ({ response }) => response(200).json({ items })),
  )
}

/** Serves one order on every route that creates, reads or cancels it, and records the create requests. */
export function scriptOrder(overrides: Partial<BankCardPayment> = {}) {
  let payment = buildBankCardPayment(overrides)
  const requests: unknown[] = []

  function updateOrder(changes: Partial<BankCardPayment>) {
    payment = { ...payment, checkout: null, ...changes }
  }

  fakeApi.use(
    http.post('/payments/bankcard', async ({ request, response }) => {
      requests.push(await request.json())
      return response(200).json(payment)
    }),
    http.post('/top-ups/bankcard', async ({ request, response }) => {
      requests.push(await request.json())
      return response(200).json(payment)
    }),
    http.post('/payments/{id}/cancel', ({ response }) => {
      updateOrder({ status: 'failed', failureReason: 'cancelled' })
      return response(200).json(payment)
    }),
    http.get('/payments/{id}', ({ response }) => response(200).json(payment)),
    http.get('/transactions/{id}', ({ response }) =>
      response(200).json(payment),
    ),
  )
  return { ...payment, requests, updateOrder }
}
