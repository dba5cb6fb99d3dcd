import { createContext, type ReactNode, use, useEffect, useState } from 'react'

import type { Recipient } from '@src/api/transfers'
import type { DestinationInput } from '@src/lib/destinations'

import { type ScannedCode, useScannedTransferStore } from './scanned-transfer'

export interface TransferDraft {
  destination: DestinationInput
  recipient?: Recipient
  amount?: number
  note?: string
  /** The scanned code, which fixes `destination`. */
  qrPayload?: string
  isAmountFixed?: boolean
}

interface TransferDraftContextValue {
  draft: TransferDraft | undefined
  setDraft: (draft: TransferDraft) => void
}

const TransferDraftContext = createContext<TransferDraftContextValue | null>(
  null,
)

function createScannedDraft({
  payload,
  resolution,
}: ScannedCode): TransferDraft {
  const { cardNo, accountNo, bankBin, amount, note } = resolution
  return {
    destination: cardNo
      ? { type: 'bankCard', number: cardNo }
      : {
          type: 'bankAccount',
          number: accountNo ?? '',
          bankBin: bankBin ?? undefined,
        },
    amount: amount ?? undefined,
    note: note ?? undefined,
    qrPayload: payload,
    isAmountFixed: Boolean(amount),
  }
}

/** Mounted by the flow's layout, so that leaving the flow discards the draft. */
export function TransferDraftProvider({ children }: { children: ReactNode }) {
  const { scannedCode, setScannedCode } = useScannedTransferStore()
  const [draft, setDraft] = useState(
    () => scannedCode && createScannedDraft(scannedCode),
  )
  useEffect(() => setScannedCode(undefined), [setScannedCode])

  return (
    <TransferDraftContext value={{ draft, setDraft }}>
      {children}
    </TransferDraftContext>
  )
}

export function useTransferDraft(): TransferDraftContextValue {
  const context = use(TransferDraftContext)
  if (!context)
    throw new Error(
      'useTransferDraft requires a TransferDraftProvider ancestor',
    )
  return context
}
