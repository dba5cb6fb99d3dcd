import { router } from 'expo-router'

import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useUnreadCount } from '@src/hooks/use-notifications'
import { useOpenTransaction } from '@src/hooks/use-open-transaction'
import { useRefreshQueries } from '@src/hooks/use-query'
import { useRecentTransactions } from '@src/hooks/use-transactions'
import { useWallet } from '@src/hooks/use-wallet'
import { HomeScreen } from '@src/screens/home/home-screen'
import { useBalanceVisibilityStore } from '@src/state/balance-visibility-store'

export default function HomeRoute() {
  const { isBalanceHidden, toggleBalance } = useBalanceVisibilityStore()
  return (
    <HomeScreen
      wallet={useWallet()}
      transactions={useRecentTransactions()}
      unreadCount={useUnreadCount()}
      blockedReason={useMoneyBlockedReason()}
      isBalanceHidden={isBalanceHidden}
      onToggleBalance={toggleBalance}
      onRefresh={useRefreshQueries()}
      onOpenWalletInfo={() => router.navigate('/wallet-info')}
      onOpenNotifications={() => router.navigate('/notifications')}
      onPay={() => router.navigate('/pay')}
      onTransfer={() => router.navigate('/transfer')}
      onTopUp={() => router.navigate('/top-up')}
      onContactSupport={() => router.navigate('/feedback')}
      onOpenStatement={() => router.navigate('/statement')}
      onOpenTransaction={useOpenTransaction()}
    />
  )
}
