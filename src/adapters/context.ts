import { createContext, use } from 'react'

import type { Adapters } from './types'

export const AdaptersContext = createContext<Adapters | null>(null)

/** Returns the device functions that the entry passed to `<App>`. */
export function useAdapters(): Adapters {
  const adapters = use(AdaptersContext)
  if (!adapters) throw new Error('useAdapters() needs an AdaptersContext value')
  return adapters
}
