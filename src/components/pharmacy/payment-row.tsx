import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { useFormatters } from '@src/hooks/use-formatters'

import { AmountWithStatus } from './amount-with-status'

export const SOURCE_ICONS = {
  wallet: Wallet,
  card: HeartPulse,
  bankCard: CreditCard,
}

export function formatPayer({
  payerName,
  payerDetail,
}: PharmacyPayment): string {
  return [payerName, payerDetail].filter(Boolean).join(' · ')
}

interface PaymentRowProps {
  payment: PharmacyPayment
  hasDate?: boolean
  onPress?: () => void
}

export function PaymentRow({
  payment,
  hasDate = false,
  onPress,
}: PaymentRowProps) {
  const { t } = useTranslation('pharmacy')
  const { formatTime, formatRelativeDateTime } = useFormatters()
  const time = (hasDate ? formatRelativeDateTime : formatTime)(
    payment.createdAt,
  )
  return (
    <ListRow
      leading={
        <IconCircle icon={SOURCE_ICONS[payment.source]} fill="neutral" />
      }
      title={formatPayer(payment)}
      subtitle={`${time} · ${payment.reference}`}
      trailing={
        <AmountWithStatus
          isIncoming
          amount={payment.amount}
          status={payment.status}
          statusLabel={t(`payments.status.${payment.status}`)}
        />
      }
      hasChevron={false}
      onPress={onPress}
    />
  )
}
