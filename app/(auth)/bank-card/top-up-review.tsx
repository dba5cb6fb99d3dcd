import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useBankCardFundingSources } from '@src/hooks/use-bank-card-funding-sources'
import { useFormatters } from '@src/hooks/use-formatters'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useTopUpPayee } from '@src/hooks/use-top-up-payee'
import { useWallet } from '@src/hooks/use-wallet'
import { parseAmount } from '@src/lib/amount-input'
import { TopUpLoadingScreen } from '@src/screens/bank-cards/top-up-loading-screen'
import { FundedReviewScreen } from '@src/screens/money/funded-review-screen'

const STEP_COUNT = 2

export default function TopUpReviewRoute() {
  const { t } = useTranslation('bankCard')
  const { formatMoney } = useFormatters()
  const params = useLocalSearchParams<{ amount?: string; returnTo?: string }>()
  const wallet = useWallet()
  const payee = useTopUpPayee()
  const tokenDevice = useTokenDevice()
  const submission = useMoneySubmission({
    onDone:
      params.returnTo === 'payment'
        ? () => router.dismiss(STEP_COUNT)
        : undefined,
  })
  // A locked wallet still accepts credits.
  const sources = useBankCardFundingSources().map(source => ({
    ...source,
    unavailableReason: undefined,
  }))
  if (sources.length === 0)
    return <TopUpLoadingScreen wallet={wallet} onBack={router.back} />

  const amount = parseAmount(params.amount)
  return (
    <FundedReviewScreen
      title={t('topUp.title')}
      payee={payee}
      amount={amount}
      sources={sources}
      submission={submission}
      tokenStatus={tokenDevice.data}
      balanceAfter={wallet.data && wallet.data.balance + amount}
      submitLabel={t('topUp.submit', { amount: formatMoney(amount) })}
      onSubmit={source =>
        submission.submit({
          summary: t('topUp.summary', { amount: formatMoney(amount) }),
          send: request => source.topUp(amount, request),
        })
      }
      onBack={router.back}
    />
  )
}
