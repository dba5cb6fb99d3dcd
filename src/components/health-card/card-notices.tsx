import Lock from 'lucide-react-native/icons/lock'
import Nfc from 'lucide-react-native/icons/nfc'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'

import { Notice } from '@src/components/notice'
import type { NfcState } from '@src/hooks/use-nfc-availability'

/** Renders nothing while NFC is on. */
export function NfcNotice({ availability, openSettings }: NfcState) {
  const { t } = useTranslation(['healthCard', 'common'])
  if (availability === 'enabled') return null
  if (availability === 'unsupported') {
    return (
      <Notice
        icon={Smartphone}
        title={t('notice.noNfcTitle')}
        message={t('notice.noNfc')}
      />
    )
  }
  return (
    <Notice
      fill="pending"
      icon={Nfc}
      title={t('notice.nfcOffTitle')}
      message={t('notice.nfcOff')}
      action={{ label: t('common:openSettings'), onPress: openSettings }}
    />
  )
}

export function LockedCardNotice({ onContact }: { onContact: () => void }) {
  const { t } = useTranslation('healthCard')
  return (
    <Notice
      fill="error"
      icon={Lock}
      title={t('notice.lockedTitle')}
      message={t('notice.locked')}
      action={{ label: t('notice.contact'), onPress: onContact }}
    />
  )
}

export function CardNotUpdatedNotice() {
  const { t } = useTranslation('healthCard')
  return (
    <Notice
      icon={Nfc}
      title={t('notice.notUpdatedTitle')}
      message={t('notice.notUpdated')}
    />
  )
}
