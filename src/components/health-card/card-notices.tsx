import Lock from 'lucide-react-native/icons/lock'
import Nfc from 'lucide-react-native/icons/nfc'
import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'

import { Notice } from '@src/components/notice'
import { useFormatters } from '@src/hooks/use-formatters'
import type { NfcState } from '@src/hooks/use-nfc-availability'

/** Renders nothing while NFC is on. */
export function NfcNotice({
  availability,
  openSettings,
  onTransfer,
}: NfcState & { onTransfer: () => void }) {
  const { t } = useTranslation(['healthCard', 'common'])
  if (availability === 'enabled') return null
  if (availability === 'unsupported') {
    return (
      <Notice
        icon={Smartphone}
        title={t('notice.noNfcTitle')}
        message={t('notice.noNfc')}
        action={{ label: t('notice.transfer'), onPress: onTransfer }}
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

export function CardUpdatedNotice({ balance }: { balance: number }) {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const message = t('movement.updatedBalance', { amount: formatMoney(balance) })
  return <Notice fill="success" icon={Nfc} message={message} />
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
