import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { View } from 'react-native'

import { useAnnouncement } from '@src/hooks/use-announcement'

import { Icon } from './icon'
import { Text } from './text'

interface MessageProps {
  message: string | undefined
  isCentered?: boolean
}

/** An inline error, announced to screen readers. Renders nothing without a `message`. */
export function ErrorMessage({ message, isCentered = false }: MessageProps) {
  useAnnouncement(message)
  if (!message) return null
  return (
    <View
      accessible
      role="alert"
      className={clsx('flex-row gap-1.5', isCentered && 'justify-center')}
    >
      <View className="pt-0.5">
        <Icon icon={CircleAlert} size={16} tone="error" />
      </View>
      <Text variant="small" weight="medium" tone="error" className="shrink">
        {message}
      </Text>
    </View>
  )
}

/** A quiet line above a button, such as the reason it is disabled. */
export function Footnote({
  message,
  icon,
}: {
  message: string | undefined
  icon?: LucideIcon
}) {
  if (!message) return null
  return (
    <View className="flex-row items-center justify-center gap-1.5">
      {icon && <Icon icon={icon} size={16} tone="secondary" />}
      <Text
        variant="small"
        tone="secondary"
        className={clsx('shrink', !icon && 'text-center')}
      >
        {message}
      </Text>
    </View>
  )
}
