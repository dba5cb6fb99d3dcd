import {
  getTransaction,
  getTransactionTotals,
  listTransactions,
  type StatementFilter,
} from '@src/api/transactions'

import { usePagedQuery } from './use-paged-query'
import { useQuery } from './use-query'

const RECENT_TRANSACTION_COUNT = 5

function getFilterKey({ range, type }: StatementFilter): string[] {
  return [range?.startDate ?? '', range?.endDate ?? '', type ?? '']
}

export function useRecentTransactions() {
  return useQuery(['/transactions', 'recent'], async () => {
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

/** Fetches nothing without an `id`. */
export function useTransaction(id = '') {
  return useQuery(id ? ['/transactions', id] : null, () => getTransaction(id))
}
