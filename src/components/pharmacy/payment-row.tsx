import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Wallet from 'lucide-react-native/icons/wallet'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { AmountRow } from '@src/components/amount-row'
import { Badge, STATUS_FILLS } from '@src/components/badge'
import { IconCircle } from '@src/components/icon'
import { useFormatters } from '@src/hooks/use-formatters'

export const SOURCE_ICONS = {
  wallet: Wallet,
  card: HeartPulse,
  bankCard: CreditCard,
}

export function PaymentStatusBadge({
  status,
}: Pick<PharmacyPayment, 'status'>) {
  const { t } = useTranslation('pharmacy')
  return (
    <Badge fill={STATUS_FILLS[status]} label={t(`payments.status.${status}`)} />
  )
}

interface PaymentRowProps {
  payment: PharmacyPayment
  hasDate?: boolean
  onPress?: (payment: PharmacyPayment) => void
}

// Memoised, because each payment refetches several queries and each response renders the list.
export const PaymentRow = memo(function PaymentRow({
  payment,
  hasDate = false,
  onPress,
}: PaymentRowProps) {
  const { formatMoney, formatSignedMoney, formatTime, formatRelativeDateTime } =
    useFormatters()
  const time = (hasDate ? formatRelativeDateTime : formatTime)(
    payment.createdAt,
  )
  const isReversed = payment.status === 'reversed'
  return (
    <AmountRow
      leading={
        <IconCircle icon={SOURCE_ICONS[payment.source]} fill="neutral" />
      }
      title={payment.payerName}
      subtitle={`${time} · ${payment.reference}`}
      amountText={(isReversed ? formatMoney : formatSignedMoney)(
        payment.amount,
      )}
      tone={isReversed ? 'secondary' : 'success'}
      isVoid={isReversed}
      badge={<PaymentStatusBadge status={payment.status} />}
      onPress={onPress && (() => onPress(payment))}
    />
  )
})
