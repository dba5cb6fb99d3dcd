import { AppState } from 'react-native'
import * as Library from 'react-native-keychain'

import { nativeBiometry } from '@src/adapters/biometry'
import { nativeKeychain } from '@src/adapters/keychain'
import { changeAppState } from '@test/support/app-state'

jest.mock('react-native-keychain', () => ({
  ...jest.requireActual('react-native-keychain/src/enums'),
  getAllGenericPasswordServices: jest.fn(async () => ['session']),
  getGenericPassword: jest.fn(),
  getSupportedBiometryType: jest.fn(),
  resetGenericPassword: jest.fn(),
  setGenericPassword: jest.fn(),
}))

const { ACCESS_CONTROL, ACCESSIBLE, BIOMETRY_TYPE, ERROR_CODE, STORAGE_TYPE } =
  Library
const library = jest.mocked(Library)
const WRITE_RESULT = { service: 'key', storage: STORAGE_TYPE.AES_GCM }

describe('keychain', () => {
  test('returns a stored value', async () => {
    library.getGenericPassword.mockResolvedValue({
      ...WRITE_RESULT,
      username: 'key',
      password: 'value',
    })

    expect(await nativeKeychain.get('key')).toBe('value')
  })

  test('returns null for a missing item', async () => {
    library.getGenericPassword.mockResolvedValue(false)

    expect(await nativeKeychain.get('key')).toBeNull()
  })

  test("only the first read erases a previous installation's items", async () => {
    library.resetGenericPassword.mockClear()

    await nativeKeychain.get('session')
    await nativeKeychain.get('session')

    expect(library.resetGenericPassword.mock.calls).toEqual([
      [{ service: 'session' }],
    ])
  })

  test('binds an item to this device', async () => {
    library.setGenericPassword.mockResolvedValue(WRITE_RESULT)

    await nativeKeychain.set('key', 'value')

    expect(library.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
      service: 'key',
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
    })
  })

  test('throws when the library reports that it stored nothing', async () => {
    library.setGenericPassword.mockResolvedValue(false)

    await expect(nativeKeychain.set('key', 'value')).rejects.toThrow(
      'did not store',
    )
  })
})

describe('biometry', () => {
  test.each([
    [BIOMETRY_TYPE.FACE_ID, 'face'],
    [BIOMETRY_TYPE.FACE, 'face'],
    [BIOMETRY_TYPE.TOUCH_ID, 'fingerprint'],
    [BIOMETRY_TYPE.FINGERPRINT, 'fingerprint'],
    [null, null],
  ])('reports the sensor %s as %s', async (sensor, expected) => {
    library.getSupportedBiometryType.mockResolvedValue(sensor)

    expect(await nativeBiometry.getType()).toBe(expected)
  })

  test('stores a secret behind the enrolled biometry, without a passcode fallback', async () => {
    library.setGenericPassword.mockResolvedValue(WRITE_RESULT)

    expect(await nativeBiometry.setSecret('key', '482913', 'Confirm')).toBe(
      true,
    )
    expect(library.setGenericPassword.mock.lastCall?.[2]).toMatchObject({
      accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
      storage: STORAGE_TYPE.AES_GCM,
    })
  })

  test('reports a cancelled write as false', async () => {
    library.setGenericPassword.mockRejectedValue({
      code: ERROR_CODE.AUTH_CANCELED,
    })

    expect(await nativeBiometry.setSecret('key', '482913', 'Confirm')).toBe(
      false,
    )
  })

  test.each([
    ERROR_CODE.AUTH_CANCELED,
    ERROR_CODE.AUTH_ERROR,
    ERROR_CODE.BIOMETRIC_LOCKOUT,
    ERROR_CODE.BIOMETRIC_NOT_ENROLLED,
  ])(
    'reports a read that fails with %s as null, and keeps the item',
    async code => {
      library.resetGenericPassword.mockClear()
      library.getGenericPassword.mockRejectedValue({ code })

      expect(await nativeBiometry.getSecret('key', 'Confirm')).toBeNull()
      expect(library.resetGenericPassword).not.toHaveBeenCalled()
    },
  )

  test.each([ERROR_CODE.AUTH_INVALIDATED, ERROR_CODE.INTERNAL_ERROR])(
    'removes an item whose read fails with %s',
    async code => {
      library.resetGenericPassword.mockClear()
      library.getGenericPassword.mockRejectedValue({ code })

      expect(await nativeBiometry.getSecret('key', 'Confirm')).toBeNull()
      expect(library.resetGenericPassword).toHaveBeenCalledWith({
        service: 'key',
      })
    },
  )

  test('returns a secret only once the app is active again', async () => {
    library.getGenericPassword.mockResolvedValue({
      ...WRITE_RESULT,
      username: 'key',
      password: '482913',
    })
    const onSecret = jest.fn()
    jest.useFakeTimers()
    AppState.currentState = 'inactive'

    const reading = nativeBiometry.getSecret('key', 'Confirm').then(onSecret)
    await jest.runAllTimersAsync()
    expect(onSecret).not.toHaveBeenCalled()
    AppState.currentState = 'active'
    changeAppState('active')

    await reading
    expect(onSecret).toHaveBeenCalledWith('482913')
  })

  test('rethrows a storage fault', async () => {
    const fault = { code: ERROR_CODE.STORAGE_ACCESS_ERROR }
    library.getGenericPassword.mockRejectedValue(fault)

    await expect(nativeBiometry.getSecret('key', 'Confirm')).rejects.toBe(fault)
  })
})
