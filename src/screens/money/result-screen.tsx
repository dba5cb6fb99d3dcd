import Share from 'lucide-react-native/icons/share'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Transaction } from '@src/api/transactions'
import { AmountText } from '@src/components/amount-text'
import { Button } from '@src/components/button'
import { DetailRows } from '@src/components/detail-rows'
import { Footnote } from '@src/components/message'
import { OutcomeHeading } from '@src/components/money/outcome-heading'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { StatusNotice } from '@src/components/transactions/status-notice'
import { useFormatters } from '@src/hooks/use-formatters'
import { useReceiptTexts } from '@src/hooks/use-receipt-texts'

export interface ResultScreenProps {
  /** Describes the request until, or unless, it has a transaction. */
  summary: string
  /** Absent while `isChecking`, and when the server confirmed that nothing was posted. */
  transaction: Transaction | undefined
  isChecking: boolean
  /** Shown above the transaction's details. */
  children?: ReactNode
  onShare: (transaction: Transaction) => void
  /** Returns to the review. Offered only when no money moved. */
  onRetry?: () => void
  onDone: () => void
}

export function ResultScreen(props: ResultScreenProps) {
  const { summary, transaction, isChecking, children } = props
  return (
    <Screen header={<View />} footer={<ResultActions {...props} />}>
      <View className="max-h-16 grow" />
      {transaction ? (
        <TransactionResult transaction={transaction}>
          {children}
        </TransactionResult>
      ) : (
        <UnpostedResult summary={summary} isChecking={isChecking} />
      )}
    </Screen>
  )
}

function TransactionResult({
  transaction,
  children,
}: {
  transaction: Transaction
  children: ReactNode
}) {
  const { t } = useTranslation('pay')
  const { formatMoney } = useFormatters()
  const { title, counterparty, counterpartyDetail, rows } =
    useReceiptTexts()(transaction)
  const { status, amount, balanceAfter } = transaction
  const hasNewBalance =
    typeof balanceAfter === 'number' &&
    (status === 'success' || status === 'pending')
  return (
    <>
      <OutcomeHeading status={status} title={title}>
        <AmountText
          amount={amount}
          variant="hero"
          tone={status === 'failed' ? 'secondary' : 'default'}
        />
        <View className="mb-2">
          <Text tone="secondary" className="text-center">
            {counterparty}
          </Text>
          {transaction.type !== 'pay' && counterpartyDetail !== undefined && (
            <Text variant="small" tone="secondary" className="text-center">
              {counterpartyDetail}
            </Text>
          )}
        </View>
      </OutcomeHeading>
      <StatusNotice transaction={transaction} />
      {children}
      <DetailRows
        rows={[
          ...rows,
          {
            label: t('result.newBalance'),
            value: hasNewBalance ? formatMoney(balanceAfter) : undefined,
          },
        ]}
      />
      {status === 'pending' && transaction.source !== 'bankCard' && (
        <Footnote message={t('result.pendingHint')} />
      )}
    </>
  )
}

function UnpostedResult({
  summary,
  isChecking,
}: Pick<ResultScreenProps, 'summary' | 'isChecking'>) {
  const { t } = useTranslation('pay')
  return (
    <>
      <OutcomeHeading
        status={isChecking ? 'checking' : 'failed'}
        title={t(isChecking ? 'result.checkingTitle' : 'result.cancelledTitle')}
      >
        <Text tone="secondary" className="mb-2 mt-1 text-center">
          {summary}
        </Text>
      </OutcomeHeading>
      {isChecking ? (
        <Notice
          fill="pending"
          title={t('result.doNotPayAgain')}
          message={t('result.checkingMessage')}
        />
      ) : (
        <Notice
          title={t('result.nothingTaken')}
          message={t('result.cancelledMessage')}
        />
      )}
    </>
  )
}

function ResultActions({
  transaction,
  isChecking,
  onShare,
  onRetry,
  onDone,
}: ResultScreenProps) {
  const { t } = useTranslation(['pay', 'transactions', 'common'])
  if (isChecking) {
    return (
      <>
        <Footnote message={t('result.checkingHint')} />
        <Button
          variant="secondary"
          label={t('result.checkLater')}
          onPress={onDone}
        />
      </>
    )
  }
  if (onRetry && (!transaction || transaction.status === 'failed')) {
    return (
      <>
        <Button
          variant="secondary"
          label={t('common:close')}
          onPress={onDone}
        />
        <Button label={t('result.tryAgain')} onPress={onRetry} />
      </>
    )
  }
  // The main action is then the one that reopens the payment page.
  const isAwaitingCheckout =
    transaction?.status === 'pending' && transaction.source === 'bankCard'
  return (
    <>
      {transaction?.status === 'success' && (
        <Button
          variant="secondary"
          icon={Share}
          label={t('transactions:detail.shareReceipt')}
          onPress={() => onShare(transaction)}
        />
      )}
      <Button
        variant={isAwaitingCheckout ? 'secondary' : 'primary'}
        label={t('common:done')}
        onPress={onDone}
      />
    </>
  )
}
