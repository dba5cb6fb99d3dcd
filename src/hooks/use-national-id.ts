import { getNationalIdStatus } from '@src/api/national-id'

import { useQuery } from './use-query'

export function useNationalIdStatus() {
  return useQuery('/national-id', getNationalIdStatus)
}
