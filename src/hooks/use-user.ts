import { getUser } from '@src/api/account'

import { useQuery } from './use-query'

export function useUser() {
  return useQuery('/me', getUser)
}
