import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { type Fill, fills } from '@src/theme/tones'

import { Text } from './text'

interface BadgeProps {
  label: string
  fill?: Fill
  className?: string
}

/** In a column, pass `className="self-start"` so that it does not stretch. */
export function Badge({ label, fill = 'neutral', className }: BadgeProps) {
  return (
    <View
      className={clsx(
        'rounded-full px-2 py-0.5',
        fills[fill].className,
        className,
      )}
    >
      <Text
        variant="caption"
        weight="semibold"
        tone={fills[fill].tone}
        numberOfLines={1}
      >
        {label}
      </Text>
    </View>
  )
}

const MAX_SHOWN_COUNT = 99

/** Renders nothing for a `count` of 0. */
export function CountBadge({ count }: { count: number }) {
  if (count === 0) return null
  return (
    <Badge
      fill="solid"
      label={count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : String(count)}
    />
  )
}

export const STATUS_FILLS = {
  pending: 'pending',
  success: 'success',
  failed: 'error',
  reversed: 'info',
} as const

/** The status of a transaction. */
export function StatusBadge({ status }: { status: keyof typeof STATUS_FILLS }) {
  const { t } = useTranslation()
  return <Badge fill={STATUS_FILLS[status]} label={t(`status.${status}`)} />
}
