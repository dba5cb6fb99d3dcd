import * as Notifications from 'expo-notifications'

import { buildNotification } from '@dev/fake-api/notifications'
import { nativeLocalAlerts } from '@src/adapters/local-alerts'

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  AndroidNotificationVisibility: {},
  addNotificationResponseReceivedListener: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(Notifications)
const MESSAGE = buildNotification()

function setPermission(permission: {
  granted: boolean
  canAskAgain?: boolean
}) {
  library.getPermissionsAsync.mockResolvedValue(
    permission as Notifications.NotificationPermissionsStatus,
  )
}

beforeEach(() => jest.clearAllMocks())

test.each([
  [{ granted: false, canAskAgain: true }, 1],
  [{ granted: false, canAskAgain: false }, 0],
  [{ granted: true, canAskAgain: true }, 0],
])(
  'the permission %j is requested %d times',
  async (permission, requestCount) => {
    setPermission(permission)

    await nativeLocalAlerts.enable('Notifications')

    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(requestCount)
  },
)

test('shows nothing without the permission', async () => {
  setPermission({ granted: false })

  await nativeLocalAlerts.show(MESSAGE)

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('the tap that launched the app reports the message that was shown', async () => {
  setPermission({ granted: true })
  await nativeLocalAlerts.show(MESSAGE)
  const [[request]] = library.scheduleNotificationAsync.mock.calls
  library.getLastNotificationResponse.mockReturnValue({
    notification: { request },
  } as Notifications.NotificationResponse)
  const listener = jest.fn()

  nativeLocalAlerts.onPress(listener)

  expect(listener).toHaveBeenCalledWith(MESSAGE)
  expect(library.clearLastNotificationResponse).toHaveBeenCalled()
})
