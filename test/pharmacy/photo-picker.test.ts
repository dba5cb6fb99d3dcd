import { ImageManipulator } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

import { nativePhotoPicker } from '@src/adapters/photo-picker'

jest.mock('expo-image-picker')
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}))

function mockLibraryPhoto(width: number, height: number) {
  const resize = jest.fn()
  const saveAsync = async () => ({ uri: 'file:///converted.jpg' })
  ;(ImageManipulator.manipulate as jest.Mock).mockReturnValue({
    resize,
    renderAsync: async () => ({ saveAsync }),
  })
  jest.mocked(ImagePicker.launchImageLibraryAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///photo.heic', width, height }],
  })
  return resize
}

test('a large photo is scaled on its longer side and sent as JPEG', async () => {
  const resize = mockLibraryPhoto(3024, 4032)

  const result = await nativePhotoPicker.pickPhoto('library')

  expect(resize).toHaveBeenCalledWith({ height: 2560 })
  expect(result).toMatchObject({
    photo: { formPart: { uri: 'file:///converted.jpg', type: 'image/jpeg' } },
  })
})

test('a small photo is not enlarged', async () => {
  const resize = mockLibraryPhoto(800, 600)

  await nativePhotoPicker.pickPhoto('library')

  expect(resize).not.toHaveBeenCalled()
})

test('a refused camera permission is reported as denied', async () => {
  ;(ImagePicker.requestCameraPermissionsAsync as jest.Mock).mockResolvedValue({
    granted: false,
  })

  expect(await nativePhotoPicker.pickPhoto('camera')).toEqual({
    status: 'denied',
  })
})

test('a pending result is recovered as a JPEG', async () => {
  mockLibraryPhoto(800, 600)
  jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue({
    canceled: false,
    assets: [{ uri: 'file:///pending.jpg', width: 800, height: 600 }],
  })

  expect(await nativePhotoPicker.recoverPhoto()).toMatchObject({
    uri: 'file:///converted.jpg',
  })
})

test.each([null, { code: 'E_FAILED', message: 'Failed' }])(
  'the pending result %j recovers no photo',
  async result => {
    jest.mocked(ImagePicker.getPendingResultAsync).mockResolvedValue(result)

    expect(await nativePhotoPicker.recoverPhoto()).toBeNull()
  },
)
