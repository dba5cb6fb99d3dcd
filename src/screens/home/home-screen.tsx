import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import Bell from 'lucide-react-native/icons/bell'
import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import ScanLine from 'lucide-react-native/icons/scan-line'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import type { Transaction } from '@src/api/transactions'

import { IconButton } from '@src/components/button'
import { LogoMark } from '@src/components/logo-mark'
import { Notice } from '@src/components/notice'
import {
  QueryPlaceholder,
  StaleDataBanner,
} from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { QuickAction } from '@src/components/quick-action'
import { Section } from '@src/components/section'
import { Text } from '@src/components/text'
import { NoTransactions } from '@src/components/transactions/no-transactions'
import { TransactionRow } from '@src/components/transactions/transaction-row'
import { usePullToRefresh } from '@src/hooks/use-pull-to-refresh'

import { BalanceSummary, type BalanceSummaryProps } from './balance-summary'

const MAX_BELL_COUNT = 9

interface HomeScreenProps extends BalanceSummaryProps {
  transactions: QueryState<Transaction[]>
  unreadCount: number
  /** Why this phone cannot move money now. */
  blockedReason: string | undefined
  onRefresh: () => Promise<unknown>
  onOpenNotifications: () => void
  onPay: () => void
  onTransfer: () => void
  onTopUp: () => void
  onContactSupport: () => void
  onOpenStatement: () => void
  onOpenTransaction: (transaction: Transaction) => void
}

export function HomeScreen(props: HomeScreenProps) {
  const { wallet, transactions, blockedReason, onRefresh } = props
  const { t } = useTranslation(['wallet', 'transactions'])
  const insets = useSafeAreaInsets()
  const refreshControl = usePullToRefresh(onRefresh)
  const isLocked = wallet.data?.status === 'locked'
  const isBlocked = blockedReason !== undefined

  return (
    <View className="flex-1 bg-white">
      <View className="bg-primary-50" style={{ paddingTop: insets.top }}>
        <HomeHeader {...props} />
      </View>
      <ScrollView refreshControl={refreshControl}>
        <View className="gap-2 rounded-b-panel bg-primary-50 px-4 pb-5">
          {/* Extends the panel into the area that pulling down reveals on iOS. */}
          <View className="absolute inset-x-0 -top-[600px] -z-10 h-[600px] bg-primary-50" />
          <BalanceSummary {...props} />
          <View className="flex-row gap-2">
            <QuickAction
              icon={ScanLine}
              label={t('payQr')}
              isDisabled={isBlocked}
              onPress={props.onPay}
            />
            <QuickAction
              icon={ArrowUpRight}
              label={t('transfer')}
              isDisabled={isBlocked || isLocked}
              onPress={props.onTransfer}
            />
            <QuickAction
              icon={Plus}
              label={t('topUpGuide')}
              onPress={props.onTopUp}
            />
          </View>
        </View>
        <View className="gap-3 px-4 pb-4 pt-3">
          {/* Without transactions, their placeholder already reports the failure. */}
          {transactions.data && (
            <StaleDataBanner query={{ ...wallet, refresh: onRefresh }} />
          )}
          {isBlocked && !wallet.isOffline && (
            <Notice fill="error" icon={ShieldAlert} message={blockedReason} />
          )}
          {isLocked && (
            <Notice
              fill="error"
              icon={Lock}
              title={t('lockedTitle')}
              message={t('lockedMessage')}
              action={{
                label: t('contactSupport'),
                onPress: props.onContactSupport,
              }}
            />
          )}
          <Section
            title={t('recentActivity')}
            action={{
              label: t('transactions:statement.title'),
              onPress: props.onOpenStatement,
            }}
          >
            {!transactions.data && (
              <QueryPlaceholder
                query={{ ...transactions, refresh: onRefresh }}
              />
            )}
            {transactions.data?.length === 0 && <NoTransactions />}
            {transactions.data?.map(transaction => (
              <TransactionRow
                key={transaction.id}
                hasDate
                transaction={transaction}
                onPress={props.onOpenTransaction}
              />
            ))}
          </Section>
        </View>
      </ScrollView>
    </View>
  )
}

function HomeHeader({
  wallet,
  unreadCount,
  onOpenNotifications,
}: HomeScreenProps) {
  const { t } = useTranslation('wallet')
  return (
    <View className="min-h-14 flex-row items-center gap-2 pl-4 pr-1.5">
      <LogoMark />
      <Text
        role="heading"
        weight="semibold"
        numberOfLines={1}
        className="flex-1"
      >
        {wallet.data?.holderName || 'Medivi'}
      </Text>
      <View>
        <IconButton
          icon={Bell}
          label={
            unreadCount > 0
              ? t('unreadNotifications', { unreadCount })
              : t('notifications')
          }
          onPress={onOpenNotifications}
        />
        {unreadCount > 0 && (
          <View
            aria-hidden
            className="absolute -right-0.5 -top-0.5 h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-primary-50 bg-error-600 px-1"
            style={{ pointerEvents: 'none' }}
          >
            <Text
              variant="caption"
              weight="semibold"
              tone="inverse"
              allowFontScaling={false}
            >
              {unreadCount > MAX_BELL_COUNT
                ? `${MAX_BELL_COUNT}+`
                : unreadCount}
            </Text>
          </View>
        )}
      </View>
    </View>
  )
}
