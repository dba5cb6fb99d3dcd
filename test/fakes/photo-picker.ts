import type { PhotoPicker, PhotoPickResult } from '@src/adapters/photo-picker'

export function createFakePhotoPicker() {
  const result: PhotoPickResult = {
    status: 'picked',
    photo: {
      uri: 'file:///photo.jpg',
      formPart: new Blob(['photo'], { type: 'image/jpeg' }),
    },
  }
  return {
    pickPhoto: jest.fn<Promise<PhotoPickResult>, [string]>(async () => result),
  } satisfies PhotoPicker
}
