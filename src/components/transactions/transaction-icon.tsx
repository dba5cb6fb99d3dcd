import type { LucideIcon } from 'lucide-react-native'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import IdCard from 'lucide-react-native/icons/id-card'
import Landmark from 'lucide-react-native/icons/landmark'
import Pill from 'lucide-react-native/icons/pill'
import Plus from 'lucide-react-native/icons/plus'

import type { Transaction } from '@src/api/transactions'
import { IconCircle } from '@src/components/icon'

const DESTINATION_ICONS: Record<Transaction['destType'], LucideIcon> = {
  pharmacy: Pill,
  wallet: ArrowUpRight,
  card: HeartPulse,
  bankAccount: Landmark,
  bankCard: CreditCard,
  nationalId: IdCard,
}

export function TransactionIcon({
  transaction,
  size,
}: {
  transaction: Transaction
  size?: number
}) {
  const { type, direction, destType } = transaction
  const incomingIcon = type === 'topup' ? Plus : ArrowDownLeft
  return (
    <IconCircle
      icon={direction === 'in' ? incomingIcon : DESTINATION_ICONS[destType]}
      fill={type === 'pay' ? 'primary' : 'neutral'}
      size={size}
    />
  )
}
