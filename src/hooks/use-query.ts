import { useCallback } from 'react'
import useSWR, { useSWRConfig } from 'swr'

import { getErrorMessage } from '@src/api/errors'
import type { QueryState } from '@src/components/query-state'
import { useIsOffline } from '@src/state/connectivity-store'

import { type QueryKey, useCacheEntry } from './use-cache-entry'
import { refreshPagedQueries } from './use-paged-query'

export interface QueryOptions {
  refreshIntervalMs?: number
  /** False keeps the response off the disk, and so out of offline mode. */
  isPersisted?: boolean
  /** Keeps the previous key's data on screen while a new key loads. */
  keepPreviousData?: boolean
}

export interface Query<Data> extends QueryState<Data> {
  error: unknown
  /** Replaces the data with what a mutation returned, without a request. */
  setData: (data: Data) => Promise<unknown>
}

/** Fetches `key`, and returns the cached response until the server answers. */
export function useQuery<Data>(
  key: QueryKey,
  fetchData: () => Promise<Data>,
  options: QueryOptions = {},
): Query<Data> {
  const { refreshIntervalMs, isPersisted = true, keepPreviousData } = options
  const { cacheKey, entry, saveEntry } = useCacheEntry<Data>(key, isPersisted)
  const { data, error, mutate } = useSWR(cacheKey, () => fetchData(), {
    refreshInterval: refreshIntervalMs,
    keepPreviousData,
    onSuccess: saveEntry,
  })

  return {
    data: data === undefined ? entry?.data : data,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isOffline: useIsOffline(),
    updatedAt: entry?.updatedAt,
    refresh: useCallback(() => mutate(), [mutate]),
    setData: newData => {
      saveEntry(newData)
      return mutate(newData, { revalidate: false })
    },
  }
}

/** Returns a function that refetches every query and list on screen. Call it after a mutation. */
export function useRefreshQueries(): () => Promise<unknown> {
  const { mutate } = useSWRConfig()
  return useCallback(
    () => Promise.all([mutate(() => true), refreshPagedQueries()]),
    [mutate],
  )
}
