import {
  getTransaction,
  getTransactionTotals,
  listTransactions,
  type StatementFilter,
} from '@src/api/transactions'

import { usePagedQuery } from './use-paged-query'
import { useQuery } from './use-query'

const RECENT_TRANSACTION_COUNT = 5
const PENDING_REFRESH_INTERVAL_MS = 10_000

function getFilterKey({ range, type }: StatementFilter): string[] {
  return [range?.startDate ?? '', range?.endDate ?? '', type ?? '']
}

export function useRecentTransactions() {
  return useQuery('recent-transactions', async () => {
    const page = await listTransactions({}, { limit: RECENT_TRANSACTION_COUNT })
    return page.items
  })
}

export function useStatement(filter: StatementFilter) {
  return usePagedQuery(['/transactions', ...getFilterKey(filter)], cursor =>
    listTransactions(filter, { cursor }),
  )
}

export function useStatementTotals(filter: StatementFilter) {
  return useQuery(['/transactions/totals', ...getFilterKey(filter)], () =>
    getTransactionTotals(filter),
  )
}

/** Polls while the transaction is pending. Fetches nothing without an `id`. */
export function useTransaction(id = '') {
  const key = id ? ['/transactions', id] : null
  const fetchTransaction = () => getTransaction(id)
  const query = useQuery(key, fetchTransaction)
  // This second subscription shares the cache entry and exists only while polling is needed.
  useQuery(query.data?.status === 'pending' ? key : null, fetchTransaction, {
    refreshIntervalMs: PENDING_REFRESH_INTERVAL_MS,
  })
  return query
}
