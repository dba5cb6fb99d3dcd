import AsyncStorage from '@react-native-async-storage/async-storage'
import { cleanup, configure } from '@testing-library/react-native'

import { FAKE_API_URL } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { setApiUrl } from '@src/api/transport'
import { setOffline } from '@src/state/connectivity-store'
import { useLanguageStore } from '@src/state/language-store'
import { useQueryCacheStore } from '@src/state/query-cache-store'
import { useSessionStore } from '@src/state/session-store'

configure({ asyncUtilTimeout: 5_000 })
setApiUrl(FAKE_API_URL)

beforeAll(() => fakeApi.listen({ onUnhandledRequest: 'error' }))
afterAll(() => fakeApi.close())

beforeEach(async () => {
  await AsyncStorage.clear()
  setOffline(false)
  useLanguageStore.setState({ language: 'en' })
  useQueryCacheStore.setState({}, true)
  useSessionStore.setState(useSessionStore.getInitialState())
})

afterEach(() => {
  cleanup()
  fakeApi.resetHandlers()
  jest.useRealTimers()
})
