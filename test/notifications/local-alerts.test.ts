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
  PermissionStatus: { UNDETERMINED: 'undetermined' },
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  setNotificationHandler: jest.fn(),
}))

const library = jest.mocked(Notifications)
const MESSAGE = buildNotification()

function setPermission(status: 'granted' | 'denied' | 'undetermined') {
  library.getPermissionsAsync.mockResolvedValue({
    status,
    granted: status === 'granted',
  } as Notifications.NotificationPermissionsStatus)
}

beforeEach(() => jest.clearAllMocks())

test.each([
  ['undetermined', 1],
  ['denied', 0],
  ['granted', 0],
] as const)(
  'a permission that is %s is requested %d times',
  async (status, requestCount) => {
    setPermission(status)

    await nativeLocalAlerts.enable('Notifications')

    expect(library.requestPermissionsAsync).toHaveBeenCalledTimes(requestCount)
  },
)

test('shows nothing without the permission', async () => {
  setPermission('denied')

  await nativeLocalAlerts.show(MESSAGE)

  expect(library.scheduleNotificationAsync).not.toHaveBeenCalled()
})

test('the tap that launched the app reports the message that was shown', async () => {
  setPermission('granted')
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
