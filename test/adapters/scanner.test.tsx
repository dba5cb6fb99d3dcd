import {
  fireEvent,
  render,
  renderHook,
  screen,
} from '@testing-library/react-native'
import { CameraView, useCameraPermissions } from 'expo-camera'
import { AppState } from 'react-native'

import { nativeScanner } from '@src/adapters/scanner'

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  useCameraPermissions: jest.fn(),
}))

function mockPermission(status: string | null) {
  const getPermission = jest.fn()
  const permission = status && { status, granted: status === 'granted' }
  jest
    .mocked(useCameraPermissions)
    .mockReturnValue([permission, jest.fn(), getPermission] as ReturnType<
      typeof useCameraPermissions
    >)
  return getPermission
}

test.each([
  [null, 'pending'],
  ['undetermined', 'pending'],
  ['granted', 'granted'],
  ['denied', 'denied'],
])('reports the permission %s as %s', (libraryStatus, status) => {
  mockPermission(libraryStatus)

  expect(renderHook(nativeScanner.usePermission).result.current).toEqual({
    status,
  })
})

test('reads the permission again when the user returns from Settings', () => {
  const getPermission = mockPermission('denied')
  renderHook(nativeScanner.usePermission)

  jest.mocked(AppState.addEventListener).mock.lastCall?.[1]('active')

  expect(getPermission).toHaveBeenCalledTimes(1)
})

test.each([
  ['iOS', { data: 'payload' }],
  ['Android', { data: 'display value', raw: 'payload' }],
])('reports the whole payload of a scan on %s', (_platform, scan) => {
  const onScan = jest.fn()
  render(<nativeScanner.View isTorchOn={false} onScan={onScan} />)

  fireEvent(screen.UNSAFE_getByType(CameraView), 'barcodeScanned', scan)

  expect(onScan).toHaveBeenCalledWith('payload')
})
