import { useState } from 'react'

import type { CardMovementResult } from '@src/api/health-cards'
import {
  CardNotUpdatedNotice,
  CardUpdatedNotice,
} from '@src/components/health-card/card-notices'
import { TapSheet } from '@src/components/health-card/tap-sheet'
import type { CompletedTap, TapRequest } from '@src/lib/health-card/perform-tap'

import { useCardTap } from './use-card-tap'

/** Adapts a tap that moves money to `useMoneySubmission`. */
export function useCardTransaction() {
  const { runTap, sheetProps } = useCardTap()
  const [lastTap, setLastTap] =
    useState<CompletedTap<CardMovementResult> | null>(null)

  async function tapForTransaction(request: TapRequest<CardMovementResult>) {
    setLastTap(null)
    const completedTap = await runTap(request)
    setLastTap(completedTap)
    return completedTap?.response.transaction ?? null
  }

  return {
    tapForTransaction,
    tapSheet: <TapSheet {...sheetProps} />,
    resultNotice: lastTap && <SyncNotice {...lastTap} />,
  }
}

function SyncNotice({ response, contents }: CompletedTap<CardMovementResult>) {
  if (!contents) return <CardNotUpdatedNotice />
  // A pending withdrawal may still be refunded while its result is on screen.
  if (response.transaction.status === 'pending') return null
  return <CardUpdatedNotice balance={contents.balance} />
}
