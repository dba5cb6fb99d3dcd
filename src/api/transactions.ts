import type { DateRange } from '@src/lib/date-ranges'

import { api } from './client'
import type { Schemas } from './types'

export type Transaction = Schemas['Transaction']
export type TransactionTotals = Schemas['StatementTotals']

export interface StatementFilter {
  range?: DateRange
  type?: Transaction['type']
}

export function listTransactions(
  { range, type }: StatementFilter,
  page: { cursor?: string; limit?: number },
) {
  return api.get('/transactions', { query: { ...range, type, ...page } })
}

export function getTransactionTotals({
  range,
  type,
}: StatementFilter): Promise<TransactionTotals> {
  return api.get('/transactions/totals', { query: { ...range, type } })
}

export function getTransaction(id: string): Promise<Transaction> {
  return api.get('/transactions/{id}', { path: { id } })
}
