import { useCallback, useEffect, useMemo } from 'react'
import useSWRInfinite from 'swr/infinite'

import { getErrorMessage } from '@src/api/errors'
import type { PagedQueryState } from '@src/components/query-state'
import { subscribeToForeground } from '@src/lib/app-state'
import {
  subscribeToReconnect,
  useIsOffline,
} from '@src/state/connectivity-store'

import { type QueryKey, useCacheEntry } from './use-cache-entry'
import type { QueryOptions } from './use-query'
import { useVisitNumber } from './use-visit-number'

interface KeysetPage {
  items: unknown[]
  nextCursor?: string | null
}

export interface PagedQuery<Page extends KeysetPage> extends PagedQueryState<
  Page['items'][number]
> {
  error: unknown
  firstPage: Page | undefined
}

// SWR's global `mutate` skips paged keys, so each mounted list registers its own refresh.
const refreshCallbacks = new Set<() => Promise<unknown>>()

export function refreshPagedQueries(): Promise<unknown> {
  return Promise.all([...refreshCallbacks].map(refresh => refresh()))
}

/**
 * Fetches a keyset-paged list. Only the first page is cached: a reopened list
 * starts there, and fetches each later page again when it is scrolled to.
 */
export function usePagedQuery<Page extends KeysetPage>(
  key: QueryKey,
  fetchPage: (cursor: string | undefined) => Promise<Page>,
  options: QueryOptions = {},
): PagedQuery<Page> {
  const { refreshIntervalMs, isPersisted = true, keepPreviousData } = options
  const { cacheKey, entry, saveEntry } = useCacheEntry<Page>(key, isPersisted)
  const visitNumber = useVisitNumber(cacheKey)
  const isOffline = useIsOffline()

  function getPageKey(_index: number, previousPage: Page | null) {
    if (!cacheKey || (previousPage && !previousPage.nextCursor)) return null
    const cursor = previousPage?.nextCursor ?? undefined
    return { cacheKey, visitNumber, cursor }
  }

  const { data, error, size, setSize, mutate } = useSWRInfinite(
    getPageKey,
    ({ cursor }) => fetchPage(cursor),
    {
      refreshInterval: refreshIntervalMs,
      keepPreviousData,
      // Polling needs it, but it makes every next page cost a second request.
      revalidateFirstPage: refreshIntervalMs !== undefined,
      // The effects below refetch every loaded page, which these would not.
      revalidateOnFocus: false,
      revalidateOnReconnect: false,
      onSuccess([firstPage]) {
        if (firstPage !== entry?.data) saveEntry(firstPage)
      },
    },
  )

  const refresh = useCallback(() => mutate(), [mutate])
  useEffect(() => {
    refreshCallbacks.add(refresh)
    return () => void refreshCallbacks.delete(refresh)
  }, [refresh])
  useEffect(() => subscribeToForeground(refresh), [refresh])
  useEffect(() => subscribeToReconnect(refresh), [refresh])

  const cachedPage = entry?.data
  const fetchedItems = useMemo(() => data?.flatMap(page => page.items), [data])
  const pageCount = data?.length ?? 0
  const hasNextPage = Boolean(data?.at(-1)?.nextCursor)
  const isLoadingNextPage = hasNextPage && size > pageCount && !error

  return {
    data: fetchedItems ?? cachedPage?.items,
    firstPage: data?.[0] ?? cachedPage,
    error,
    errorMessage: error ? getErrorMessage(error) : undefined,
    isOffline,
    updatedAt: entry?.updatedAt,
    refresh,
    hasNextPage,
    isLoadingNextPage,
    loadNextPage: () => {
      if (hasNextPage && !isLoadingNextPage && !isOffline) {
        void setSize(pageCount + 1)
      }
    },
  }
}
