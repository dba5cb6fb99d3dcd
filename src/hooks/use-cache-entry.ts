import { useAdapters } from '@src/adapters/context'
import {
  type CacheEntry,
  useQueryCacheStore,
  writeCacheEntry,
} from '@src/state/query-cache-store'
import { useSessionStore } from '@src/state/session-store'

/** Names a query. Null postpones it. */
export type QueryKey = string | readonly unknown[] | null

interface CacheBinding<Data> {
  /** Null without a session. */
  cacheKey: string | null
  entry: CacheEntry<Data> | undefined
  saveEntry: (data: Data) => void
}

/** Connects one query to its entry in the offline cache. */
export function useCacheEntry<Data>(
  key: QueryKey,
  isPersisted: boolean,
): CacheBinding<Data> {
  const session = useSessionStore(state => state.session)
  const { version } = useAdapters().appInfo
  // One user never reads another's entry, and an updated app never reads an older response shape.
  const cacheKey =
    session && key ? JSON.stringify([version, session.userId, key]) : null
  const entry = useQueryCacheStore(entries =>
    cacheKey ? (entries[cacheKey] as CacheEntry<Data>) : undefined,
  )

  function saveEntry(data: Data): void {
    // A response that arrives after sign-out must not refill the cleared cache.
    if (cacheKey && useSessionStore.getState().session === session) {
      writeCacheEntry(cacheKey, isPersisted ? data : undefined)
    }
  }

  return { cacheKey, entry, saveEntry }
}
