import { Redirect, router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { createTransfer } from '@src/api/transfers'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { TokenSheet } from '@src/components/token/token-sheet'
import { buildPayee } from '@src/components/transfer/build-payee'
import { ClaimInstructionsButton } from '@src/components/transfer/claim-instructions-button'
import { NotPharmacyNotice } from '@src/components/transfer/not-pharmacy-notice'
import { useFormatters } from '@src/hooks/use-formatters'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { useWallet } from '@src/hooks/use-wallet'
import { useWalletFundingSource } from '@src/hooks/use-wallet-funding-source'
import { buildDestination } from '@src/lib/destinations'
import { ResultScreen } from '@src/screens/money/result-screen'
import { ReviewScreen } from '@src/screens/money/review-screen'
import { TransferLoadingScreen } from '@src/screens/transfer/transfer-loading-screen'
import { useTransferDraft } from '@src/state/transfer-draft'

export default function ReviewRoute() {
  const { t } = useTranslation(['transfer', 'pay'])
  const { formatMoney } = useFormatters()
  const { draft } = useTransferDraft()
  const wallet = useWallet()
  const source = useWalletFundingSource()
  const tokenDevice = useTokenDevice()
  const submission = useMoneySubmission()

  if (!draft?.recipient || !draft.amount) return <Redirect href="/transfer" />
  if (!source)
    return <TransferLoadingScreen query={wallet} onBack={router.back} />
  if (submission.resultProps) {
    return (
      <ResultScreen {...submission.resultProps}>
        {submission.transaction && (
          <ClaimInstructionsButton transaction={submission.transaction} />
        )}
      </ResultScreen>
    )
  }

  const { destination, recipient, amount, note, qrPayload } = draft
  const payee = buildPayee(destination, recipient, t)

  function submit() {
    const order = {
      destination: buildDestination(destination),
      amount,
      note,
      qrPayload,
    }
    submission.submit({
      summary: t('pay:review.summary', {
        amount: formatMoney(amount),
        name: payee.name,
      }),
      send: ({ idempotencyKey, getConfirmation }) =>
        createTransfer(
          { ...order, confirmation: getConfirmation() },
          idempotencyKey,
        ),
    })
  }

  return (
    <>
      <ReviewScreen
        title={t('review.title')}
        payee={payee}
        amount={amount}
        note={note}
        source={source}
        rows={[
          {
            label: t('review.arrival'),
            value: t(`destinations.${destination.type}.arrival`),
          },
        ]}
        isDuplicate={recipient.recentAmounts.includes(amount)}
        footnote={draft.isAmountFixed ? t('scanned.fixedAmount') : undefined}
        submitLabel={t('review.submit', { amount: formatMoney(amount) })}
        errorMessage={submission.errorMessage}
        blockedReason={submission.blockedReason}
        onSubmit={submit}
        onBack={router.back}
      >
        {qrPayload !== undefined && <NotPharmacyNotice />}
        <TokenRestrictionNotice tokenStatus={tokenDevice.data} />
      </ReviewScreen>
      <TokenSheet {...submission.sheetProps} />
    </>
  )
}
