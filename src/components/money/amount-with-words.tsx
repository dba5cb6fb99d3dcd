import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { AmountText } from '@src/components/amount-text'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'

/** Repeats `amount` in words, so that an extra zero is noticed. */
export function AmountWithWords({ amount }: { amount: number }) {
  const { t } = useTranslation('pay')
  const { formatAmountInWords } = useFormatters()
  return (
    <View className="items-center">
      <AmountText
        amount={amount}
        variant="hero"
        tone={amount === 0 ? 'disabled' : 'default'}
      />
      <Text
        aria-live="polite"
        variant="small"
        tone="secondary"
        className="text-center"
      >
        {amount === 0 ? t('amount.prompt') : formatAmountInWords(amount)}
      </Text>
    </View>
  )
}
