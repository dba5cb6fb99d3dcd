import type { LucideIcon } from 'lucide-react-native'
import type { ReactNode } from 'react'

import type { Schemas } from '@src/api/types'
import type { AmountLimits } from '@src/lib/amount-limits'

export interface PaymentOrder {
  pharmacyCode: string
  amount: number
  note?: string
  qrPayload?: string
}

export interface SubmissionRequest {
  idempotencyKey: string
  /** Call it just before the request: the result holds a time-based code. */
  getConfirmation: () => Schemas['Confirmation']
}

/** Where the money for a pharmacy payment comes from. */
export interface FundingSource {
  id: string
  icon: LucideIcon
  label: string
  /** Shown under `label` when `limits` has no balance. */
  description?: string
  limits: AmountLimits
  unavailableReason?: string
  /** Hides the PIN sheet while `pay` runs. */
  showsOwnProgress?: boolean
  /** Rendered over the review and the result, such as the card's tap sheet. */
  overlay?: ReactNode
  renderResultExtras?: (transaction: Schemas['Transaction']) => ReactNode
  /** Resolves to null when the user cancels before anything is sent. */
  pay: (
    order: PaymentOrder,
    request: SubmissionRequest,
  ) => Promise<Schemas['Transaction'] | null>
}
