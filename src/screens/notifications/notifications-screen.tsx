import Bell from 'lucide-react-native/icons/bell'
import CheckCheck from 'lucide-react-native/icons/check-check'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type {
  AppNotification,
  NotificationCategory,
} from '@src/api/notifications'
import { Button } from '@src/components/button'
import { Chip } from '@src/components/chip'
import { EmptyState } from '@src/components/empty-state'
import { NotificationRow } from '@src/components/notifications/notification-row'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'

const CATEGORY_FILTERS = [
  undefined,
  'wallet',
  'card',
  'bankCard',
  'system',
] as const

interface NotificationsScreenProps {
  query: PagedQueryState<AppNotification>
  /** Undefined shows every category. */
  category: NotificationCategory | undefined
  canMarkAllRead: boolean
  onCategoryChange: (category: NotificationCategory | undefined) => void
  onNotificationPress: (notification: AppNotification) => void
  onMarkAllRead: () => void
  onBack: () => void
}

export function NotificationsScreen({
  query,
  category,
  canMarkAllRead,
  onCategoryChange,
  onNotificationPress,
  onMarkAllRead,
  onBack,
}: NotificationsScreenProps) {
  const { t } = useTranslation('notifications')
  return (
    <Screen
      title={t('title')}
      onBack={onBack}
      isScrollable={false}
      footer={
        canMarkAllRead && (
          <Button
            variant="secondary"
            icon={CheckCheck}
            label={t('markAllRead')}
            onPress={onMarkAllRead}
          />
        )
      }
    >
      <View>
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <View className="flex-row gap-2 px-4">
            {CATEGORY_FILTERS.map(filter => (
              <Chip
                key={filter ?? 'all'}
                label={t(`categories.${filter ?? 'all'}`)}
                isSelected={filter === category}
                onPress={() => onCategoryChange(filter)}
              />
            ))}
          </View>
        </ScrollView>
      </View>
      <PagedList
        key={category ?? 'all'}
        query={query}
        getTimestamp={notification => notification.createdAt}
        renderItem={notification => (
          <NotificationRow
            notification={notification}
            onPress={() => onNotificationPress(notification)}
          />
        )}
        emptyState={
          <EmptyState
            icon={Bell}
            title={t('empty')}
            hint={t(`emptyHints.${category ?? 'all'}`)}
          />
        }
      />
    </Screen>
  )
}
