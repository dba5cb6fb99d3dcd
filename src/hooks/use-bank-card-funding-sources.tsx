import CreditCard from 'lucide-react-native/icons/credit-card'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'

import { createBankCardPayment, createBankCardTopUp } from '@src/api/bank-cards'
import type { Schemas } from '@src/api/types'
import { PendingCheckout } from '@src/components/bank-cards/pending-checkout'
import type { FundingSource, SubmissionRequest } from '@src/lib/funding-source'
import { maskNumber } from '@src/lib/identifiers'

import { useOpenCheckout } from './use-open-checkout'
import { useSavedCards } from './use-saved-cards'
import { useWallet } from './use-wallet'

type BankCardPayment = Schemas['BankCardPayment']

interface BankCardSource extends FundingSource {
  topUp: (
    amount: number,
    request: SubmissionRequest,
  ) => Promise<BankCardPayment>
}

/** Each saved card, then a new card. Empty until the wallet, which holds the limits, has loaded. */
export function useBankCardFundingSources(): BankCardSource[] {
  const { t } = useTranslation(['bankCard', 'pay'])
  const wallet = useWallet().data
  const savedCards = useSavedCards().data ?? []
  const openCheckout = useOpenCheckout()
  if (!wallet) return []

  const limits = {
    minimum: wallet.minimumAmount,
    perTransaction: wallet.perTxLimit,
  }
  const unavailableReason =
    wallet.status === 'locked' ? t('pay:review.walletLocked') : undefined

  // The pending result is already behind the browser when the user closes it.
  function startCheckout(payment: BankCardPayment): BankCardPayment {
    void openCheckout(payment)
    return payment
  }

  function buildSource(card?: Schemas['SavedBankCard']): BankCardSource {
    const savedCardId = card?.id
    return {
      id: savedCardId ?? 'new-bank-card',
      icon: card ? CreditCard : Plus,
      label: card
        ? `${card.bankName} ${maskNumber(card.maskedPan)}`
        : t('source.newCard'),
      description: t(card ? 'source.savedCardHint' : 'source.newCardHint'),
      limits,
      unavailableReason,
      renderResultExtras: transaction => (
        <PendingCheckout transaction={transaction} />
      ),
      pay: (order, { idempotencyKey, getConfirmation }) =>
        createBankCardPayment(
          { ...order, savedCardId, confirmation: getConfirmation() },
          idempotencyKey,
        ).then(startCheckout),
      topUp: (amount, { idempotencyKey, getConfirmation }) =>
        createBankCardTopUp(
          { amount, savedCardId, confirmation: getConfirmation() },
          idempotencyKey,
        ).then(startCheckout),
    }
  }

  return [...savedCards.map(buildSource), buildSource()]
}
