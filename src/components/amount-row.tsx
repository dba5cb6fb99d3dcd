import { clsx } from 'clsx'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import type { Tone } from '@src/theme/tones'

import { Text } from './text'

interface AmountRowProps {
  leading: ReactNode
  title: string
  subtitle: string
  /** The formatted amount, with its sign. */
  amountText: string
  tone?: Tone
  /** Strikes the amount through, because the money did not move or moved back. */
  isVoid?: boolean
  badge?: ReactNode
  onPress?: () => void
}

/** A row about money. The subtitle runs under the amount, so it rarely wraps. */
export function AmountRow({
  leading,
  title,
  subtitle,
  amountText,
  tone,
  isVoid = false,
  badge,
  onPress,
}: AmountRowProps) {
  const className = '-mx-4 min-h-[60px] flex-row items-center gap-3 px-4 py-2'
  const content = (
    <>
      {leading}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text weight="medium" numberOfLines={2} className="flex-1">
            {title}
          </Text>
          <Text
            weight="semibold"
            tone={tone}
            className={clsx(isVoid && 'line-through')}
          >
            {amountText}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <Text variant="small" tone="secondary" className="flex-1">
            {subtitle}
          </Text>
          {badge}
        </View>
      </View>
    </>
  )
  return onPress ? (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={clsx(className, 'active:bg-black/5')}
    >
      {content}
    </Pressable>
  ) : (
    <View accessible className={className}>
      {content}
    </View>
  )
}
