import {
  type CardEventKind,
  getLinkedCard,
  listCardEvents,
} from '@src/api/health-cards'

import { usePagedQuery } from './use-paged-query'
import { useQuery } from './use-query'

/** The card linked to the user's wallet. The data is null when there is none. */
export function useHealthCard() {
  return useQuery('/health-card', getLinkedCard)
}

/** The key names the card, so that a newly linked card never shows another's cached events. */
export function useCardEvents(kind: CardEventKind) {
  const cardId = useHealthCard().data?.id
  return usePagedQuery(['/health-card/events', cardId, kind], cursor =>
    listCardEvents(kind, cursor),
  )
}
