import Pill from 'lucide-react-native/icons/pill'

import type { Payee } from '@src/components/money/payee'
import type { PayablePharmacy } from '@src/state/pay-flow'

export function toPayee(pharmacy: PayablePharmacy): Payee {
  return {
    name: pharmacy.name,
    detail: pharmacy.address,
    icon: Pill,
    isVerified: true,
  }
}
