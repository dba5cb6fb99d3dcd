/** What a screen needs to know about data from the server. */
export interface QueryState<Data> {
  /** Undefined until the first response, unless the cache has it. */
  data: Data | undefined
  /** Why the last request failed, in the user's language. */
  errorMessage: string | undefined
  isOffline: boolean
  /** When `data` was fetched, in epoch milliseconds. */
  updatedAt: number | undefined
  refresh: () => Promise<unknown>
}

export interface PagedQueryState<Item> extends QueryState<Item[]> {
  hasNextPage: boolean
  isLoadingNextPage: boolean
  loadNextPage: () => void
}
