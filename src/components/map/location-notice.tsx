import MapPinOff from 'lucide-react-native/icons/map-pin-off'
import { useTranslation } from 'react-i18next'

import type { LocationFailure } from '@src/hooks/use-locate'

import { Notice } from '../notice'

interface LocationNoticeProps {
  failure: LocationFailure
  /** The alternative to the phone's position. */
  message: string
  onOpenSettings: () => void
  onRetry: () => void
}

export function LocationNotice({
  failure,
  message,
  onOpenSettings,
  onRetry,
}: LocationNoticeProps) {
  const { t } = useTranslation(['map', 'common'])
  const action =
    failure === 'denied'
      ? { label: t('location.settings'), onPress: onOpenSettings }
      : { label: t('common:retry'), onPress: onRetry }
  return (
    <Notice
      icon={MapPinOff}
      title={t(`location.${failure}`)}
      message={message}
      action={action}
    />
  )
}
