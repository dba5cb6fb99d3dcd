import type { ImageSource } from 'expo-image'
import { useEffect, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { PhotoSource, PickedPhoto } from '@src/adapters/photo-picker'
import { getErrorMessage, NoResponseError } from '@src/api/errors'
import { uploadPhoto } from '@src/api/uploads'
import { showToast } from '@src/components/toast'
import type { PhotoFieldState } from '@src/components/uploads/photo-field'
import {
  setRecoveredPhoto,
  useRecoveredPhotoStore,
} from '@src/state/recovered-photo'

interface UploadState {
  image?: ImageSource
  uploadId?: string
  progress?: number
  failureMessage?: string
  retryablePhoto?: PickedPhoto
}

/** Uploads a photo as soon as it is picked, so that its form submits only `uploadId`. */
export function usePhotoUpload(
  initialUpload: Pick<UploadState, 'image' | 'uploadId'> = {},
) {
  const { t } = useTranslation('uploads')
  const { photoPicker, openSettings } = useAdapters()
  const [upload, setUpload] = useState<UploadState>(initialUpload)
  const [isCameraDenied, setIsCameraDenied] = useState(false)
  const recoveredPhoto = useRecoveredPhotoStore(state => state.photo)
  const abortController = useRef<AbortController>(null)

  useEffect(() => () => abortController.current?.abort(), [])

  async function sendPhoto(photo: PickedPhoto) {
    abortController.current?.abort()
    abortController.current = new AbortController()
    const { signal } = abortController.current
    const updateUpload = (state: UploadState) => {
      if (!signal.aborted) setUpload({ image: { uri: photo.uri }, ...state })
    }

    updateUpload({ progress: 0 })
    try {
      const { id } = await uploadPhoto(photo, signal, progress =>
        updateUpload({ progress }),
      )
      updateUpload({ uploadId: id })
    } catch (error) {
      updateUpload({
        failureMessage: getErrorMessage(error),
        retryablePhoto: error instanceof NoResponseError ? photo : undefined,
      })
    }
  }

  async function pickPhoto(source: PhotoSource) {
    try {
      const result = await photoPicker.pickPhoto(source)
      setIsCameraDenied(result.status === 'denied')
      if (result.status === 'picked') await sendPhoto(result.photo)
    } catch {
      showToast(t('unreadable'), 'error')
    }
  }

  const { retryablePhoto } = upload
  const fieldProps: PhotoFieldState = {
    image: upload.image,
    progress: upload.progress,
    failureMessage: upload.failureMessage,
    isCameraDenied,
    onPick: pickPhoto,
    onPickRecovered:
      recoveredPhoto &&
      (() => {
        setRecoveredPhoto(undefined)
        void sendPhoto(recoveredPhoto)
      }),
    onRetry: retryablePhoto && (() => sendPhoto(retryablePhoto)),
    onRemove: () => {
      abortController.current?.abort()
      setUpload({})
    },
    onOpenSettings: openSettings,
  }

  return {
    uploadId: upload.uploadId,
    isUploading: upload.progress !== undefined,
    isDirty: upload.image?.uri !== initialUpload.image?.uri,
    fieldProps,
  }
}
