import type { AppNotification } from '@src/api/notifications'

import { buildTransaction } from './core'
import { http } from './http'

export function buildNotification(
  overrides: Partial<AppNotification> = {},
): AppNotification {
  return {
    id: '3d7b9a40-6c2e-4f18-b5d3-0a1c2e4f6a11',
    category: 'wallet',
    title: 'Payment successful',
    body: '186,000 ₫ to Nhà thuốc Hồng Phúc.\nReference: 7K4M-92QD',
    transactionId: buildTransaction().id,
    transactionType: 'pay',
    pharmacyId: null,
    read: false,
    createdAt: '2027-01-10T02:12:00Z',
    ...overrides,
  }
}

/** Serves `notifications`, newest first, and marks them as read in place. */
export function createNotificationHandlers(
  notifications: AppNotification[] = [],
) {
  const filterByCategory = (category?: string | null) =>
    notifications.filter(item => !category || item.category === category)
  const markRead = (items: AppNotification[]) =>
    items.forEach(item => (item.read = true))

  return [
    http.get('/notifications', ({ query, response }) =>
      response(200).json({
        items: filterByCategory(query.get('category')),
        nextCursor: null,
      }),
    ),
    http.get('/notifications/unread-count', ({ response }) =>
      response(200).json({
        count: notifications.filter(item => !item.read).length,
      }),
    ),
    http.post('/notifications/{id}/read', ({ params, response }) => {
      markRead(notifications.filter(item => item.id === params.id))
      return response(204).empty()
    }),
    http.post('/notifications/read', async ({ request, response }) => {
      const { throughId, category } = await request.json()
      const items = filterByCategory(category)
      markRead(items.slice(items.findIndex(item => item.id === throughId)))
      return response(204).empty()
    }),
  ]
}
