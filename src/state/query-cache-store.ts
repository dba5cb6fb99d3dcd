import AsyncStorage from '@react-native-async-storage/async-storage'
import { create } from 'zustand'

const STORAGE_PREFIX = 'query-cache:'
export const MAX_STORED_QUERIES = 60

export interface CacheEntry<Data = unknown> {
  /** Absent for a query that is not persisted. */
  data?: Data
  updatedAt: number
}

/** The last response of each query and its time, mirrored in AsyncStorage for the next launch. */
export const useQueryCacheStore = create<Record<string, CacheEntry>>(() => ({}))

export function writeCacheEntry(key: string, data: unknown): void {
  const entry = { data, updatedAt: Date.now() }
  useQueryCacheStore.setState({ [key]: entry })
  if (data === undefined) return

  // A full disk costs only the offline copy.
  AsyncStorage.setItem(STORAGE_PREFIX + key, JSON.stringify(entry)).catch(
    console.warn,
  )
}

/** Loads the newest stored entries and deletes the rest. */
export async function loadQueryCache(): Promise<void> {
  const rows = await AsyncStorage.multiGet(await listStorageKeys())
  const entries = rows
    .map(([storageKey, json]) => ({
      storageKey,
      entry: JSON.parse(json ?? '{}') as CacheEntry,
    }))
    .sort((left, right) => right.entry.updatedAt - left.entry.updatedAt)
  const evicted = entries.splice(MAX_STORED_QUERIES)

  useQueryCacheStore.setState(
    Object.fromEntries(
      entries.map(({ storageKey, entry }) => [
        storageKey.slice(STORAGE_PREFIX.length),
        entry,
      ]),
    ),
  )
  await AsyncStorage.multiRemove(evicted.map(row => row.storageKey))
}

export async function clearQueryCache(): Promise<void> {
  useQueryCacheStore.setState({}, true)
  await AsyncStorage.multiRemove(await listStorageKeys())
}

async function listStorageKeys(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys()
  return keys.filter(key => key.startsWith(STORAGE_PREFIX))
}
