import ScanLine from 'lucide-react-native/icons/scan-line'
import Users from 'lucide-react-native/icons/users'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { DestinationType, RecentRecipient } from '@src/api/transfers'
import type { Schemas } from '@src/api/types'
import { Badge } from '@src/components/badge'
import { IconButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { EmptyState } from '@src/components/empty-state'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Notice, OfflineBanner } from '@src/components/notice'
import { QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { ListSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { DESTINATION_ICONS } from '@src/components/transfer/destination-icons'
import { RecentRecipientRow } from '@src/components/transfer/recent-recipient-row'
import { useFormatters } from '@src/hooks/use-formatters'

const DESTINATION_TYPES: DestinationType[] = [
  'wallet',
  'card',
  'bankAccount',
  'bankCard',
  'nationalId',
]

interface DestinationScreenProps {
  wallet: QueryState<Schemas['Wallet']>
  isBalanceHidden: boolean
  recentRecipients: QueryState<RecentRecipient[]>
  blockedReason: string | undefined
  onSelectType: (type: DestinationType) => void
  onSelectRecipient: (recipient: RecentRecipient) => void
  onScan: () => void
  onBack: () => void
}

export function DestinationScreen({
  wallet,
  isBalanceHidden,
  recentRecipients,
  blockedReason,
  onSelectType,
  onSelectRecipient,
  onScan,
  onBack,
}: DestinationScreenProps) {
  const { t } = useTranslation('transfer')
  const isBlocked = blockedReason !== undefined

  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      headerAction={
        <IconButton
          icon={ScanLine}
          label={t('scan')}
          isDisabled={isBlocked}
          onPress={onScan}
        />
      }
      onRefresh={recentRecipients.refresh}
    >
      {wallet.isOffline && (
        <OfflineBanner updatedAt={wallet.updatedAt} onRetry={wallet.refresh} />
      )}
      {!wallet.isOffline && isBlocked && (
        <Notice fill="error" message={blockedReason} />
      )}
      {wallet.data && !isBalanceHidden && (
        <BalanceRow
          balance={wallet.data.balance}
          isOffline={wallet.isOffline}
        />
      )}
      <Card hasRows>
        {DESTINATION_TYPES.map(type => (
          <ListRow
            key={type}
            title={t(`destinations.${type}.name`)}
            subtitle={t(`destinations.${type}.hint`)}
            leading={
              <IconCircle
                icon={DESTINATION_ICONS[type]}
                fill={isBlocked ? 'neutral' : 'primary'}
              />
            }
            isDisabled={isBlocked}
            onPress={() => onSelectType(type)}
          />
        ))}
      </Card>
      <Section title={t('recent.title')}>
        {!recentRecipients.data && (
          <QueryPlaceholder
            query={recentRecipients}
            skeleton={<ListSkeleton rowCount={3} />}
          />
        )}
        {recentRecipients.data?.length === 0 && (
          <EmptyState
            icon={Users}
            title={t('recent.emptyTitle')}
            hint={t('recent.emptyHint')}
          />
        )}
        {recentRecipients.data?.map(recipient => (
          <RecentRecipientRow
            key={`${recipient.destType}:${recipient.destBankBin}:${recipient.destRef}`}
            recipient={recipient}
            isDisabled={isBlocked}
            onPress={() => onSelectRecipient(recipient)}
          />
        ))}
      </Section>
    </Screen>
  )
}

function BalanceRow({
  balance,
  isOffline,
}: {
  balance: number
  isOffline: boolean
}) {
  const { t } = useTranslation(['transfer', 'common'])
  const { formatMoney } = useFormatters()
  return (
    <View
      accessible
      className="flex-row flex-wrap items-center gap-2 rounded-card bg-primary-50 px-4 py-3"
    >
      <Text variant="small" tone="secondary">
        {t('balance')}
      </Text>
      {isOffline && <Badge fill="pending" label={t('common:offline.badge')} />}
      <Text weight="semibold" isTabular className="grow text-right">
        {formatMoney(balance)}
      </Text>
    </View>
  )
}
