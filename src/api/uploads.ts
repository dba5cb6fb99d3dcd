import type { PickedPhoto } from '@src/adapters/photo-picker'

import { api } from './client'

// A photo takes far longer than the usual timeout on a weak connection.
const UPLOAD_TIMEOUT_MS = 180_000

export function uploadPhoto(
  photo: PickedPhoto,
  signal: AbortSignal,
  onUploadProgress: (fraction: number) => void,
) {
  const body = new FormData()
  body.append('file', photo.formPart)
  return api.post('/uploads', {
    body,
    signal,
    onUploadProgress,
    timeoutMs: UPLOAD_TIMEOUT_MS,
  })
}
