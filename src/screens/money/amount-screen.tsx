import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { Chip } from '@src/components/chip'
import { Keypad } from '@src/components/keypad/keypad'
import { ErrorMessage, Footnote } from '@src/components/message'
import { AmountWithWords } from '@src/components/money/amount-with-words'
import { NoteField } from '@src/components/money/note-field'
import { type Payee, PayeeCard } from '@src/components/money/payee'
import { Screen } from '@src/components/screen'
import { useAmountTexts } from '@src/hooks/use-amount-texts'
import { useFormatters } from '@src/hooks/use-formatters'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'
import {
  appendDigits,
  removeLastDigit,
  suggestAmounts,
} from '@src/lib/amount-input'
import { type AmountLimits, findAmountViolation } from '@src/lib/amount-limits'

interface AmountScreenProps {
  title?: string
  payee?: Payee
  limits: AmountLimits
  initialAmount?: number
  initialNote?: string
  /** Replaces the amounts that are suggested before any input. */
  suggestions?: number[]
  /** Suggests the whole balance too, when the limits allow it. */
  suggestsBalance?: boolean
  hasNote?: boolean
  submitLabel?: string
  blockedReason?: string
  onSubmit: (values: { amount: number; note: string }) => void
  onBack: () => void
}

export function AmountScreen({
  title,
  payee,
  limits,
  initialAmount = 0,
  initialNote = '',
  suggestions,
  suggestsBalance = false,
  hasNote = false,
  submitLabel,
  blockedReason,
  onSubmit,
  onBack,
}: AmountScreenProps) {
  const { t } = useTranslation('pay')
  const { formatNumber } = useFormatters()
  const { describeBalance, describeViolation } = useAmountTexts()
  const [amount, setAmount] = useState(initialAmount)
  const [note, setNote] = useState(initialNote)
  const isShortScreen = useIsShortScreen()
  const violation = findAmountViolation(amount, limits)
  // Every amount passes below the minimum while it is typed, so that is a hint, not an error.
  const isBelowMinimum = violation?.kind === 'minimum'
  const hasError = violation !== undefined && !isBelowMinimum
  const { balance = 0 } = limits
  const hasBalanceChip =
    suggestsBalance && !findAmountViolation(balance, limits)
  // A fourth chip would wrap on a narrow screen.
  const suggestedAmounts = suggestAmounts(amount, limits, suggestions).slice(
    0,
    hasBalanceChip ? 2 : undefined,
  )

  return (
    <Screen
      title={title ?? (isShortScreen && payee ? payee.name : t('amount.title'))}
      onBack={onBack}
      footer={
        <>
          <Keypad
            cornerKey={{
              label: '000',
              onPress: () => setAmount(appendDigits(amount, '000')),
            }}
            onDigit={digit => setAmount(appendDigits(amount, digit))}
            onDelete={() => setAmount(removeLastDigit(amount))}
          />
          <Footnote message={blockedReason} />
          <Button
            label={submitLabel ?? t('amount.review')}
            isDisabled={Boolean(violation ?? blockedReason)}
            onPress={() => onSubmit({ amount, note })}
          />
        </>
      }
    >
      {payee && !isShortScreen && <PayeeCard payee={payee} />}
      <View className="grow justify-center gap-2">
        <AmountWithWords amount={amount} />
        <View className="min-h-5">
          {hasError ? (
            <ErrorMessage message={describeViolation(violation)} isCentered />
          ) : (
            <Footnote
              message={
                isBelowMinimum && amount > 0
                  ? describeViolation(violation)
                  : describeBalance(limits.balance)
              }
            />
          )}
        </View>
        {!(hasError && isShortScreen) && (
          <View className="mt-1 min-h-11 flex-row flex-wrap justify-center gap-x-2">
            {suggestedAmounts.map(suggestion => (
              <Chip
                key={suggestion}
                label={formatNumber(suggestion)}
                onPress={() => setAmount(suggestion)}
              />
            ))}
            {hasBalanceChip && (
              <Chip
                label={t('amount.wholeBalance')}
                onPress={() => setAmount(balance)}
              />
            )}
          </View>
        )}
      </View>
      {hasNote && <NoteField note={note} onChange={setNote} />}
    </Screen>
  )
}
