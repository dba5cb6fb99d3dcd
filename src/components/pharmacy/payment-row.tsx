import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { useFormatters } from '@src/hooks/use-formatters'

import { MoneyRow } from './money-row'

export const SOURCE_ICONS = {
  wallet: Wallet,
  card: HeartPulse,
  bankCard: CreditCard,
}

/** `NG*** HƯỜNG ••7735`: the mask is shortened so that the payer fits beside an amount. */
export function formatPayer({
  payerName,
  payerDetail,
}: PharmacyPayment): string {
  return payerDetail ? `${payerName} ••${payerDetail.slice(-4)}` : payerName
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
    <MoneyRow
      isIncoming
      icon={SOURCE_ICONS[payment.source]}
      title={formatPayer(payment)}
      subtitle={`${time} · ${payment.reference}`}
      amount={payment.amount}
      status={payment.status}
      statusLabel={t(`payments.status.${payment.status}`)}
      onPress={onPress}
    />
  )
}
