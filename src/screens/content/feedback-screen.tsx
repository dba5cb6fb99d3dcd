import MessageSquare from 'lucide-react-native/icons/message-square'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Transaction } from '@src/api/transactions'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { ErrorMessage, Footnote } from '@src/components/message'
import { OutcomeHeading } from '@src/components/money/outcome-heading'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { TextField } from '@src/components/text-field'
import { TransactionIcon } from '@src/components/transactions/transaction-icon'
import { useFormatters } from '@src/hooks/use-formatters'
import { useTransactionLabels } from '@src/hooks/use-transaction-labels'
import { countCharacters } from '@src/lib/text'

const MAX_TEXT_LENGTH = 1_000

interface FeedbackScreenProps {
  text: string
  /** The transaction that the feedback is about. */
  transaction: Transaction | undefined
  isOffline: boolean
  isSending: boolean
  errorMessage: string | undefined
  onChangeText: (text: string) => void
  onSend: () => void
  onBack: () => void
}

function TransactionCard({ transaction }: { transaction: Transaction }) {
  const { formatMoney } = useFormatters()
  const { getTitle } = useTransactionLabels()
  return (
    <Card hasRows>
      <ListRow
        leading={<TransactionIcon transaction={transaction} />}
        title={getTitle(transaction)}
        subtitle={`${formatMoney(transaction.amount)} · ${transaction.reference}`}
      />
    </Card>
  )
}

export function FeedbackScreen({
  text,
  transaction,
  isOffline,
  isSending,
  errorMessage,
  onChangeText,
  onSend,
  onBack,
}: FeedbackScreenProps) {
  const { t } = useTranslation('content')
  const { formatNumber } = useFormatters()
  const [hasTriedToSend, setHasTriedToSend] = useState(false)

  function findTextError(): string | undefined {
    if (text.trim() === '') return t('feedback.required')
    if (countCharacters(text) <= MAX_TEXT_LENGTH) return undefined
    return t('feedback.tooLong', { limit: formatNumber(MAX_TEXT_LENGTH) })
  }

  function handleSend() {
    setHasTriedToSend(true)
    if (!findTextError()) onSend()
  }

  return (
    <Screen
      title={t(transaction ? 'feedback.transactionTitle' : 'feedback.title')}
      onBack={onBack}
      footer={
        <>
          <ErrorMessage isCentered message={errorMessage} />
          <Footnote message={isOffline ? t('feedback.offline') : undefined} />
          <Button
            label={t('feedback.send')}
            isLoading={isSending}
            isDisabled={isOffline}
            onPress={handleSend}
          />
        </>
      }
    >
      <View className="flex-row gap-3 rounded-panel bg-primary-50 p-4">
        <IconCircle icon={MessageSquare} fill="solid" />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="heading">
            {t(
              transaction ? 'feedback.transactionHeading' : 'feedback.heading',
            )}
          </Text>
          <Text variant="small" tone="secondary">
            {t('feedback.hint')}
          </Text>
        </View>
      </View>
      {transaction && <TransactionCard transaction={transaction} />}
      <TextField
        multiline
        label={t('feedback.label')}
        placeholder={t('feedback.placeholder')}
        hint={t('feedback.safety')}
        characterLimit={MAX_TEXT_LENGTH}
        errorMessage={
          hasTriedToSend || text.trim() ? findTextError() : undefined
        }
        editable={!isSending}
        value={text}
        onChangeText={onChangeText}
      />
    </Screen>
  )
}

export function FeedbackSentScreen({ onDone }: { onDone: () => void }) {
  const { t } = useTranslation(['content', 'common'])
  return (
    <Screen
      header={<View />}
      footer={<Button label={t('common:done')} onPress={onDone} />}
    >
      <View className="grow justify-center">
        <OutcomeHeading status="success" title={t('feedback.sentTitle')}>
          <Text tone="secondary" className="mt-1 text-center">
            {t('feedback.sentMessage')}
          </Text>
        </OutcomeHeading>
      </View>
    </Screen>
  )
}
