import CircleAlert from 'lucide-react-native/icons/circle-alert'
import Clock from 'lucide-react-native/icons/clock'
import Download from 'lucide-react-native/icons/download'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  PaymentSegment,
  PaymentTotals,
  PharmacyPayment,
  PharmacyProfile,
} from '@src/api/pharmacy'
import { LinkButton } from '@src/components/button'
import { DateRangeFilter } from '@src/components/date-range-filter'
import { EmptyState } from '@src/components/empty-state'
import { PagedList } from '@src/components/paged-list'
import { PaymentRow } from '@src/components/pharmacy/payment-row'
import { SuspensionNotice } from '@src/components/pharmacy/review-notices'
import {
  TodayCard,
  type TodayCardProps,
} from '@src/components/pharmacy/today-card'
import type { PagedQueryState } from '@src/components/query-state'
import { SegmentedControl } from '@src/components/tabs'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import type { DateRange } from '@src/lib/date-ranges'

const SEGMENTS: PaymentSegment[] = ['bankCard', 'walletOrCard']

export interface PaymentListProps {
  payments: PagedQueryState<PharmacyPayment>
  /** Of the selected segment and period. */
  totals: PaymentTotals | undefined
  segment: PaymentSegment
  dateRange: DateRange
  isExporting: boolean
  onChangeSegment: (segment: PaymentSegment) => void
  onChangeDateRange: (dateRange: DateRange | undefined) => void
  onExport: () => void
}

interface PaymentsPanelProps extends PaymentListProps {
  profile: PharmacyProfile | undefined
  todayCard: TodayCardProps
  onOpenPayment: (payment: PharmacyPayment) => void
}

export function PaymentsPanel({
  profile,
  todayCard,
  payments,
  totals,
  segment,
  dateRange,
  isExporting,
  onChangeSegment,
  onChangeDateRange,
  onExport,
  onOpenPayment,
}: PaymentsPanelProps) {
  const { t } = useTranslation('pharmacy')
  const { formatMoney } = useFormatters()
  const isSingleDay = dateRange.startDate === dateRange.endDate

  const header = (
    <View className="gap-3">
      {profile && <SuspensionNotice profile={profile} />}
      <TodayCard {...todayCard} />
      <SegmentedControl
        options={SEGMENTS.map(value => ({
          value,
          label: t(`payments.segments.${value}`),
        }))}
        value={segment}
        onChange={onChangeSegment}
      />
      <View className="flex-row items-center justify-between gap-3">
        <DateRangeFilter value={dateRange} onChange={onChangeDateRange} />
        <LinkButton
          icon={Download}
          label={t(isExporting ? 'payments.exporting' : 'payments.export')}
          isDisabled={isExporting || payments.isOffline}
          onPress={onExport}
        />
      </View>
      {totals !== undefined && totals.count > 0 && (
        <View className="flex-row justify-between gap-3 border-b border-gray-100 pb-2">
          <Text variant="small" tone="secondary" className="shrink">
            {t('payments.count', { count: totals.count })}
          </Text>
          <Text variant="small" weight="semibold" isTabular>
            {formatMoney(totals.amount)}
          </Text>
        </View>
      )}
    </View>
  )

  return (
    <View className="flex-1 pt-2">
      <PagedList
        query={payments}
        header={header}
        getTimestamp={isSingleDay ? undefined : payment => payment.createdAt}
        renderItem={payment => (
          <PaymentRow payment={payment} onPress={onOpenPayment} />
        )}
        emptyState={
          <EmptyState
            icon={ReceiptText}
            title={t('payments.emptyTitle')}
            hint={t('payments.emptyHint')}
          />
        }
      />
    </View>
  )
}

interface UnapprovedPanelProps {
  status: 'pending' | 'rejected'
  rejectionReason: string | null | undefined
  onShowProfile: () => void
}

/** Replaces the payments of a pharmacy that has never been approved. */
export function UnapprovedPanel({
  status,
  rejectionReason,
  onShowProfile,
}: UnapprovedPanelProps) {
  const { t } = useTranslation('pharmacy')
  const action = { label: t('review.viewProfile'), onPress: onShowProfile }
  return (
    <View className="flex-1 justify-center pb-16">
      {status === 'pending' ? (
        <EmptyState
          icon={Clock}
          fill="pending"
          title={t('review.registrationPendingTitle')}
          hint={t('review.registrationPending')}
          action={action}
        />
      ) : (
        <EmptyState
          icon={CircleAlert}
          fill="error"
          title={t('review.registrationRejectedTitle')}
          hint={
            rejectionReason
              ? t('review.registrationRejected', { reason: rejectionReason })
              : undefined
          }
          action={action}
        />
      )}
    </View>
  )
}
