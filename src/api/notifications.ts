import { api } from './client'
import type { Schemas } from './types'

export type AppNotification = Schemas['Notification']
export type NotificationCategory = AppNotification['category']

export function fetchNotifications(
  query: { category?: NotificationCategory; cursor?: string } = {},
): Promise<Schemas['NotificationPage']> {
  return api.get('/notifications', { query })
}

export function fetchUnreadCount(): Promise<Schemas['UnreadCount']> {
  return api.get('/notifications/unread-count')
}

export async function markNotificationRead(id: string): Promise<void> {
  await api.post('/notifications/{id}/read', { path: { id } })
}

/** Marks `id` and everything older as read, so a notification that the user has not seen stays unread. */
export async function markNotificationsReadThrough(
  id: string,
  category?: NotificationCategory,
): Promise<void> {
  await api.post('/notifications/read', { body: { throughId: id, category } })
}

/** Marks the user's own recent notifications of a transaction as read; a pharmacy's stay unread. */
export async function markTransactionNotificationsRead(
  transactionId: string,
): Promise<void> {
  const { items } = await fetchNotifications()
  await Promise.all(
    items
      .filter(
        item =>
          item.transactionId === transactionId &&
          !item.pharmacyId &&
          !item.read,
      )
      .map(item => markNotificationRead(item.id)),
  )
}
