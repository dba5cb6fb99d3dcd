import MessageSquare from 'lucide-react-native/icons/message-square'
import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Transaction } from '@src/api/transactions'
import { AmountText } from '@src/components/amount-text'
import { StatusBadge } from '@src/components/badge'
import { Button, LinkButton } from '@src/components/button'
import { DetailRows } from '@src/components/detail-rows'
import { Footnote } from '@src/components/message'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { getAmountStyle } from '@src/components/transactions/amount-style'
import { StatusNotice } from '@src/components/transactions/status-notice'
import { TransactionIcon } from '@src/components/transactions/transaction-icon'
import { useFormatters } from '@src/hooks/use-formatters'
import { useTransactionLabels } from '@src/hooks/use-transaction-labels'
import { findFollowUp, type FollowUp } from '@src/lib/follow-up'

interface TransactionDetailScreenProps {
  transaction: QueryState<Transaction>
  /** What the user can do to finish a pending transaction. */
  renderPendingActions: (transaction: Transaction) => ReactNode
  /** Why this phone cannot move money now. */
  blockedReason: string | undefined
  onFollowUp: (followUp: FollowUp, transaction: Transaction) => void
  onShareReceipt: (transaction: Transaction) => void
  onReportProblem: () => void
  onBack: () => void
}

export function TransactionDetailScreen(props: TransactionDetailScreenProps) {
  const { transaction, renderPendingActions, onReportProblem, onBack } = props
  const { t } = useTranslation('transactions')
  return (
    <Screen
      title={t('detail.title')}
      onBack={onBack}
      onRefresh={transaction.refresh}
      footer={
        transaction.data &&
        hasActions(transaction.data) && (
          <Actions {...props} transaction={transaction.data} />
        )
      }
    >
      <QueryContent query={transaction} skeleton={<DetailSkeleton />}>
        {data => (
          <>
            <Summary transaction={data} />
            <StatusNotice transaction={data} />
            {renderPendingActions(data)}
            <Details transaction={data} />
            <LinkButton
              icon={MessageSquare}
              label={t('detail.reportProblem')}
              className="-my-2 self-center"
              onPress={onReportProblem}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}

function Summary({ transaction }: { transaction: Transaction }) {
  const { getTitle, getCounterpartyDetail } = useTransactionLabels()
  const { sign, tone } = getAmountStyle(transaction)
  const detail = getCounterpartyDetail(transaction)
  return (
    <View className="items-center">
      <TransactionIcon transaction={transaction} size={56} />
      <Text variant="heading" className="mt-3 text-center">
        {getTitle(transaction)}
      </Text>
      {detail !== undefined && (
        <Text variant="small" tone="secondary" className="text-center">
          {detail}
        </Text>
      )}
      <AmountText
        amount={transaction.amount}
        sign={sign}
        tone={tone}
        className="mb-1 mt-2"
      />
      <StatusBadge status={transaction.status} />
    </View>
  )
}

function Details({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions')
  const { formatMoney, formatDateTime } = useFormatters()
  const { getTypeLabel, getSourceLabel, getDestinationLabel } =
    useTransactionLabels()
  const { reference, createdAt, direction, destType, note, fee, balanceAfter } =
    transaction
  const feeText = fee ? formatMoney(fee) : t('detail.free')
  const hasBalance =
    typeof balanceAfter === 'number' && !getAmountStyle(transaction).isVoid
  return (
    <DetailRows
      rows={[
        {
          label: t('detail.reference'),
          value: reference,
          copyValue: reference,
        },
        { label: t('detail.time'), value: formatDateTime(createdAt) },
        { label: t('detail.type'), value: getTypeLabel(transaction) },
        { label: t('detail.source'), value: getSourceLabel(transaction) },
        {
          label: t('detail.destination'),
          value:
            destType === 'pharmacy'
              ? undefined
              : getDestinationLabel(transaction),
        },
        { label: t('detail.note'), value: note },
        {
          label: t('detail.fee'),
          value: direction === 'out' ? feeText : undefined,
        },
        {
          label: t('detail.balanceAfter'),
          value: hasBalance ? formatMoney(balanceAfter) : undefined,
        },
      ]}
    />
  )
}

function hasActions(transaction: Transaction): boolean {
  return transaction.status === 'success' || Boolean(findFollowUp(transaction))
}

function Actions({
  transaction,
  blockedReason,
  onFollowUp,
  onShareReceipt,
}: Omit<TransactionDetailScreenProps, 'transaction'> & {
  transaction: Transaction
}) {
  const { t } = useTranslation('transactions')
  const followUp = findFollowUp(transaction)
  return (
    <>
      {transaction.status === 'success' && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('detail.shareReceipt')}
          onPress={() => onShareReceipt(transaction)}
        />
      )}
      {followUp && (
        <>
          <Footnote message={blockedReason} />
          <Button
            label={t(`detail.${followUp}`)}
            isDisabled={blockedReason !== undefined}
            onPress={() => onFollowUp(followUp, transaction)}
          />
        </>
      )}
    </>
  )
}
