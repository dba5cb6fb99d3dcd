import { clsx } from 'clsx'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Store from 'lucide-react-native/icons/store'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { AppNotification } from '@src/api/notifications'
import { formatTime } from '@src/lib/dates'

import { IconCircle } from '../icon'
import { Text } from '../text'

const CATEGORY_ICONS = {
  wallet: Wallet,
  card: HeartPulse,
  bankCard: CreditCard,
  system: ShieldCheck,
}

interface NotificationRowProps {
  notification: AppNotification
  onPress: () => void
}

export function NotificationRow({
  notification,
  onPress,
}: NotificationRowProps) {
  const { t } = useTranslation('notifications')
  const { title, body, category, pharmacyId, read: isRead } = notification
  const time = formatTime(notification.createdAt)
  return (
    <Pressable
      role="button"
      aria-label={[...(isRead ? [] : [t('unread')]), title, time, body].join(
        ', ',
      )}
      onPress={() => onPress()}
      className={clsx(
        '-mx-4 mb-px flex-row gap-3 px-4 py-3 active:opacity-70',
        !isRead && 'bg-primary-50',
      )}
    >
      <IconCircle
        icon={pharmacyId ? Store : CATEGORY_ICONS[category]}
        fill={isRead ? 'neutral' : 'solid'}
      />
      <View className="flex-1 gap-0.5">
        <View className="flex-row items-start gap-2">
          <Text weight={isRead ? 'medium' : 'bold'} className="flex-1">
            {title}
          </Text>
          <View className="min-h-[22px] flex-row items-center gap-1.5">
            <Text variant="caption" tone="secondary" isTabular>
              {time}
            </Text>
            {!isRead && (
              <View className="h-2 w-2 rounded-full bg-primary-500" />
            )}
          </View>
        </View>
        <Text variant="small" tone={isRead ? 'secondary' : 'default'}>
          {body}
        </Text>
      </View>
    </Pressable>
  )
}
