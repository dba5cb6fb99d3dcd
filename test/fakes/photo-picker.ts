import type { PhotoPicker, PickedPhoto } from '@src/adapters/photo-picker'

export const FAKE_PHOTO: PickedPhoto = {
  uri: 'file:///photo.jpg',
  formPart: new Blob(['photo'], { type: 'image/jpeg' }),
}

export function createFakePhotoPicker() {
  return jest.mocked<PhotoPicker>({
    pickPhoto: jest.fn(async () => ({
      status: 'picked' as const,
      photo: FAKE_PHOTO,
    })),
    recoverPhoto: jest.fn(async () => null),
  })
}
