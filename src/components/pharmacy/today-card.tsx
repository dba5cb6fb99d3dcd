import QrCode from 'lucide-react-native/icons/qr-code'
import ScanLine from 'lucide-react-native/icons/scan-line'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { PharmacySummary } from '@src/api/pharmacy'
import { AmountText } from '@src/components/amount-text'
import { Button } from '@src/components/button'
import { Icon } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import type { QueryState } from '@src/components/query-state'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'

import { LiveBadge } from './live-badge'

export interface TodayCardProps {
  query: QueryState<PharmacySummary>
  isLive: boolean
  isSuspended: boolean
  onRequestPayment: () => void
  onShowQrCode: () => void
  onShowPayouts: () => void
}

export function TodayCard({
  query,
  isLive,
  isSuspended,
  onRequestPayment,
  onShowQrCode,
  onShowPayouts,
}: TodayCardProps) {
  const { t } = useTranslation('pharmacy')
  const { formatMoney } = useFormatters()
  const { data: summary, isOffline } = query
  const isLoading = !summary && !isOffline && query.errorMessage === undefined
  return (
    <View className="overflow-hidden rounded-panel bg-primary-50 px-4 pt-4">
      {summary && (
        <View>
          <View className="flex-row items-center justify-between gap-2">
            <Text variant="small" tone="secondary" className="shrink">
              {t('payments.receivedToday', { count: summary.today.count })}
            </Text>
            <LiveBadge isLive={isLive} />
          </View>
          <AmountText amount={summary.today.amount} />
        </View>
      )}
      {!summary && !isLoading && (
        <Text tone="secondary">{t('payments.totalUnavailable')}</Text>
      )}
      {isLoading && (
        <SkeletonGroup className="h-[71px] justify-center gap-3">
          <Skeleton className="h-3.5 w-44" />
          <Skeleton className="h-9 w-52" />
        </SkeletonGroup>
      )}
      {!isSuspended && (
        <View className="flex-row gap-2 pt-3">
          <Button
            icon={ScanLine}
            label={t('request.title')}
            isDisabled={isOffline}
            className="flex-1"
            onPress={onRequestPayment}
          />
          <Pressable
            role="button"
            aria-label={t('qrCode.title')}
            onPress={() => onShowQrCode()}
            className="w-12 items-center justify-center rounded-control bg-white active:bg-primary-100"
          >
            <Icon icon={QrCode} size={24} tone="primary" />
          </Pressable>
        </View>
      )}
      <ListRow
        title={t(isSuspended ? 'payouts.held' : 'payouts.next')}
        trailing={
          summary && (
            <Text weight="semibold" isTabular>
              {formatMoney(summary.balance)}
            </Text>
          )
        }
        onPress={onShowPayouts}
      />
    </View>
  )
}
