import type { PhotoPicker, PhotoPickResult } from '@src/adapters/photo-picker'

import { useDeviceStore } from './device-store'

function chooseFile(): Promise<PhotoPickResult> {
  return new Promise(resolve => {
    const input = document.createElement('input')
    input.type = 'file'
    input.oncancel = () => resolve({ status: 'cancelled' })
    input.onchange = () => {
      const file = input.files?.[0]
      if (!file) return resolve({ status: 'cancelled' })
      const uri = URL.createObjectURL(file)
      resolve({
        status: 'picked',
        photo: { uri, formPart: file },
      })
    }
    input.click()
  })
}

/** Opens the browser's file dialog for both sources. */
export function createBrowserPhotoPicker(
  isCameraAllowed: () => boolean,
): PhotoPicker {
  return {
    async pickPhoto(source) {
      if (source === 'camera' && !isCameraAllowed()) return { status: 'denied' }
      return chooseFile()
    },
    async recoverPhoto() {
      const uri = useDeviceStore.getState().recoveredPhotoUri
      if (!uri) return null
      const response = await fetch(uri)
      return { uri, formPart: new File([await response.blob()], 'recovered') }
    },
  }
}
