import { useTranslation } from 'react-i18next'

import type { Transaction } from '@src/api/transactions'
import { maskNumber } from '@src/lib/identifiers'

type AccountType = Transaction['source'] | Transaction['destType']

/** The texts that describe a transaction in rows, details and receipts. */
export function useTransactionLabels() {
  const { t } = useTranslation('transactions')

  /** `Health card •••• 0317` */
  function getAccountLabel(type: AccountType, reference: string): string {
    const label = t(`accounts.${type}`)
    const hasNumber =
      type !== 'bankTransfer' && type !== 'pharmacy' && /\d{4}$/.test(reference)
    return hasNumber ? `${label} ${maskNumber(reference)}` : label
  }

  function getSourceLabel({ source, sourceRef }: Transaction): string {
    return getAccountLabel(source, sourceRef)
  }

  function getDestinationLabel({ destType, destRef }: Transaction): string {
    return getAccountLabel(destType, destRef)
  }

  function getTypeLabel({ type, direction }: Transaction): string {
    return type === 'transfer' && direction === 'in'
      ? t('received')
      : t(`types.${type}`)
  }

  /** The other party's name, or the other account when the money stays with the user. */
  function getTitle(transaction: Transaction): string {
    const { type, direction, destType, counterpartyName } = transaction
    // A national ID has no name to look up.
    if (destType === 'nationalId' && direction === 'out')
      return getDestinationLabel(transaction)
    const hasOtherParty =
      type === 'pay' || type === 'transfer' || type === 'cardWithdraw'
    if (hasOtherParty && counterpartyName) return counterpartyName
    return direction === 'in'
      ? getSourceLabel(transaction)
      : getDestinationLabel(transaction)
  }

  /** The address or masked account of the party that `getTitle` names. */
  function getCounterpartyDetail(transaction: Transaction): string | undefined {
    const { counterpartyName, counterpartyDetail } = transaction
    return getTitle(transaction) === counterpartyName && counterpartyDetail
      ? counterpartyDetail
      : undefined
  }

  /** Why it failed, and what happened to the money. */
  function getFailureMessage({ failureReason, source }: Transaction): string {
    const outcome = t(source === 'bankCard' ? 'notCharged' : 'refunded')
    return failureReason
      ? `${t(`failureReasons.${failureReason}`)} ${outcome}`
      : outcome
  }

  return {
    getTitle,
    getCounterpartyDetail,
    getTypeLabel,
    getSourceLabel,
    getDestinationLabel,
    getFailureMessage,
  }
}
