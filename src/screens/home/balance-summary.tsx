import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Wallet } from '@src/api/wallet'
import { AmountText } from '@src/components/amount-text'
import { Badge } from '@src/components/badge'
import { IconButton } from '@src/components/button'
import { Icon } from '@src/components/icon'
import type { QueryState } from '@src/components/query-state'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { formatWalletNumber } from '@src/lib/identifiers'

export interface BalanceSummaryProps {
  wallet: QueryState<Wallet>
  isBalanceHidden: boolean
  onToggleBalance: () => void
  onOpenWalletInfo: () => void
}

export function BalanceSummary({
  wallet,
  isBalanceHidden,
  onToggleBalance,
  onOpenWalletInfo,
}: BalanceSummaryProps) {
  const { t } = useTranslation(['wallet', 'common'])
  const accountNo = wallet.data?.accountNo
  return (
    <View>
      <View className="-mb-2.5 flex-row items-center">
        <Text variant="small" tone="secondary">
          {t('balance')}
        </Text>
        <IconButton
          icon={isBalanceHidden ? EyeOff : Eye}
          size={18}
          tone="secondary"
          label={t(isBalanceHidden ? 'showBalance' : 'hideBalance')}
          className="-ml-1.5"
          onPress={onToggleBalance}
        />
        {wallet.isOffline && (
          <Badge fill="pending" label={t('common:offline.badge')} />
        )}
      </View>
      {/* Taps pass through to the two 44-point targets that this row overlaps. */}
      <View
        className="min-h-[52px] justify-center"
        style={{ pointerEvents: 'none' }}
      >
        <Balance wallet={wallet} isBalanceHidden={isBalanceHidden} />
      </View>
      <Pressable
        role="button"
        onPress={onOpenWalletInfo}
        className="-mt-2 min-h-11 flex-row items-center gap-1 self-start active:opacity-60"
      >
        <Text variant="small" tone="secondary" className="shrink">
          {accountNo
            ? `${formatWalletNumber(accountNo)} · ${t('info.title')}`
            : t('info.title')}
        </Text>
        <Icon icon={ChevronRight} size={16} tone="secondary" />
      </Pressable>
    </View>
  )
}

function Balance({
  wallet,
  isBalanceHidden,
}: Pick<BalanceSummaryProps, 'wallet' | 'isBalanceHidden'>) {
  const { t } = useTranslation('wallet')
  if (isBalanceHidden) {
    return (
      <Text variant="amount" aria-label={t('balanceHidden')}>
        ••••••
      </Text>
    )
  }
  if (wallet.data) return <AmountText amount={wallet.data.balance} />
  if (wallet.isOffline || wallet.errorMessage !== undefined) {
    return (
      <Text variant="amount" tone="secondary" aria-label={t('balanceUnknown')}>
        —
      </Text>
    )
  }
  return (
    <SkeletonGroup>
      <Skeleton className="my-[7px] h-8 w-48" />
    </SkeletonGroup>
  )
}
