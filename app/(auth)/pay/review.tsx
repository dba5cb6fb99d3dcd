import { Redirect, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FundingSourceSheet } from '@src/components/pay/funding-source-sheet'
import { toPayee } from '@src/components/pay/pharmacy-payee'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useFormatters } from '@src/hooks/use-formatters'
import { useFundingSources } from '@src/hooks/use-funding-sources'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useWallet } from '@src/hooks/use-wallet'
import { ResultScreen } from '@src/screens/money/result-screen'
import { ReviewScreen } from '@src/screens/money/review-screen'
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
  const submission = useMoneySubmission()
  const [sourceId, setSourceId] = useState<string>()
  const [isChoosingSource, setIsChoosingSource] = useState(false)
  const source = sources.find(({ id }) => id === sourceId) ?? sources.at(0)

  if (!draft) return <Redirect href="/pay" />
  if (!source) {
    return (
      <PayStatusScreen
        reason={wallet.errorMessage}
        onRetry={wallet.refresh}
        onClose={router.back}
      />
    )
  }

  function selectSource(id: string) {
    submission.clearError()
    setSourceId(id)
  }

  function openTopUp(shortfall: number) {
    submission.clearError()
    router.navigate(`/bank-card/top-up?amount=${shortfall}&returnTo=payment`)
  }

  const { pharmacy, amount, note, qrPayload } = draft
  const order = { pharmacyCode: pharmacy.code, amount, note, qrPayload }
  return (
    <>
      {submission.resultProps ? (
        <ResultScreen {...submission.resultProps}>
          {submission.transaction &&
            source.renderResultExtras?.(submission.transaction)}
        </ResultScreen>
      ) : (
        <ReviewScreen
          title={t('title')}
          payee={toPayee(pharmacy)}
          amount={amount}
          note={note}
          source={source}
          sourceHeading={t('review.payWith')}
          isDuplicate={pharmacy.recentAmounts.includes(amount)}
          footnote={draft.isAmountFixed ? t('review.fixedAmount') : undefined}
          submitLabel={t('review.submit', { amount: formatMoney(amount) })}
          errorMessage={submission.errorMessage}
          blockedReason={submission.blockedReason}
          onChangeSource={
            sources.length > 1 ? () => setIsChoosingSource(true) : undefined
          }
          onTopUp={source === sources[0] ? openTopUp : undefined}
          onSubmit={() =>
            submission.submit({
              summary: t('review.summary', {
                amount: formatMoney(amount),
                name: pharmacy.name,
              }),
              showsOwnProgress: source.showsOwnProgress,
              send: request => source.pay(order, request),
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
        onSelect={selectSource}
        onClose={() => setIsChoosingSource(false)}
      />
      <TokenSheet {...submission.sheetProps} />
      {source.overlay}
    </>
  )
}
