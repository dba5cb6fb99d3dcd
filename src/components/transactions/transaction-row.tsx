import { useTranslation } from 'react-i18next'

import type { Transaction } from '@src/api/transactions'
import { AmountRow } from '@src/components/amount-row'
import { StatusBadge } from '@src/components/badge'
import { useFormatters } from '@src/hooks/use-formatters'
import { useTransactionLabels } from '@src/hooks/use-transaction-labels'

import { getAmountStyle } from './amount-style'
import { TransactionIcon } from './transaction-icon'

interface TransactionRowProps {
  transaction: Transaction
  /** Shows the day too, for a list without day headers. */
  hasDate?: boolean
  onPress: (transaction: Transaction) => void
}

export function TransactionRow({
  transaction,
  hasDate = false,
  onPress,
}: TransactionRowProps) {
  const { t } = useTranslation('transactions')
  const { formatMoney, formatTime, formatRelativeDateTime } = useFormatters()
  const { getTitle, getTypeLabel } = useTransactionLabels()
  const { sign, tone, isVoid } = getAmountStyle(transaction)
  const { type, source, amount, status, createdAt } = transaction
  const isCardPayment =
    type === 'pay' && (source === 'card' || source === 'bankCard')
  const description = isCardPayment
    ? t(`paidBy.${source}`)
    : getTypeLabel(transaction)
  const time = hasDate
    ? formatRelativeDateTime(createdAt)
    : formatTime(createdAt)
  return (
    <AmountRow
      leading={<TransactionIcon transaction={transaction} />}
      title={getTitle(transaction)}
      subtitle={`${description} · ${time}`}
      amountText={sign + formatMoney(amount)}
      tone={tone}
      isVoid={isVoid}
      badge={status !== 'success' && <StatusBadge status={status} />}
      onPress={() => onPress(transaction)}
    />
  )
}
