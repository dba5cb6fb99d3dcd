import { createContext, type ReactNode, use, useMemo, useState } from 'react'

import type { Schemas } from '@src/api/types'

export type PayablePharmacy = Schemas['PayablePharmacy']

export interface PaymentDraft {
  /** Several when branches share the scanned bank account. */
  branches: PayablePharmacy[]
  pharmacy: PayablePharmacy
  amount: number
  isAmountFixed: boolean
  note: string
  qrPayload?: string
}

interface PayFlow {
  draft: PaymentDraft | undefined
  setDraft: (draft: PaymentDraft) => void
}

const PayFlowContext = createContext<PayFlow | null>(null)

/** Mounted by the flow's layout, so leaving the flow discards the draft. */
export function PayFlowProvider({ children }: { children: ReactNode }) {
  const [draft, setDraft] = useState<PaymentDraft>()
  const flow = useMemo(() => ({ draft, setDraft }), [draft])
  return <PayFlowContext value={flow}>{children}</PayFlowContext>
}

export function usePayFlow(): PayFlow {
  const flow = use(PayFlowContext)
  if (!flow) throw new Error('usePayFlow must be called inside PayFlowProvider')
  return flow
}

/** The route that follows the choice of a pharmacy. */
export function getRouteAfterPharmacy(draft: PaymentDraft): string {
  return draft.isAmountFixed ? '/pay/review' : '/pay/amount'
}
