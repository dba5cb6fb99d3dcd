import { dismissAuthSession, openAuthSessionAsync } from 'expo-web-browser'
import { Platform } from 'react-native'

import { nativeInAppBrowser } from '@src/adapters/native-in-app-browser'

jest.mock('expo-web-browser', () => ({
  openAuthSessionAsync: jest.fn(),
  dismissAuthSession: jest.fn(),
}))

test("the page survives a switch to the bank's SMS and asks for no sign-in permission", async () => {
  await nativeInAppBrowser.open(
    'https://api.medivi.test/checkout',
    'medivi://bank-card/return',
  )

  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    'https://api.medivi.test/checkout',
    'medivi://bank-card/return',
    {
      preferEphemeralSession: true,
      showInRecents: true,
    },
  )
})

test('close() dismisses the browser only on iOS, since the call throws on Android', () => {
  nativeInAppBrowser.close()

  expect(dismissAuthSession).toHaveBeenCalledTimes(
    Platform.OS === 'ios' ? 1 : 0,
  )
})
