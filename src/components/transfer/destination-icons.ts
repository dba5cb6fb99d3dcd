import type { LucideIcon } from 'lucide-react-native'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import IdCard from 'lucide-react-native/icons/id-card'
import Landmark from 'lucide-react-native/icons/landmark'
import Wallet from 'lucide-react-native/icons/wallet'

import type { DestinationType } from '@src/api/transfers'

export const DESTINATION_ICONS: Record<DestinationType, LucideIcon> = {
  wallet: Wallet,
  card: HeartPulse,
  bankAccount: Landmark,
  bankCard: CreditCard,
  nationalId: IdCard,
}
