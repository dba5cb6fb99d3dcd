import { create } from 'zustand'

export interface Session {
  token: string
  userId: string
}

interface SessionState {
  session: Session | null
  /** True after the server rejected the session, until the next sign-in. */
  hasExpired: boolean
}

export const useSessionStore = create<SessionState>(() => ({
  session: null,
  hasExpired: false,
}))

/** Ends the session with this token. A late 401 for an earlier session leaves a newer one alone. */
export function expireSession(token: string): void {
  if (useSessionStore.getState().session?.token === token) {
    useSessionStore.setState({ session: null, hasExpired: true })
  }
}
