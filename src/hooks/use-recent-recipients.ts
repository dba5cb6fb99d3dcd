import { listRecentRecipients } from '@src/api/transfers'

import { useQuery } from './use-query'

export function useRecentRecipients() {
  return useQuery('/transfers/recent-recipients', listRecentRecipients)
}
