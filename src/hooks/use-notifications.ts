import { useEffect } from 'react'
import { useSWRConfig } from 'swr'

import { getErrorMessage } from '@src/api/errors'
import {
  fetchNotifications,
  fetchUnreadCount,
  markNotificationsReadThrough,
  markTransactionNotificationsRead,
  type NotificationCategory,
} from '@src/api/notifications'
import type { Transaction } from '@src/api/transactions'
import { showToast } from '@src/components/toast'

import { useCacheEntry } from './use-cache-entry'
import { usePagedQuery } from './use-paged-query'
import { useQuery, useRefreshQueries } from './use-query'

const UNREAD_COUNT_KEY = '/notifications/unread-count'

/** The number of unread notifications. The server stops counting at 100. */
export function useUnreadCount(): number {
  return useQuery(UNREAD_COUNT_KEY, fetchUnreadCount).data?.count ?? 0
}

/** Marks a final result on screen as read, because a later alert of it would look like a second charge. */
export function useMarkResultRead(transaction: Transaction | undefined): void {
  const { mutate } = useSWRConfig()
  const { cacheKey } = useCacheEntry(UNREAD_COUNT_KEY, true)
  const finalId =
    transaction?.status === 'pending' ? undefined : transaction?.id

  useEffect(() => {
    if (!finalId) return
    // After a failure the notification stays unread, which needs no message.
    markTransactionNotificationsRead(finalId).then(
      () => mutate(cacheKey),
      () => undefined,
    )
  }, [finalId, cacheKey, mutate])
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
