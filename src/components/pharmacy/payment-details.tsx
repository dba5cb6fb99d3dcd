import { useTranslation } from 'react-i18next'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { DetailRows } from '@src/components/detail-rows'
import { useFormatters } from '@src/hooks/use-formatters'

export function PaymentDetails({ payment }: { payment: PharmacyPayment }) {
  const { t } = useTranslation('pharmacy')
  const { formatDateTime } = useFormatters()
  return (
    <DetailRows
      rows={[
        {
          label: t('payments.reference'),
          value: payment.reference,
          copyValue: payment.reference,
        },
        { label: t('payments.time'), value: formatDateTime(payment.createdAt) },
        {
          label: t('payments.payer'),
          value: [payment.payerName, payment.payerDetail]
            .filter(Boolean)
            .join(' · '),
        },
        {
          label: t('payments.method'),
          value: t(`payments.sources.${payment.source}`),
        },
        { label: t('payments.note'), value: payment.note },
      ]}
    />
  )
}
