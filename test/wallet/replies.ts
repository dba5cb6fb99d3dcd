import { buildWallet } from '@dev/fake-api/core'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import type { Transaction } from '@src/api/transactions'
import type { Wallet } from '@src/api/wallet'

export function serveWallet(overrides: Partial<Wallet>) {
  fakeApi.use(
    http.get('/wallet', ({ response }) =>
      response(200).json(buildWallet(overrides)),
    ),
  )
}

/** Serves `items` as the only page of the statement, and returns the queries that ask for it. */
export function serveTransactions(items: Transaction[]) {
  const queries: Record<string, string>[] = []
  fakeApi.use(
    http.get('/transactions', ({ request, response }) => {
      queries.push(Object.fromEntries(new URL(request.url).searchParams))
      return response(200).json({ items, nextCursor: null })
    }),
  )
  return queries
}

export function serveTransaction(transaction: Transaction) {
  fakeApi.use(
    http.get('/transactions/{id}', ({ response }) =>
      response(200).json(transaction),
    ),
  )
}
