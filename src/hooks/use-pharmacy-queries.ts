import { api } from '@src/api/client'
import type { PaymentSegment } from '@src/api/pharmacy'
import type { DateRange } from '@src/lib/date-ranges'

import { useLiveRefresh, usePollingOptions } from './use-live-updates'
import { usePagedQuery } from './use-paged-query'
import { useQuery } from './use-query'

type PaymentFilter = DateRange & { segment: PaymentSegment }

export function usePharmacyProfile(pharmacyId: string) {
  return useLiveRefresh(
    useQuery(['pharmacy-profile', pharmacyId], () =>
      api.get('/pharmacies/{pharmacyId}/profile', { path: { pharmacyId } }),
    ),
  )
}

export function usePharmacyStaff(pharmacyId: string) {
  return useLiveRefresh(
    useQuery(
      ['pharmacy-staff', pharmacyId],
      async () =>
        (
          await api.get('/pharmacies/{pharmacyId}/staff', {
            path: { pharmacyId },
          })
        ).items,
    ),
  )
}

export function usePharmacySummary(pharmacyId: string) {
  return useLiveRefresh(
    useQuery(
      ['pharmacy-summary', pharmacyId],
      () =>
        api.get('/pharmacies/{pharmacyId}/summary', { path: { pharmacyId } }),
      usePollingOptions(),
    ),
  )
}

/** Without `filter`, lists the payments of every method and date. */
export function usePharmacyPayments(
  pharmacyId: string,
  filter?: PaymentFilter,
) {
  return useLiveRefresh(
    usePagedQuery(
      ['pharmacy-payments', pharmacyId, filter],
      cursor =>
        api.get('/pharmacies/{pharmacyId}/payments', {
          path: { pharmacyId },
          query: { ...filter, cursor },
        }),
      usePollingOptions(),
    ),
  )
}

export function usePaymentTotals(pharmacyId: string, filter: PaymentFilter) {
  return useLiveRefresh(
    useQuery(
      ['pharmacy-totals', pharmacyId, filter],
      () =>
        api.get('/pharmacies/{pharmacyId}/payments/totals', {
          path: { pharmacyId },
          query: filter,
        }),
      usePollingOptions(),
    ),
  )
}

export function usePharmacyPayment(
  pharmacyId: string,
  transactionId: string | null | undefined,
) {
  const path = { pharmacyId, transactionId: transactionId ?? '' }
  return useLiveRefresh(
    useQuery(transactionId ? ['pharmacy-payment', path] : null, () =>
      api.get('/pharmacies/{pharmacyId}/payments/{transactionId}', { path }),
    ),
  )
}

export function usePharmacyPayouts(pharmacyId: string) {
  return useLiveRefresh(
    usePagedQuery(['pharmacy-payouts', pharmacyId], cursor =>
      api.get('/pharmacies/{pharmacyId}/payouts', {
        path: { pharmacyId },
        query: { cursor },
      }),
    ),
  )
}

export function useComplaints(pharmacyId: string) {
  return useLiveRefresh(
    usePagedQuery(['complaints', pharmacyId], cursor =>
      api.get('/pharmacies/{pharmacyId}/complaints', {
        path: { pharmacyId },
        query: { cursor },
      }),
    ),
  )
}

export function useComplaint(path: {
  pharmacyId: string
  complaintId: string
}) {
  return useLiveRefresh(
    useQuery(['complaint', path], () =>
      api.get('/pharmacies/{pharmacyId}/complaints/{complaintId}', { path }),
    ),
  )
}
