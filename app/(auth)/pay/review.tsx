import { Redirect, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { toPayee } from '@src/components/pay/pharmacy-payee'
import { useFormatters } from '@src/hooks/use-formatters'
import { useFundingSources } from '@src/hooks/use-funding-sources'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useWallet } from '@src/hooks/use-wallet'
import { FundedReviewScreen } from '@src/screens/money/funded-review-screen'
import { PayStatusScreen } from '@src/screens/pay/pay-status-screen'
import { usePayFlow } from '@src/state/pay-flow'

export default function PayReviewRoute() {
  const { t } = useTranslation('pay')
  const { formatMoney } = useFormatters()
  const router = useRouter()
  const { draft } = usePayFlow()
  const wallet = useWallet()
  const tokenDevice = useTokenDevice()
  const sources = useFundingSources()
  const submission = useMoneySubmission({ isPharmacyPayment: true })

  if (!draft) return <Redirect href="/pay" />
  if (sources.length === 0) {
    return (
      <PayStatusScreen
        reason={wallet.errorMessage}
        onRetry={wallet.refresh}
        onClose={router.back}
      />
    )
  }

  function openTopUp(shortfall: number) {
    submission.clearError()
    router.navigate(`/bank-card/top-up?amount=${shortfall}&returnTo=payment`)
  }

  const { pharmacy, amount, note, qrPayload } = draft
  const order = { pharmacyCode: pharmacy.code, amount, note, qrPayload }
  const summary = t('review.summary', {
    amount: formatMoney(amount),
    name: pharmacy.name,
  })
  return (
    <FundedReviewScreen
      title={t('title')}
      payee={toPayee(pharmacy)}
      amount={amount}
      note={note}
      sources={sources}
      submission={submission}
      tokenStatus={tokenDevice.data}
      isDuplicate={pharmacy.recentAmounts.includes(amount)}
      footnote={draft.isAmountFixed ? t('review.fixedAmount') : undefined}
      submitLabel={t('review.submit', { amount: formatMoney(amount) })}
      onTopUp={openTopUp}
      onSubmit={source =>
        submission.submit({
          summary,
          showsOwnProgress: source.showsOwnProgress,
          send: request => source.pay(order, request),
        })
      }
      onBack={router.back}
    />
  )
}
