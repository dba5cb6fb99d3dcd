import '@src/i18n'

import { act, render, screen } from '@testing-library/react-native'
import { renderRouter } from 'expo-router/testing-library'
import type { PropsWithChildren, ReactElement } from 'react'

import { buildUser } from '@dev/fake-api/core'
import { AdaptersContext } from '@src/adapters/context'
import { ToastHost } from '@src/components/toast'
import { SESSION_KEYCHAIN_KEY } from '@src/hooks/use-session'
import type { Language } from '@src/i18n/language'
import { useLanguageStore } from '@src/state/language-store'
import { useQueryCacheStore } from '@src/state/query-cache-store'
import { QueryProvider } from '@src/state/query-provider'
import { type Session, useSessionStore } from '@src/state/session-store'
import { useDeferredSubmissionStore } from '@src/state/unresolved-submission'
import { createFakeAdapters, type FakeAdapters } from '@test/fakes/adapters'

export const TEST_SESSION: Session = {
  token: 'test-session-token',
  userId: buildUser().id,
}

interface RenderOptions {
  adapters?: FakeAdapters
  language?: Language
}

/** Launches the whole app at `url`, with jest's fake timers on. */
export async function renderApp(
  url: string,
  {
    adapters = createFakeAdapters(),
    language = 'en',
    isSignedIn = true,
  }: RenderOptions & { isSignedIn?: boolean } = {},
) {
  useLanguageStore.setState({ language })
  if (isSignedIn) {
    await adapters.keychain.set(
      SESSION_KEYCHAIN_KEY,
      JSON.stringify(TEST_SESSION),
    )
  }

  const { getPathname, getSearchParams } = renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <AdaptersContext value={adapters}>{children}</AdaptersContext>
    ),
  })
  await act(() => jest.advanceTimersByTimeAsync(0))
  return { adapters, getPathname, getSearchParams }
}

/** Kills the app and launches it again. The keychain and AsyncStorage keep their contents. */
export async function restartApp(adapters: FakeAdapters, url = '/') {
  await screen.unmountAsync()
  useSessionStore.setState(useSessionStore.getInitialState())
  useQueryCacheStore.setState({}, true)
  useDeferredSubmissionStore.setState({}, true)
  return renderApp(url, { adapters, isSignedIn: false })
}

/** The providers of a signed-in user without the router, as a `wrapper` for `renderHook`. */
export function createWrapper(adapters: FakeAdapters = createFakeAdapters()) {
  useSessionStore.setState({ session: TEST_SESSION })
  return function Providers({ children }: PropsWithChildren) {
    return (
      <AdaptersContext value={adapters}>
        <QueryProvider>{children}</QueryProvider>
        <ToastHost />
      </AdaptersContext>
    )
  }
}

/** Renders one screen or component without the router. */
export function renderWithProviders(
  element: ReactElement,
  { adapters = createFakeAdapters(), language = 'en' }: RenderOptions = {},
) {
  useLanguageStore.setState({ language })
  return { adapters, ...render(element, { wrapper: createWrapper(adapters) }) }
}
