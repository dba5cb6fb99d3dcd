import {
  addNotificationResponseReceivedListener,
  AndroidImportance,
  AndroidNotificationVisibility,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  type NotificationResponse,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
} from 'expo-notifications'

import type { PushListener, PushMessage } from './push-channel'

/** Alerts in the phone's notification centre. */
export interface LocalAlerts {
  /** Asks for the permission if the system allows. `channelName` appears in Android's settings. */
  enable: (channelName: string) => Promise<void>
  show: (message: PushMessage) => Promise<void>
  /** Also reports the tap that launched the app. Returns the function that removes `listener`. */
  onPress: (listener: PushListener) => () => void
  dismissAll: () => Promise<void>
}

const CHANNEL_ID = 'notifications'

export const nativeLocalAlerts: LocalAlerts = {
  async enable(channelName) {
    // Without a handler, an alert raised in the foreground is not shown.
    setNotificationHandler({
      handleNotification: async () => ({
        shouldShowBanner: true,
        shouldShowList: true,
        shouldPlaySound: true,
        shouldSetBadge: false,
      }),
    })
    // Android 13 shows the permission prompt only once a channel exists.
    await setNotificationChannelAsync(CHANNEL_ID, {
      name: channelName,
      importance: AndroidImportance.HIGH,
      lockscreenVisibility: AndroidNotificationVisibility.PRIVATE,
    })
    // Android reports the status as denied before the first prompt, so `canAskAgain` decides.
    const { granted, canAskAgain } = await getPermissionsAsync()
    if (!granted && canAskAgain) await requestPermissionsAsync()
  },

  async show(message) {
    if (!(await getPermissionsAsync()).granted) return
    await scheduleNotificationAsync({
      identifier: message.id,
      // iOS stores `data` as a property list, which cannot hold null.
      content: {
        title: message.title,
        body: message.body,
        data: { json: JSON.stringify(message) },
      },
      trigger: { channelId: CHANNEL_ID },
    })
  },

  onPress(listener) {
    function handleResponse(response: NotificationResponse) {
      clearLastNotificationResponse()
      listener(
        JSON.parse(String(response.notification.request.content.data?.json)),
      )
    }

    const launchResponse = getLastNotificationResponse()
    if (launchResponse) handleResponse(launchResponse)
    const subscription = addNotificationResponseReceivedListener(handleResponse)
    return () => subscription.remove()
  },

  dismissAll: dismissAllNotificationsAsync,
}
