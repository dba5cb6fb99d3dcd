import { api } from './client'
import type { Schemas } from './types'

export type Destination = Schemas['TransferRequest']['destination']
export type DestinationType = Destination['type']
export type Recipient = Schemas['Recipient']
export type RecentRecipient = Schemas['RecentRecipient']

export function lookUpRecipient(destination: Destination) {
  return api.post('/transfers/lookup', { body: { destination } })
}

export async function listRecentRecipients() {
  return (await api.get('/transfers/recent-recipients')).items
}

export function createTransfer(
  body: Schemas['TransferRequest'],
  idempotencyKey: string,
) {
  return api.post('/transfers', { body, idempotencyKey })
}
