import { api } from './client'
import type { Schemas } from './types'

export async function listSavedCards() {
  return (await api.get('/saved-cards')).items
}

export function deleteSavedCard(id: string) {
  return api.delete('/saved-cards/{id}', { path: { id } })
}

export function createBankCardPayment(
  body: Schemas['BankCardPaymentRequest'],
  idempotencyKey: string,
) {
  return api.post('/payments/bankcard', { body, idempotencyKey })
}

export function createBankCardTopUp(
  body: Schemas['BankCardTopUpRequest'],
  idempotencyKey: string,
) {
  return api.post('/top-ups/bankcard', { body, idempotencyKey })
}

export function getBankCardPayment(id: string) {
  return api.get('/payments/{id}', { path: { id } })
}

export function cancelBankCardPayment(id: string) {
  return api.post('/payments/{id}/cancel', { path: { id } })
}
