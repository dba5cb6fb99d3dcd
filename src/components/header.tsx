import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import X from 'lucide-react-native/icons/x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Tone } from '@src/theme/tones'

import { IconButton } from './button'
import { Text } from './text'

export interface HeaderProps {
  title?: string
  /** Shows a back arrow, for a step of a flow. */
  onBack?: () => void
  /** Shows a close icon, for a modal screen. */
  onClose?: () => void
  headerAction?: ReactNode
}

export function Header({
  title,
  onBack,
  onClose,
  headerAction,
  tone,
}: HeaderProps & { tone?: Tone }) {
  const { t } = useTranslation()
  return (
    <View className="min-h-14 flex-row items-center px-1.5">
      <View className="min-w-11 flex-row">
        {onBack && (
          <IconButton
            icon={ArrowLeft}
            label={t('back')}
            tone={tone}
            onPress={onBack}
          />
        )}
        {onClose && (
          <IconButton
            icon={X}
            label={t('close')}
            tone={tone}
            onPress={onClose}
          />
        )}
      </View>
      <View className="flex-1 px-1">
        {title !== undefined && (
          <Text
            role="heading"
            variant="heading"
            tone={tone}
            numberOfLines={2}
            className="text-center"
          >
            {title}
          </Text>
        )}
      </View>
      <View className="min-w-11 flex-row justify-end">{headerAction}</View>
    </View>
  )
}

interface TabTitleProps {
  title: string
  trailing?: ReactNode
}

/** The large title at the top of a tab. */
export function TabTitle({ title, trailing }: TabTitleProps) {
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4">
      <Text role="heading" variant="title" className="shrink">
        {title}
      </Text>
      {trailing}
    </View>
  )
}
