import { fetchSavedCards } from '@src/api/bank-cards'

import { useQuery } from './use-query'

/** The card book, most recently used card first. */
export function useSavedCards() {
  return useQuery('/saved-cards', fetchSavedCards)
}
