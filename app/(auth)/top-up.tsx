import { router } from 'expo-router'

import { useAdapters } from '@src/adapters/context'
import { useGuide } from '@src/hooks/use-guides'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useRefreshQueries } from '@src/hooks/use-query'
import { useTopUpInstructions } from '@src/hooks/use-wallet'
import { TopUpScreen } from '@src/screens/wallet/top-up-screen'

export default function TopUpRoute() {
  const { sharing } = useAdapters()
  return (
    <TopUpScreen
      instructions={useTopUpInstructions()}
      guide={useGuide('top-up').data}
      blockedReason={useMoneyBlockedReason()}
      onTopUpByBankCard={() => router.navigate('/bank-card/top-up')}
      onShare={text => sharing.shareText(text)}
      onRefresh={useRefreshQueries()}
      onBack={router.back}
    />
  )
}
