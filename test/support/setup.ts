import AsyncStorage from '@react-native-async-storage/async-storage'
// The main entry registers its cleanup on import, and the check below must run before it.
import { configure, screen } from '@testing-library/react-native/pure'

import { FAKE_API_URL } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { setApiUrl } from '@src/api/transport'
import { setOffline } from '@src/state/connectivity-store'
import { useLanguageStore } from '@src/state/language-store'
import { useQueryCacheStore } from '@src/state/query-cache-store'
import { useSessionStore } from '@src/state/session-store'
import { useDeferredSubmissionStore } from '@src/state/unresolved-submission'
import { FakeWebSocket } from '@test/fakes/web-socket'

import { findInaccessibleControls } from './accessibility'
import { findBareStrings } from './bare-strings'

configure({ asyncUtilTimeout: 5_000 })
setApiUrl(FAKE_API_URL)

beforeAll(() => fakeApi.listen({ onUnhandledRequest: 'error' }))
afterAll(() => fakeApi.close())

beforeEach(async () => {
  jest.useRealTimers()
  fakeApi.resetHandlers()
  FakeWebSocket.install()
  await AsyncStorage.clear()
  setOffline(false)
  useLanguageStore.setState({ language: 'en' })
  useQueryCacheStore.setState({}, true)
  useDeferredSubmissionStore.setState({}, true)
  useSessionStore.setState(useSessionStore.getInitialState())
})

// Every state that a test ends in is also checked for accessibility and for bare strings.
afterEach(() => {
  if (screen.isDetached) return
  expect(findInaccessibleControls(screen)).toEqual([])
  expect(findBareStrings(screen)).toEqual([])
})
