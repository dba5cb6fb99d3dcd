import { clsx } from 'clsx'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { ErrorMessage } from '@src/components/message'
import { Text } from '@src/components/text'
import { colors } from '@src/theme/colors'

import { Keypad, type KeypadKey } from './keypad'

const PIN_LENGTH = 6

interface PinEntryProps {
  title: string
  subtitle?: string
  errorMessage?: string
  /** Replaces the dots with a spinner and disables the keypad. */
  isBusy?: boolean
  isDisabled?: boolean
  cornerKey?: KeypadKey
  /** Shown between the dots and the keypad, such as "Forgot PIN?". */
  children?: ReactNode
  onComplete: (pin: string) => void
}

/** Six hidden digits on a keypad of the app's own, which no third-party keyboard can read. */
export function PinEntry({
  title,
  subtitle,
  errorMessage,
  isBusy = false,
  isDisabled = false,
  cornerKey,
  children,
  onComplete,
}: PinEntryProps) {
  const { t } = useTranslation(['token', 'common'])
  const [digits, setDigits] = useState('')

  function appendDigit(digit: string) {
    const pin = digits + digit
    const isComplete = pin.length === PIN_LENGTH
    setDigits(isComplete ? '' : pin)
    if (isComplete) onComplete(pin)
  }

  return (
    <View className="grow justify-between">
      <View className="items-center">
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="small" tone="secondary" className="text-center">
            {subtitle}
          </Text>
        ) : null}
        <View className="mt-2 h-10 justify-center">
          {isBusy ? (
            <View className="flex-row items-center gap-2">
              <ActivityIndicator
                aria-label={t('keypad.checking')}
                color={colors.primary[500]}
              />
              <Text weight="medium" tone="primary">
                {t('common:pleaseWait')}
              </Text>
            </View>
          ) : (
            <PinDots filledCount={digits.length} />
          )}
        </View>
        <View className="min-h-5">
          <ErrorMessage message={errorMessage} isCentered />
        </View>
        {children}
      </View>
      <Keypad
        cornerKey={cornerKey}
        isDisabled={isBusy || isDisabled}
        onDigit={appendDigit}
        onDelete={() => setDigits(digits.slice(0, -1))}
      />
    </View>
  )
}

function PinDots({ filledCount }: { filledCount: number }) {
  const { t } = useTranslation('token')
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      aria-label={t('keypad.pinProgress', {
        entered: filledCount,
        total: PIN_LENGTH,
      })}
      className="flex-row gap-4"
    >
      {Array.from({ length: PIN_LENGTH }, (_, index) => (
        <View
          key={index}
          className={clsx(
            'h-3.5 w-3.5 rounded-full',
            index < filledCount ? 'bg-primary-500' : 'bg-gray-200',
          )}
        />
      ))}
    </View>
  )
}
