import { getErrorMessage } from '@src/api/errors'
import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsReadThrough,
  type NotificationCategory,
} from '@src/api/notifications'
import { showToast } from '@src/components/toast'

import { usePagedQuery } from './use-paged-query'
import { useQuery, useRefreshQueries } from './use-query'

/** The number of unread notifications. The server stops counting at 100. */
export function useUnreadCount(): number {
  return (
    useQuery('/notifications/unread-count', fetchUnreadCount).data?.count ?? 0
  )
}

export function useNotifications(category: NotificationCategory | undefined) {
  const refreshQueries = useRefreshQueries()
  const query = usePagedQuery(['/notifications', category], cursor =>
    fetchNotifications({ category, cursor }),
  )

  const unreadCount = useUnreadCount()
  // In the full list, the only unread items may be on a page that is not loaded.
  const hasUnread =
    query.data?.some(item => !item.read) || (!category && unreadCount > 0)

  async function markAllRead() {
    const newest = query.data?.[0]
    if (!newest) return
    try {
      await markNotificationsReadThrough(newest.id, category)
      await refreshQueries()
    } catch (error) {
      showToast(getErrorMessage(error), 'error')
    }
  }

  return { query, canMarkAllRead: hasUnread && !query.isOffline, markAllRead }
}
