import { router } from 'expo-router'

import type { PushMessage } from '@src/adapters/push-channel'
import { markNotificationRead } from '@src/api/notifications'
import { getNotificationLink } from '@src/lib/notification-links'

import { useRefreshQueries } from './use-query'

/** Returns a function that opens what a notification is about and marks it as read. */
export function useOpenNotification(): (message: PushMessage) => void {
  const refreshQueries = useRefreshQueries()
  return message => {
    router.navigate(getNotificationLink(message) ?? '/notifications')
    // After a failure the notification stays visibly unread, which needs no message.
    markNotificationRead(message.id).then(refreshQueries, () => undefined)
  }
}
