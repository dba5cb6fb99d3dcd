import { router } from 'expo-router'
import { useState } from 'react'

import type { NotificationCategory } from '@src/api/notifications'
import { useNotifications } from '@src/hooks/use-notifications'
import { useOpenNotification } from '@src/hooks/use-open-notification'
import { NotificationsScreen } from '@src/screens/notifications/notifications-screen'

export default function NotificationsRoute() {
  const [category, setCategory] = useState<NotificationCategory>()
  const { query, canMarkAllRead, markAllRead } = useNotifications(category)
  const openNotification = useOpenNotification()
  return (
    <NotificationsScreen
      query={query}
      category={category}
      canMarkAllRead={canMarkAllRead}
      onCategoryChange={setCategory}
      onNotificationPress={openNotification}
      onMarkAllRead={markAllRead}
      onBack={router.back}
    />
  )
}
