import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

import type { InAppBrowser } from './in-app-browser'

export const nativeInAppBrowser: InAppBrowser = {
  async open(url, returnUrl) {
    await openAuthSessionAsync(url, returnUrl, {
      // iOS: without it, the system first asks for permission to "sign in".
      preferEphemeralSession: true,
      // Android: without it, the page is discarded when the user leaves to read the bank's SMS.
      showInRecents: true,
    })
  },
  close() {
    // An Android app cannot close a Custom Tab; the page's return link does that.
    if (Platform.OS === 'ios') dismissAuthSession()
  },
}
