import { useState } from 'react'

import type { CardMovementResult } from '@src/api/health-cards'
import { CardNotUpdatedNotice } from '@src/components/health-card/card-notices'
import { TapSheet } from '@src/components/health-card/tap-sheet'
import type { TapRequest } from '@src/lib/health-card/perform-tap'

import { useCardTap } from './use-card-tap'

/** Adapts a tap that moves money to `useMoneySubmission`. */
export function useCardTransaction() {
  const { runTap, sheetProps } = useCardTap()
  const [isCardStale, setIsCardStale] = useState(false)

  async function tapForTransaction(request: TapRequest<CardMovementResult>) {
    const completedTap = await runTap(request)
    setIsCardStale(completedTap?.contents === null)
    return completedTap?.response.transaction ?? null
  }

  return {
    tapForTransaction,
    tapSheet: <TapSheet {...sheetProps} />,
    resultNotice: isCardStale && <CardNotUpdatedNotice />,
  }
}
