import { useTranslation } from 'react-i18next'

import type { Transaction } from '@src/api/transactions'
import { useFormatters } from '@src/hooks/use-formatters'
import { useTransactionLabels } from '@src/hooks/use-transaction-labels'

const TITLE_KINDS = {
  pay: 'payment',
  transfer: 'transfer',
  topup: 'topUp',
  cardLoad: 'cardLoad',
  cardToWallet: 'cardToWallet',
  cardWithdraw: 'withdrawal',
  payout: 'transfer',
} as const

/** What the result screen and the shared receipt both say. It leaves out the balance, which is private. */
export function useReceiptTexts() {
  const { t } = useTranslation(['pay', 'transactions'])
  const { formatDateTime } = useFormatters()
  const { getTitle, getCounterpartyDetail, getSourceLabel } =
    useTransactionLabels()

  return (transaction: Transaction) => {
    const isOutgoing = transaction.direction === 'out'
    const isPaid =
      transaction.type === 'pay' && transaction.status === 'success'
    const sourceLabel =
      transaction.source === 'wallet'
        ? t('review.wallet')
        : getSourceLabel(transaction)
    return {
      title:
        transaction.failureReason === 'cancelled'
          ? t('result.abandoned')
          : t(`result.${transaction.status}.${TITLE_KINDS[transaction.type]}`),
      counterparty: t(isOutgoing ? 'result.to' : 'result.from', {
        name: getTitle(transaction),
      }),
      counterpartyDetail: getCounterpartyDetail(transaction),
      rows: [
        {
          label: t('transactions:detail.reference'),
          value: transaction.reference,
        },
        {
          label: t('transactions:detail.time'),
          value: formatDateTime(transaction.createdAt),
        },
        {
          label: t(isPaid ? 'result.paidWith' : 'review.source'),
          value: isOutgoing ? sourceLabel : undefined,
        },
        { label: t('transactions:detail.note'), value: transaction.note },
      ].filter(row => row.value),
    }
  }
}
