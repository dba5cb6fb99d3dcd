import * as Library from 'expo-location'

import { nativeLocation, POSITION_TIMEOUT_MS } from '@src/adapters/location'

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}))

const library = jest.mocked(Library)

function buildFix(latitude: number, longitude: number) {
  return { coords: { latitude, longitude } } as Library.LocationObject
}

function answerPermission(granted: boolean) {
  library.requestForegroundPermissionsAsync.mockResolvedValue({
    granted,
  } as Library.LocationPermissionResponse)
}

beforeEach(() => {
  answerPermission(true)
  library.hasServicesEnabledAsync.mockResolvedValue(true)
  library.getLastKnownPositionAsync.mockResolvedValue(null)
  library.getCurrentPositionAsync.mockResolvedValue(buildFix(21.03, 105.85))
})

test('returns a new fix', async () => {
  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'found',
    lat: 21.03,
    lng: 105.85,
  })
})

test('prefers a recent fix to waiting for a new one', async () => {
  library.getLastKnownPositionAsync.mockResolvedValue(buildFix(10.78, 106.7))

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'found',
    lat: 10.78,
    lng: 106.7,
  })
})

test('reports a refused permission', async () => {
  answerPermission(false)

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'denied',
  })
})

test('reports disabled location services, although iOS then also denies the permission', async () => {
  library.hasServicesEnabledAsync.mockResolvedValue(false)
  answerPermission(false)

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'disabled',
  })
})

test('reports a failed fix as a timeout', async () => {
  library.getCurrentPositionAsync.mockRejectedValue(
    new Error('Current location is unavailable'),
  )

  expect(await nativeLocation.getCurrentPosition()).toEqual({
    status: 'timeout',
  })
})

test('stops waiting for a fix that never arrives', async () => {
  jest.useFakeTimers()
  library.getCurrentPositionAsync.mockReturnValue(new Promise(() => {}))

  const result = nativeLocation.getCurrentPosition()
  await jest.advanceTimersByTimeAsync(POSITION_TIMEOUT_MS)

  expect(await result).toEqual({ status: 'timeout' })
})
