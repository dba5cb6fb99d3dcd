import type { AppNotification } from '@src/api/notifications'

export type PushMessage = Pick<
  AppNotification,
  'id' | 'title' | 'body' | 'transactionId' | 'transactionType' | 'pharmacyId'
>

export type PushListener = (message: PushMessage) => void

/** Delivers the signed-in user's new notifications, each once. */
export interface PushChannel {
  /** Starts delivery. Returns the function that stops it. */
  register: (userId: string) => () => void
  /** Returns the function that removes `listener`. */
  onMessage: (listener: PushListener) => () => void
}
