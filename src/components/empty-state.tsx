import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Fill } from '@src/theme/tones'

import { Button } from './button'
import { IconCircle } from './icon'
import { Text } from './text'

interface EmptyStateProps {
  icon: LucideIcon
  fill?: Fill
  title: string
  hint?: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({
  icon,
  fill,
  title,
  hint,
  action,
}: EmptyStateProps) {
  return (
    <View className="items-center px-4 py-8">
      <IconCircle icon={icon} size={64} fill={fill} />
      <Text role="heading" weight="semibold" className="mt-4 text-center">
        {title}
      </Text>
      {hint !== undefined && (
        <Text
          variant="small"
          tone="secondary"
          className="mt-1 max-w-[320px] text-center"
        >
          {hint}
        </Text>
      )}
      {action && (
        <Button variant="secondary" className="mt-5 min-w-40" {...action} />
      )}
    </View>
  )
}

interface ErrorStateProps {
  message?: string
  isOffline?: boolean
  onRetry: () => void
}

export function ErrorState({
  message,
  isOffline = false,
  onRetry,
}: ErrorStateProps) {
  const { t } = useTranslation()
  const action = { label: t('retry'), onPress: onRetry }
  return isOffline ? (
    <EmptyState
      icon={WifiOff}
      fill="pending"
      title={t('offline.title')}
      hint={t('offline.noData')}
      action={action}
    />
  ) : (
    <EmptyState
      icon={CircleAlert}
      fill="error"
      title={t('errorTitle')}
      hint={message}
      action={action}
    />
  )
}
