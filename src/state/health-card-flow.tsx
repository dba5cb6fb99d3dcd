import {
  createContext,
  type ReactNode,
  use,
  useEffect,
  useMemo,
  useState,
} from 'react'
import { create } from 'zustand'

import type { CardLinkState } from '@src/api/health-cards'
import type { VerifiedBankAccount } from '@src/hooks/use-bank-account-form'
import type { CardContents } from '@src/lib/health-card/pages'

export interface TappedCard {
  contents: CardContents
  linkState: CardLinkState
}

export type CardMovement =
  | { operation: 'load' | 'toWallet' }
  | { operation: 'withdraw'; bankAccount: VerifiedBankAccount }

export type CardMovementDraft = CardMovement & { amount: number }

interface HealthCardFlow {
  /** Set when the flow began with a tap, whose card need not be the linked one. */
  tappedCard: TappedCard | undefined
  draft: CardMovementDraft | undefined
  setDraft: (draft: CardMovementDraft) => void
}

const useHandoverStore = create<{ tappedCard?: TappedCard }>(() => ({}))

/** Passes a card that the tab has read to the flow, without putting it in a URL or on disk. */
export function handOverTappedCard(tappedCard: TappedCard): void {
  useHandoverStore.setState({ tappedCard })
}

const HealthCardFlowContext = createContext<HealthCardFlow | null>(null)

export function HealthCardFlowProvider({ children }: { children: ReactNode }) {
  const [tappedCard] = useState(() => useHandoverStore.getState().tappedCard)
  const [draft, setDraft] = useState<CardMovementDraft>()
  const flow = useMemo(
    () => ({ tappedCard, draft, setDraft }),
    [tappedCard, draft],
  )
  useEffect(() => useHandoverStore.setState({ tappedCard: undefined }), [])
  return <HealthCardFlowContext value={flow}>{children}</HealthCardFlowContext>
}

export function useHealthCardFlow(): HealthCardFlow {
  const flow = use(HealthCardFlowContext)
  if (!flow)
    throw new Error(
      'useHealthCardFlow must be called inside HealthCardFlowProvider',
    )
  return flow
}
