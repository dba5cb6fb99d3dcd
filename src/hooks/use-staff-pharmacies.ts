import { api } from '@src/api/client'

import { useQuery } from './use-query'

/** The pharmacies that list the user's phone as staff. */
export function useStaffPharmacies() {
  return useQuery(
    '/me/pharmacies',
    async () => (await api.get('/me/pharmacies')).items,
  )
}
