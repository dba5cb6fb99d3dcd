import { useEffect } from 'react'

import { useAdapters } from '@src/adapters/context'
import { cancelBankCardPayment, getBankCardPayment } from '@src/api/bank-cards'
import type { Transaction } from '@src/api/transactions'

import { useAction } from './use-action'
import { useQuery, useRefreshQueries } from './use-query'

const POLL_INTERVAL_MS = 3_000

/** Follows a bank card transaction while it is pending, and closes the browser when it ends. */
export function usePendingCheckout({ id, status }: Transaction) {
  const { inAppBrowser } = useAdapters()
  const refreshQueries = useRefreshQueries()
  // The response holds a signed link, which does not belong in the offline cache.
  const { data: payment } = useQuery(
    status === 'pending' ? ['/payments', id] : null,
    () => getBankCardPayment(id),
    {
      refreshIntervalMs: POLL_INTERVAL_MS,
      isPersisted: false,
    },
  )
  const cancellation = useAction(async () => {
    await cancelBankCardPayment(id)
    await refreshQueries()
  })

  useEffect(() => {
    if (payment && payment.status !== 'pending') void refreshQueries()
  }, [payment, refreshQueries])

  useEffect(() => {
    if (status !== 'pending') inAppBrowser.close()
  }, [status, inAppBrowser])

  return {
    payment: payment?.status === 'pending' ? payment : undefined,
    cancellation,
  }
}
