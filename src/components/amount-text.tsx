import { useWindowDimensions } from 'react-native'

import { useFormatters } from '@src/hooks/use-formatters'
import { CURRENCY_SYMBOL } from '@src/lib/money'
import type { Tone } from '@src/theme/tones'

import { Text } from './text'

const NARROW_SCREEN_WIDTH = 360
const LONG_AMOUNT = 100_000_000
const SYMBOL_FONT_SIZE = 24

interface AmountTextProps {
  amount: number
  variant?: 'hero' | 'amount' | 'display'
  tone?: Tone
  /** Shown before the digits. */
  sign?: '+' | '−' | ''
  className?: string
}

/** A large amount with a smaller currency symbol, on one line. */
export function AmountText({
  amount,
  variant = 'amount',
  tone,
  sign = '',
  className,
}: AmountTextProps) {
  const { formatNumber } = useFormatters()
  const { width } = useWindowDimensions()
  const needsSmallerSize =
    variant === 'hero' && (amount >= LONG_AMOUNT || width < NARROW_SCREEN_WIDTH)
  // Both runs share a variant, because differing line heights clip the digits on Android.
  const textProps = {
    variant: needsSmallerSize ? 'amount' : variant,
    tone,
    maxFontSizeMultiplier: 1.15,
  } as const
  return (
    <Text
      {...textProps}
      numberOfLines={1}
      adjustsFontSizeToFit
      className={className}
    >
      {`${sign}${formatNumber(amount)} `}
      <Text {...textProps} style={{ fontSize: SYMBOL_FONT_SIZE }}>
        {CURRENCY_SYMBOL}
      </Text>
    </Text>
  )
}
