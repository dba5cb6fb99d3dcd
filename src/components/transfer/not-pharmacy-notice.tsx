import { useTranslation } from 'react-i18next'

import { Notice } from '@src/components/notice'

/** Warns that a scanned code belongs to no registered pharmacy. */
export function NotPharmacyNotice() {
  const { t } = useTranslation('transfer')
  return (
    <Notice
      fill="pending"
      title={t('scanned.notPharmacyTitle')}
      message={t('scanned.notPharmacyMessage')}
    />
  )
}
