import type { PushListener, PushMessage } from '@src/adapters/push-channel'

export function createFakeLocalAlerts() {
  const listeners = new Set<PushListener>()
  return {
    enable: jest.fn(async (_channelName: string) => {}),
    show: jest.fn(async (_message: PushMessage) => {}),
    dismissAll: jest.fn(async () => {}),
    onPress(listener: PushListener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    /** Taps the alert of `message`. */
    pressAlert(message: PushMessage) {
      listeners.forEach(listener => listener(message))
    },
  }
}
