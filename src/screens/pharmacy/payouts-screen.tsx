import Landmark from 'lucide-react-native/icons/landmark'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PharmacyPayout, PharmacyProfile } from '@src/api/pharmacy'
import { AmountRow } from '@src/components/amount-row'
import { AmountText } from '@src/components/amount-text'
import { Badge, STATUS_FILLS } from '@src/components/badge'
import { EmptyState } from '@src/components/empty-state'
import { IconCircle } from '@src/components/icon'
import { Notice } from '@src/components/notice'
import { PagedList } from '@src/components/paged-list'
import { ReceivingAccountRow } from '@src/components/pharmacy/receiving-account-row'
import type { PagedQueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { formatCalendarDate } from '@src/lib/dates'
import { maskNumber } from '@src/lib/identifiers'

interface PayoutsScreenProps {
  payouts: PagedQueryState<PharmacyPayout>
  profile: PharmacyProfile | undefined
  balance: number | undefined
  onOpenPayout: (payout: PharmacyPayout) => void
  onBack: () => void
}

export function PayoutsScreen({
  payouts,
  profile,
  balance,
  onOpenPayout,
  onBack,
}: PayoutsScreenProps) {
  const { t } = useTranslation('pharmacy')
  const { language, formatMoney } = useFormatters()
  const header = (
    <>
      {profile && balance !== undefined && (
        <BalanceCard profile={profile} balance={balance} />
      )}
      {payouts.data?.[0]?.status === 'failed' && (
        <Notice fill="pending" message={t('payouts.failedHint')} />
      )}
    </>
  )

  return (
    <Screen title={t('payouts.title')} isScrollable={false} onBack={onBack}>
      <PagedList
        query={payouts}
        header={header}
        emptyState={
          <EmptyState
            icon={Landmark}
            title={t('payouts.emptyTitle')}
            hint={t('payouts.emptyHint')}
          />
        }
        renderItem={payout => (
          <AmountRow
            leading={<IconCircle icon={Landmark} fill="neutral" />}
            title={t('payouts.forDate', {
              date: formatCalendarDate(
                payout.businessDate,
                language,
              ).replaceAll(' ', '\u00A0'),
            })}
            subtitle={`${payout.bankName} ${maskNumber(payout.accountNo)}`}
            amountText={formatMoney(payout.amount)}
            isVoid={payout.status === 'failed'}
            badge={
              <Badge
                fill={STATUS_FILLS[payout.status]}
                label={t(`payouts.status.${payout.status}`)}
              />
            }
            onPress={() => onOpenPayout(payout)}
          />
        )}
      />
    </Screen>
  )
}

function BalanceCard({
  profile,
  balance,
}: {
  profile: PharmacyProfile
  balance: number
}) {
  const { t } = useTranslation('pharmacy')
  const activeHint =
    balance < 0 ? t('payouts.negativeHint') : t('payouts.schedule')
  return (
    <View className="gap-2 rounded-panel bg-primary-50 px-4 pb-2 pt-4">
      <View>
        <Text variant="small" tone="secondary">
          {t(profile.status === 'suspended' ? 'payouts.held' : 'payouts.next')}
        </Text>
        <AmountText amount={Math.abs(balance)} sign={balance < 0 ? '−' : ''} />
        <Text variant="small" tone="secondary">
          {profile.status === 'suspended' ? t('payouts.heldHint') : activeHint}
        </Text>
      </View>
      {profile.approvedAccount && (
        <ReceivingAccountRow account={profile.approvedAccount} />
      )}
    </View>
  )
}
