import { useFocusEffect, useRouter } from 'expo-router'
import { useCallback, useRef } from 'react'

import type { Transaction } from '@src/api/transactions'

import { useRefreshQueries } from './use-query'

/** Opens a row's detail. A pending one may settle there, so going back refreshes its list. */
export function useOpenTransaction(): (
  row: Pick<Transaction, 'id' | 'status'>,
) => void {
  const router = useRouter()
  const refreshQueries = useRefreshQueries()
  const wasPending = useRef(false)

  useFocusEffect(
    useCallback(() => {
      if (wasPending.current) void refreshQueries()
      wasPending.current = false
    }, [refreshQueries]),
  )

  return ({ id, status }) => {
    wasPending.current = status === 'pending'
    router.navigate(`/transactions/${id}`)
  }
}
