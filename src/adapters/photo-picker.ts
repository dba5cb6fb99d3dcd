import { ImageManipulator, SaveFormat } from 'expo-image-manipulator'
import * as ImagePicker from 'expo-image-picker'

export type PhotoSource = 'camera' | 'library'

export interface PickedPhoto {
  uri: string
  /** The value that `FormData.append` sends as the file. */
  formPart: Blob
}

export type PhotoPickResult =
  | { status: 'picked'; photo: PickedPhoto }
  | { status: 'cancelled' }
  | { status: 'denied' }

export interface PhotoPicker {
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>
}

const MAX_SIDE_PIXELS = 2560
const JPEG_QUALITY = 0.8

/** Converts any format, HEIC included, to a JPEG small enough for a slow network. */
async function compressPhoto({
  uri,
  width,
  height,
}: ImagePicker.ImagePickerAsset): Promise<string> {
  const context = ImageManipulator.manipulate(uri)
  if (Math.max(width, height) > MAX_SIDE_PIXELS) {
    context.resize({ [width > height ? 'width' : 'height']: MAX_SIDE_PIXELS })
  }
  const image = await context.renderAsync()
  const file = await image.saveAsync({
    format: SaveFormat.JPEG,
    compress: JPEG_QUALITY,
  })
  return file.uri
}

async function toPickResult(
  result: ImagePicker.ImagePickerResult,
): Promise<PhotoPickResult> {
  if (result.canceled) return { status: 'cancelled' }

  const uri = await compressPhoto(result.assets[0])
  // React Native's FormData streams a file from this descriptor, which the DOM types lack.
  const descriptor: unknown = { uri, name: 'photo.jpg', type: 'image/jpeg' }
  return { status: 'picked', photo: { uri, formPart: descriptor as Blob } }
}

export const nativePhotoPicker: PhotoPicker = {
  async pickPhoto(source) {
    // The system's photo library picker needs no permission.
    if (source === 'library') {
      return toPickResult(await ImagePicker.launchImageLibraryAsync())
    }
    const permission = await ImagePicker.requestCameraPermissionsAsync()
    if (!permission.granted) return { status: 'denied' }
    return toPickResult(await ImagePicker.launchCameraAsync())
  },
}
