import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Wallet } from '@src/api/wallet'
import { AmountText } from '@src/components/amount-text'
import { Badge } from '@src/components/badge'
import { Card } from '@src/components/card'
import { DetailRows } from '@src/components/detail-rows'
import { LimitCard } from '@src/components/limit-card'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Divider, SectionHeader } from '@src/components/section'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { formatWalletNumber } from '@src/lib/identifiers'

interface WalletInfoScreenProps {
  wallet: QueryState<Wallet>
  onBack: () => void
}

export function WalletInfoScreen({ wallet, onBack }: WalletInfoScreenProps) {
  const { t } = useTranslation('wallet')
  return (
    <Screen title={t('info.title')} onBack={onBack} onRefresh={wallet.refresh}>
      <QueryContent
        query={wallet}
        skeleton={
          <SkeletonGroup className="gap-4">
            <Skeleton className="h-48 rounded-card" />
            <Skeleton className="h-5 w-40" />
            <Skeleton className="h-14 rounded-card" />
            <Skeleton className="h-28 rounded-card" />
            <Skeleton className="h-28 rounded-card" />
          </SkeletonGroup>
        }
      >
        {data => <WalletInfo wallet={data} />}
      </QueryContent>
    </Screen>
  )
}

function WalletInfo({ wallet }: { wallet: Wallet }) {
  const { t } = useTranslation('wallet')
  return (
    <>
      <Card variant="primary" hasRows>
        <View className="py-2.5">
          <View className="flex-row items-center justify-between">
            <Text variant="small" tone="secondary">
              {t('balance')}
            </Text>
            <Badge
              fill={wallet.status === 'locked' ? 'error' : 'primary'}
              label={t(`info.${wallet.status}`)}
            />
          </View>
          <AmountText amount={wallet.balance} />
        </View>
        <Divider />
        <DetailRows
          isPlain
          rows={[
            {
              label: t('info.accountNo'),
              value: formatWalletNumber(wallet.accountNo),
              copyValue: wallet.accountNo,
            },
            { label: t('info.holderName'), value: wallet.holderName },
          ]}
        />
      </Card>
      <View className="gap-2">
        <SectionHeader title={t('info.limits')} />
        <LimitCard label={t('info.perTransaction')} limit={wallet.perTxLimit} />
        <LimitCard
          label={t('info.perDay')}
          limit={wallet.dailyLimit}
          usage={{ label: t('info.usedToday'), amount: wallet.usedToday }}
        />
        <LimitCard
          label={t('info.perMonth')}
          limit={wallet.monthlyLimit}
          usage={{
            label: t('info.usedThisMonth'),
            amount: wallet.usedThisMonth,
          }}
        />
      </View>
      <Text variant="small" tone="secondary">
        {t('info.limitsNote')}
      </Text>
    </>
  )
}
