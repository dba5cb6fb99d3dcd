import { api } from './client'
import type { Schemas } from './types'

export type Wallet = Schemas['Wallet']
export type TopUpInstructions = Schemas['TopUpInstructions']

export function getWallet(): Promise<Wallet> {
  return api.get('/wallet')
}

export function getTopUpInstructions(): Promise<TopUpInstructions> {
  return api.get('/wallet/top-up')
}
