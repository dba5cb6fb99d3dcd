import Unlink from 'lucide-react-native/icons/unlink'
import type { ReactElement } from 'react'
import { useTranslation } from 'react-i18next'

import { FullScreenMessage } from '@src/components/system/full-screen-message'

export function NotFoundScreen({
  onGoHome,
}: {
  onGoHome: () => void
}): ReactElement {
  const { t } = useTranslation('system')
  return (
    <FullScreenMessage
      icon={Unlink}
      title={t('notFound.title')}
      hint={t('notFound.hint')}
      action={{ label: t('notFound.goHome'), onPress: onGoHome }}
    />
  )
}
