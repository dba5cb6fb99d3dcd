import { Redirect, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import {
  loadCard,
  moveToWallet,
  type TapProof,
  withdrawFromCard,
} from '@src/api/health-cards'
import { CardPasswordSheet } from '@src/components/health-card/card-password-sheet'
import { TokenSheet } from '@src/components/token/token-sheet'
import {
  type MovementParties,
  useCardMovementParties,
} from '@src/hooks/use-card-movement-parties'
import { useCardPasswordSheet } from '@src/hooks/use-card-password-sheet'
import { useCardTransaction } from '@src/hooks/use-card-transaction'
import { useFormatters } from '@src/hooks/use-formatters'
import { useMoneySubmission } from '@src/hooks/use-money-submission'
import type { SubmissionRequest } from '@src/lib/funding-source'
import { ResultScreen } from '@src/screens/money/result-screen'
import { ReviewScreen } from '@src/screens/money/review-screen'
import {
  type CardMovementDraft,
  useHealthCardFlow,
} from '@src/state/health-card-flow'

export default function CardReviewRoute() {
  const { draft } = useHealthCardFlow()
  const parties = useCardMovementParties(draft)
  return draft && parties ? (
    <Review draft={draft} {...parties} />
  ) : (
    <Redirect href="/card" />
  )
}

function Review({
  draft,
  source,
  payee,
  cardNo,
}: MovementParties & { draft: CardMovementDraft }) {
  const { t } = useTranslation(['healthCard', 'pay'])
  const { formatMoney } = useFormatters()
  const router = useRouter()
  const submission = useMoneySubmission({
    onDone: () => router.dismissTo('/card'),
  })
  const { tapForTransaction, tapSheet, resultNotice } = useCardTransaction()
  const passwordSheet = useCardPasswordSheet(submission.error, submit)
  const { operation, amount } = draft

  function sendMovement(
    tap: TapProof,
    cardPassword: string,
    request: SubmissionRequest,
  ) {
    const { idempotencyKey, getConfirmation } = request
    const body = { tap, amount, confirmation: getConfirmation() }
    switch (draft.operation) {
      case 'load':
        return loadCard({ ...body, cardNo }, idempotencyKey)
      case 'toWallet':
        return moveToWallet({ ...body, cardPassword }, idempotencyKey)
      case 'withdraw': {
        const { bankBin, accountNo } = draft.bankAccount
        return withdrawFromCard(
          { ...body, cardPassword, bankBin, accountNo },
          idempotencyKey,
        )
      }
    }
  }

  function submit(cardPassword = '') {
    submission.submit({
      summary: t('pay:review.summary', {
        amount: formatMoney(amount),
        name: payee.name,
      }),
      showsOwnProgress: true,
      send: request =>
        tapForTransaction({
          operation,
          execute: tap => sendMovement(tap, cardPassword, request),
        }),
    })
  }

  if (submission.resultProps) {
    return (
      <ResultScreen {...submission.resultProps}>{resultNotice}</ResultScreen>
    )
  }
  return (
    <>
      <ReviewScreen
        title={t(`movement.${operation}.title`)}
        payee={payee}
        amount={amount}
        source={source}
        submitLabel={t(`movement.${operation}.submit`, {
          amount: formatMoney(amount),
        })}
        errorMessage={submission.errorMessage}
        blockedReason={submission.blockedReason}
        onSubmit={operation === 'load' ? submit : passwordSheet.open}
        onBack={router.back}
        footnote={t('movement.cardReady')}
      />
      <CardPasswordSheet {...passwordSheet.sheetProps} />
      <TokenSheet {...submission.sheetProps} />
      {tapSheet}
    </>
  )
}
