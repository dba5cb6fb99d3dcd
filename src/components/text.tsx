import { clsx } from 'clsx'
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from 'react-native'

import { type Tone, toneColors } from '@src/theme/tones'

const WEIGHT_CLASSES = {
  regular: 'font-regular',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
}

// Line heights leave room for stacked Vietnamese diacritics, which Android clips otherwise.
const VARIANTS = {
  hero: {
    className: 'text-[44px] leading-[56px] tracking-[-1px]',
    weight: 'bold',
  },
  amount: {
    className: 'text-[36px] leading-[46px] tracking-[-0.75px]',
    weight: 'bold',
  },
  display: {
    className: 'text-[30px] leading-[38px] tracking-[-0.5px]',
    weight: 'bold',
  },
  title: {
    className: 'text-[24px] leading-[32px] tracking-[-0.25px]',
    weight: 'bold',
  },
  heading: { className: 'text-[18px] leading-[26px]', weight: 'semibold' },
  body: { className: 'text-[16px] leading-[22px]', weight: 'regular' },
  small: { className: 'text-[14px] leading-[20px]', weight: 'regular' },
  caption: { className: 'text-[12px] leading-[17px]', weight: 'regular' },
} as const

export const MAX_FONT_SCALE = 1.6

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof VARIANTS
  weight?: keyof typeof WEIGHT_CLASSES
  tone?: Tone
  /** Gives every digit the same width, for columns of amounts and for countdowns. */
  isTabular?: boolean
}

/** All text goes through this component. `className` is for layout and alignment only. */
export function Text({
  variant = 'body',
  weight = VARIANTS[variant].weight,
  tone = 'default',
  isTabular = false,
  className,
  style,
  ...props
}: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      className={clsx(
        VARIANTS[variant].className,
        WEIGHT_CLASSES[weight],
        className,
      )}
      style={[
        { color: toneColors[tone] },
        isTabular && { fontVariant: ['tabular-nums'] },
        style,
      ]}
      {...props}
    />
  )
}
