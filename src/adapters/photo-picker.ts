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
  /** Returns, once, a photo that was picked after Android had destroyed the app in the background. */
  recoverPhoto(): Promise<PickedPhoto | null>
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

async function preparePhoto(
  asset: ImagePicker.ImagePickerAsset,
): Promise<PickedPhoto> {
  const uri = await compressPhoto(asset)
  // React Native's FormData streams a file from this descriptor, which the DOM types lack.
  const descriptor: unknown = { uri, name: 'photo.jpg', type: 'image/jpeg' }
  return { uri, formPart: descriptor as Blob }
}

async function toPickResult(
  result: ImagePicker.ImagePickerResult,
): Promise<PhotoPickResult> {
  if (result.canceled) return { status: 'cancelled' }
  return { status: 'picked', photo: await preparePhoto(result.assets[0]) }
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
  async recoverPhoto() {
    const result = await ImagePicker.getPendingResultAsync()
    return result && 'assets' in result && result.assets
      ? preparePhoto(result.assets[0])
      : null
  },
}
