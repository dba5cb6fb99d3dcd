import type {
  PushChannel,
  PushListener,
  PushMessage,
} from '@src/adapters/push-channel'

export interface ScriptedPushChannel extends PushChannel {
  /** Delivers `message`, unless no user is registered. */
  emit: (message: PushMessage) => void
}

export function createScriptedPushChannel(): ScriptedPushChannel {
  const listeners = new Set<PushListener>()
  let isRegistered = false
  return {
    register() {
      isRegistered = true
      return () => {
        isRegistered = false
      }
    },
    onMessage(listener) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    emit(message) {
      if (isRegistered) listeners.forEach(listener => listener(message))
    },
  }
}
