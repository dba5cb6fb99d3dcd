import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { PendingCheckout } from '@src/components/bank-cards/pending-checkout'
import { FundingSourceSheet } from '@src/components/pay/funding-source-sheet'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useBankCardFundingSources } from '@src/hooks/use-bank-card-funding-sources'
import { useFormatters } from '@src/hooks/use-formatters'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useTopUpPayee } from '@src/hooks/use-top-up-payee'
import { useWallet } from '@src/hooks/use-wallet'
import { parseAmount } from '@src/lib/amount-input'
import { TopUpLoadingScreen } from '@src/screens/bank-cards/top-up-loading-screen'
import { ResultScreen } from '@src/screens/money/result-screen'
import { ReviewScreen } from '@src/screens/money/review-screen'

const STEP_COUNT = 2

export default function TopUpReviewRoute() {
  const { t } = useTranslation(['bankCard', 'pay'])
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
  const [sourceId, setSourceId] = useState<string>()
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const source = sources.find(({ id }) => id === sourceId) ?? sources.at(0)
  if (!source)
    return <TopUpLoadingScreen wallet={wallet} onBack={router.back} />

  const amount = parseAmount(params.amount)
  return (
    <>
      {submission.resultProps ? (
        <ResultScreen {...submission.resultProps}>
          {submission.transaction && (
            <PendingCheckout transaction={submission.transaction} />
          )}
        </ResultScreen>
      ) : (
        <ReviewScreen
          title={t('topUp.title')}
          payee={payee}
          amount={amount}
          source={source}
          sourceHeading={t('pay:review.payWith')}
          balanceAfter={wallet.data && wallet.data.balance + amount}
          submitLabel={t('topUp.submit', { amount: formatMoney(amount) })}
          errorMessage={submission.errorMessage}
          blockedReason={submission.blockedReason}
          onChangeSource={
            sources.length > 1 ? () => setIsChoosingSource(true) : undefined
          }
          onSubmit={() =>
            submission.submit({
              summary: t('topUp.summary', { amount: formatMoney(amount) }),
              send: request => source.topUp(amount, request),
            })
          }
          onBack={router.back}
        >
          <TokenRestrictionNotice tokenStatus={tokenDevice.data} />
        </ReviewScreen>
      )}
      <FundingSourceSheet
        isOpen={isChoosingSource}
        sources={sources}
        selectedId={source.id}
        onSelect={setSourceId}
        onClose={() => setIsChoosingSource(false)}
      />
      <TokenSheet {...submission.sheetProps} />
    </>
  )
}
