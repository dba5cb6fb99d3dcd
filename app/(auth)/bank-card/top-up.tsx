import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useBankCardFundingSources } from '@src/hooks/use-bank-card-funding-sources'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useTopUpPayee } from '@src/hooks/use-top-up-payee'
import { useWallet } from '@src/hooks/use-wallet'
import { parseAmount } from '@src/lib/amount-input'
import { TopUpLoadingScreen } from '@src/screens/bank-cards/top-up-loading-screen'
import { AmountScreen } from '@src/screens/money/amount-screen'

const SUGGESTED_AMOUNTS = [200_000, 500_000, 1_000_000]

export default function TopUpAmountRoute() {
  const { t } = useTranslation('bankCard')
  const params = useLocalSearchParams<{ amount?: string; returnTo?: string }>()
  const wallet = useWallet()
  const payee = useTopUpPayee()
  const blockedReason = useMoneyBlockedReason()
  const limits = useBankCardFundingSources().at(0)?.limits
  if (!limits)
    return <TopUpLoadingScreen wallet={wallet} onBack={router.back} />

  const shortfall = parseAmount(params.amount)
  return (
    <AmountScreen
      title={t('topUp.title')}
      payee={payee}
      limits={limits}
      suggestions={SUGGESTED_AMOUNTS}
      initialAmount={shortfall > 0 ? Math.max(shortfall, limits.minimum) : 0}
      blockedReason={blockedReason}
      onSubmit={({ amount }) =>
        router.navigate({
          pathname: '/bank-card/top-up-review',
          params: { ...params, amount },
        })
      }
      onBack={router.back}
    />
  )
}
