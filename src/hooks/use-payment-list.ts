import { useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { getErrorMessage } from '@src/api/errors'
import {
  fetchPaymentsCsv,
  type PaymentSegment,
  type StaffPharmacy,
} from '@src/api/pharmacy'
import { getServerTimeMs } from '@src/api/server-clock'
import { showToast } from '@src/components/toast'
import { type DateRange, findPreset } from '@src/lib/date-ranges'
import { getVietnamDate } from '@src/lib/dates'
import type { PaymentListProps } from '@src/screens/pharmacy/payments-panel'

import { usePaymentTotals, usePharmacyPayments } from './use-pharmacy-queries'
import { useRefreshQueries } from './use-query'

/** The filter, rows, totals and export of a pharmacy's payments. */
export function usePaymentList(pharmacy: StaffPharmacy): PaymentListProps {
  const { fileSharer } = useAdapters()
  const [segment, setSegment] = useState<PaymentSegment>('walletOrCard')
  // Undefined means today, so that a screen left open moves on at midnight.
  const [fixedRange, setFixedRange] = useState<DateRange>()
  const [isExporting, setIsExporting] = useState(false)

  const today = getVietnamDate(getServerTimeMs())
  const dateRange = fixedRange ?? { startDate: today, endDate: today }
  const payments = usePharmacyPayments(pharmacy.id, { ...dateRange, segment })
  const totals = usePaymentTotals(pharmacy.id, { ...dateRange, segment })

  async function exportPayments() {
    setIsExporting(true)
    try {
      await fileSharer.shareFile({
        name: `medivi-${pharmacy.code}-${dateRange.startDate}-${dateRange.endDate}.csv`,
        mimeType: 'text/csv',
        bytes: await fetchPaymentsCsv(pharmacy.id, dateRange),
      })
    } catch (error) {
      showToast(getErrorMessage(error), 'error')
    }
    setIsExporting(false)
  }

  return {
    payments: { ...payments, refresh: useRefreshQueries() },
    totals: totals.data,
    segment,
    dateRange,
    isExporting,
    onChangeSegment: setSegment,
    onChangeDateRange: range =>
      setFixedRange(range && findPreset(range) === 'today' ? undefined : range),
    onExport: exportPayments,
  }
}
