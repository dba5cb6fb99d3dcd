import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { showToast } from '@src/components/toast'

/** Returns a function that opens the share sheet with an invitation and the download link. */
export function useShareApp(): () => Promise<void> {
  const { t } = useTranslation('content')
  const { appInfo, sharing } = useAdapters()
  return async () => {
    try {
      await sharing.shareText(t('share.message', { url: appInfo.downloadUrl }))
    } catch {
      showToast(t('share.failed'), 'error')
    }
  }
}
