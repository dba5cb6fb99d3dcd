import { listSavedCards } from '@src/api/bank-cards'

import { useQuery } from './use-query'

/** The card book, newest card first. */
export function useSavedCards() {
  return useQuery('/saved-cards', listSavedCards)
}
