import type { HealthCard } from '@src/api/health-cards'
import { useHealthCardFlow } from '@src/state/health-card-flow'

import { useHealthCard } from './use-health-card'

/** The card that the flow acts on: the one just tapped, or else the linked one. */
export function useFlowCard():
  Pick<HealthCard, 'cardNo' | 'holderName'> | undefined {
  const { tappedCard } = useHealthCardFlow()
  const linkedCard = useHealthCard().data
  return tappedCard?.contents ?? linkedCard ?? undefined
}
