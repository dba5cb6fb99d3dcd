import { useState } from 'react'

import { api } from '@src/api/client'
import { getErrorMessage } from '@src/api/errors'
import type { PaymentRequest } from '@src/api/pharmacy'
import { showToast } from '@src/components/toast'

import { useAction } from './use-action'
import { useLiveRefresh } from './use-live-updates'
import { useQuery } from './use-query'
import { useServerCountdown } from './use-server-countdown'

// Expiry sends no event, and the customer is waiting, so this polls even while live.
const POLL_INTERVAL_MS = 3000

/** Creates single-use payment codes and follows the latest one. */
export function usePaymentRequest(pharmacyId: string) {
  const [createdRequest, setCreatedRequest] = useState<PaymentRequest>()
  const path = { pharmacyId, requestId: createdRequest?.id ?? '' }
  const query = useLiveRefresh(
    useQuery(
      createdRequest ? ['payment-request', path] : null,
      () =>
        api.get('/pharmacies/{pharmacyId}/payment-requests/{requestId}', {
          path,
        }),
      { refreshIntervalMs: POLL_INTERVAL_MS, isPersisted: false },
    ),
  )
  const request = query.data ?? createdRequest

  const creation = useAction(async (body: { amount: number; note: string }) => {
    try {
      setCreatedRequest(
        await api.post('/pharmacies/{pharmacyId}/payment-requests', {
          path: { pharmacyId },
          body,
        }),
      )
    } catch (error) {
      showToast(getErrorMessage(error), 'error')
    }
  })

  return {
    request,
    remainingSeconds: useServerCountdown(request?.expiresAt),
    isOffline: query.isOffline,
    isCreating: creation.isRunning,
    createRequest: creation.run,
    clearRequest: () => setCreatedRequest(undefined),
  }
}
