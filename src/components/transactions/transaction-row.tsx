import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Transaction } from '@src/api/transactions'
import { StatusBadge } from '@src/components/badge'
import { Text } from '@src/components/text'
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
    <Pressable
      role="button"
      onPress={() => onPress(transaction)}
      className="-mx-4 min-h-[60px] flex-row items-center gap-3 px-4 py-2 active:bg-black/5"
    >
      <TransactionIcon transaction={transaction} />
      <View className="flex-1">
        <View className="flex-row gap-2">
          <Text weight="medium" numberOfLines={2} className="flex-1">
            {getTitle(transaction)}
          </Text>
          <Text
            weight="semibold"
            tone={tone}
            className={clsx(isVoid && 'line-through')}
          >
            {sign + formatMoney(amount)}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <Text variant="small" tone="secondary" className="flex-1">
            {`${description} · ${time}`}
          </Text>
          {status !== 'success' && <StatusBadge status={status} />}
        </View>
      </View>
    </Pressable>
  )
}
