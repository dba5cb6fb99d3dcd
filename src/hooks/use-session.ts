import { useEffect, useMemo, useState } from 'react'
import { useSWRConfig } from 'swr'

import { useAdapters } from '@src/adapters/context'
import type { Keychain } from '@src/adapters/keychain'
import { api } from '@src/api/client'
import { clearQueryCache, loadQueryCache } from '@src/state/query-cache-store'
import { type Session, useSessionStore } from '@src/state/session-store'

export const SESSION_KEYCHAIN_KEY = 'session'

interface SessionActions {
  signIn: (grant: {
    sessionToken: string
    user: { id: string }
  }) => Promise<void>
  signOut: () => void
}

export function useSession(): SessionActions {
  const { keychain } = useAdapters()

  return useMemo(
    () => ({
      async signIn({ sessionToken, user }) {
        const session: Session = { token: sessionToken, userId: user.id }
        await keychain.set(SESSION_KEYCHAIN_KEY, JSON.stringify(session))
        useSessionStore.setState({ session, hasExpired: false })
      },
      signOut() {
        // Signing out works offline; the next sign-in then revokes this session.
        api.post('/auth/sign-out').catch(() => undefined)
        useSessionStore.setState({ session: null })
      },
    }),
    [keychain],
  )
}

/**
 * Restores the stored session and its cache at launch, and erases both when the session ends.
 * Returns true once the restore has finished.
 */
export function useSessionPersistence(): boolean {
  const { keychain } = useAdapters()
  const { unload } = useSWRConfig()
  const [isRestored, setIsRestored] = useState(false)

  useEffect(() => {
    // An unreadable keychain or cache must not keep the splash screen up.
    restoreSession(keychain)
      .catch(console.warn)
      .finally(() => setIsRestored(true))
  }, [keychain])

  useEffect(
    () =>
      useSessionStore.subscribe(({ session }, previous) => {
        if (session || !previous.session) return
        unload({ revalidate: false })
        Promise.all([
          keychain.remove(SESSION_KEYCHAIN_KEY),
          clearQueryCache(),
        ]).catch(console.warn)
      }),
    [keychain, unload],
  )

  return isRestored
}

async function restoreSession(keychain: Keychain): Promise<void> {
  const json = await keychain.get(SESSION_KEYCHAIN_KEY)
  if (json === null) return

  useSessionStore.setState({ session: JSON.parse(json) as Session })
  await loadQueryCache()
}
