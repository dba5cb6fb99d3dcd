import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import Info from 'lucide-react-native/icons/info'
import TriangleAlert from 'lucide-react-native/icons/triangle-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAnnouncement } from '@src/hooks/use-announcement'
import { useFormatters } from '@src/hooks/use-formatters'
import { getVietnamDate } from '@src/lib/dates'
import { fills } from '@src/theme/tones'

import { LinkButton } from './button'
import { Icon } from './icon'
import { Text } from './text'

const DEFAULT_ICONS = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  pending: TriangleAlert,
  error: CircleAlert,
}

interface NoticeProps {
  fill?: keyof typeof DEFAULT_ICONS
  icon?: LucideIcon
  title?: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function Notice({
  fill = 'info',
  icon = DEFAULT_ICONS[fill],
  title,
  message,
  action,
}: NoticeProps) {
  const { className, tone } = fills[fill]
  useAnnouncement(fill === 'error' ? message : undefined)
  const actionButton = action && (
    <LinkButton {...action} tone={tone} className="-my-3 self-start" />
  )
  return (
    <View className={clsx('flex-row gap-2.5 rounded-card p-3', className)}>
      <Icon icon={icon} tone={tone} />
      <View className="flex-1 gap-0.5">
        {title !== undefined && (
          <View className="flex-row gap-3">
            <Text variant="small" weight="semibold" className="flex-1">
              {title}
            </Text>
            {actionButton}
          </View>
        )}
        <Text variant="small">{message}</Text>
        {title === undefined && action && (
          <View className="pt-1.5">{actionButton}</View>
        )}
      </View>
    </View>
  )
}

interface OfflineBannerProps {
  /** When the data on screen was fetched, in epoch milliseconds. */
  updatedAt?: number
  onRetry: () => void
}

export function OfflineBanner({ updatedAt, onRetry }: OfflineBannerProps) {
  const { t } = useTranslation()
  const { formatTime, formatDateTime } = useFormatters()
  const sentences: string[] = [t('offline.hint')]
  if (updatedAt !== undefined) {
    const isToday = getVietnamDate(updatedAt) === getVietnamDate()
    const time = isToday ? formatTime(updatedAt) : formatDateTime(updatedAt)
    sentences.unshift(t('offline.lastUpdated', { time }))
  }
  return (
    <Notice
      fill="pending"
      icon={WifiOff}
      title={t('offline.title')}
      message={sentences.join(' ')}
      action={{ label: t('retry'), onPress: onRetry }}
    />
  )
}
