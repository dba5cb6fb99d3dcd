import { useEffect } from 'react'

const mountCounts = new Map<string | null, number>()
const visitNumbers = new Map<string | null, number>()

/** Returns a number that is constant while any component uses `cacheKey`, and rises once none does. */
export function useVisitNumber(cacheKey: string | null): number {
  useEffect(() => {
    addToCount(mountCounts, cacheKey, 1)
    return () => {
      if (addToCount(mountCounts, cacheKey, -1) === 0)
        addToCount(visitNumbers, cacheKey, 1)
    }
  }, [cacheKey])

  return visitNumbers.get(cacheKey) ?? 0
}

function addToCount<Key>(
  counts: Map<Key, number>,
  key: Key,
  increment: number,
): number {
  const count = (counts.get(key) ?? 0) + increment
  counts.set(key, count)
  return count
}
