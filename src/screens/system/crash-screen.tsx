import CircleAlert from 'lucide-react-native/icons/circle-alert'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FullScreenMessage } from '@src/components/system/full-screen-message'

export function CrashScreen({
  onRetry,
}: {
  onRetry: () => void
}): ReactElement {
  const { t } = useTranslation(['system', 'common'])
  return (
    <FullScreenMessage
      icon={CircleAlert}
      fill="error"
      title={t('crash.title')}
      hint={t('crash.hint')}
      action={{ label: t('common:retry'), onPress: onRetry }}
    />
  )
}
