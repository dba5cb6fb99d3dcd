import AsyncStorage from '@react-native-async-storage/async-storage'

import {
  type AppNotification,
  fetchNotifications,
} from '@src/api/notifications'
import { subscribeToForeground } from '@src/lib/app-state'

import type { PushChannel, PushListener } from './push-channel'

/**
 * Stores the IDs of the newest page and returns the unread items that the
 * previous page lacked, oldest first. Items only ever leave that page, so none
 * is returned twice. The first poll returns nothing: its items are history.
 */
async function takeNewItems(
  userId: string,
  items: AppNotification[],
): Promise<AppNotification[]> {
  const storageKey = `polled-notification-ids:${userId}`
  const storedIds = await AsyncStorage.getItem(storageKey)
  await AsyncStorage.setItem(
    storageKey,
    JSON.stringify(items.map(item => item.id)),
  )
  if (storedIds === null) return []

  const previousIds = new Set<string>(JSON.parse(storedIds))
  return items.filter(item => !item.read && !previousIds.has(item.id)).reverse()
}

/** Polls when the app opens and whenever it returns to the foreground. */
export function createPollingPushChannel(): PushChannel {
  const listeners = new Set<PushListener>()

  function register(userId: string) {
    let isRegistered = true
    let lastPoll = Promise.resolve()

    async function deliverNewItems() {
      const { items } = await fetchNotifications()
      if (!isRegistered) return
      for (const item of await takeNewItems(userId, items)) {
        listeners.forEach(listener => listener(item))
      }
    }

    // Polls run in sequence, because two at once would both find an item new.
    // A failed poll stores nothing, so the next one delivers its items.
    function schedulePoll() {
      lastPoll = lastPoll.then(deliverNewItems).catch(() => undefined)
    }

    const unsubscribe = subscribeToForeground(schedulePoll)
    schedulePoll()
    return () => {
      isRegistered = false
      unsubscribe()
    }
  }

  return {
    register,
    onMessage(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
  }
}
