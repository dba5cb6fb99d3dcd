import { useEffect } from 'react'

import { useAdapters } from '@src/adapters/context'
import { showToast } from '@src/components/toast'
import { i18n } from '@src/i18n'
import { setRecoveredPhoto } from '@src/state/recovered-photo'

/** Keeps a photo whose form Android destroyed, until a photo field takes it or the session ends. */
export function usePhotoRecovery(): void {
  const { photoPicker } = useAdapters()

  useEffect(() => {
    photoPicker.recoverPhoto().then(photo => {
      if (!photo) return
      setRecoveredPhoto(photo)
      showToast(i18n.t('uploads:recovered'), 'error')
    }, console.warn)
    return () => setRecoveredPhoto(undefined)
  }, [photoPicker])
}
