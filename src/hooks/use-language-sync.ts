import { useEffect, useEffectEvent } from 'react'

import { updateUser } from '@src/api/account'
import { useIsOffline } from '@src/state/connectivity-store'
import { useLanguageStore } from '@src/state/language-store'

import { useRefreshQueries } from './use-query'
import { useUser } from './use-user'

/**
 * Keeps the user's stored language, which SMS and notifications follow, equal to the interface's.
 * A change made offline is sent on reconnection.
 */
export function useLanguageSync(): void {
  const language = useLanguageStore(state => state.language)
  const storedLanguage = useUser().data?.language
  const isOffline = useIsOffline()
  // Guides, news and notifications arrive already translated, so they are fetched again.
  const refreshQueries = useEffectEvent(useRefreshQueries())

  useEffect(() => {
    if (isOffline || !storedLanguage || storedLanguage === language) return
    // After a failure the languages still differ, so the next launch tries again.
    updateUser({ language }).then(() => refreshQueries(), console.warn)
  }, [language, storedLanguage, isOffline])
}
