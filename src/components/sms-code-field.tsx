import { clsx } from 'clsx'
import { StyleSheet, TextInput, View } from 'react-native'

import { extractDigits } from '@src/lib/identifiers'

import { ErrorMessage } from './message'
import { Text } from './text'

export const SMS_CODE_LENGTH = 6

const styles = StyleSheet.create({
  // iOS sends no touches to a view that is fully transparent, and the paste menu needs them.
  input: {
    position: 'absolute',
    inset: 0,
    opacity: 0.02,
    color: 'transparent',
  },
})

/** Finds the code in typed text, or in a whole pasted SMS that has other numbers too. */
function parseSmsCode(text: string): string {
  const standaloneCode = new RegExp(`\\b\\d{${SMS_CODE_LENGTH}}\\b`).exec(
    text,
  )?.[0]
  return standaloneCode ?? extractDigits(text).slice(0, SMS_CODE_LENGTH)
}

interface SmsCodeFieldProps {
  label: string
  value: string
  errorMessage?: string
  onChange: (code: string) => void
}

/** One box per digit, over a single input that accepts the keyboard's SMS autofill. */
export function SmsCodeField({
  label,
  value,
  errorMessage,
  onChange,
}: SmsCodeFieldProps) {
  function getBorderClassName(index: number): string {
    if (errorMessage) return 'border border-error-600'
    return index === value.length
      ? 'border-2 border-primary-500'
      : 'border border-gray-200'
  }

  return (
    <View className="gap-3">
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: SMS_CODE_LENGTH }, (_, index) => (
            <View key={index} className="flex-1">
              <View
                className={clsx(
                  'h-14 items-center justify-center rounded-control',
                  getBorderClassName(index),
                )}
              >
                <Text variant="title" weight="semibold">
                  {value.charAt(index)}
                </Text>
              </View>
            </View>
          ))}
        </View>
        <TextInput
          aria-label={label}
          value={value}
          autoFocus
          caretHidden
          keyboardType="number-pad"
          autoComplete="sms-otp"
          textContentType="oneTimeCode"
          style={styles.input}
          onChangeText={text => {
            const code = parseSmsCode(text)
            if (code !== value) onChange(code)
          }}
        />
      </View>
      <ErrorMessage message={errorMessage} />
    </View>
  )
}
