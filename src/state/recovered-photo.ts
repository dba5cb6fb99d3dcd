import { create } from 'zustand'

import type { PickedPhoto } from '@src/adapters/photo-picker'

export const useRecoveredPhotoStore = create<{ photo?: PickedPhoto }>(
  () => ({}),
)

export function setRecoveredPhoto(photo: PickedPhoto | undefined): void {
  useRecoveredPhotoStore.setState({ photo })
}
