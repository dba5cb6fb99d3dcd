import { api } from '@src/api/client'

import { useQuery } from './use-query'

export function useBanks() {
  return useQuery('/banks', async () => (await api.get('/banks')).items)
}
