import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
  waitFor,
} from '@testing-library/react-native'
import { delay } from 'msw'

import { buildTransaction } from '@dev/fake-api/core'
import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { PROBE_INTERVAL_MS } from '@src/hooks/use-connectivity-monitor'
import { SESSION_KEYCHAIN_KEY } from '@src/hooks/use-session'
import { createFakeAdapters } from '@test/fakes/adapters'
import { renderApp, restartApp } from '@test/support/render'

const BALANCE = /1,250,000/
const OFFLINE_TITLE = "You're offline"

async function renderLoadedHome() {
  fakeApi.use(
    http.get('/transactions', ({ response }) =>
      response(200).json({ items: [buildTransaction()], nextCursor: null }),
    ),
  )
  const app = await renderApp('/')
  await screen.findByText(BALANCE)
  await screen.findByText('Nhà thuốc Hồng Phúc')
  return app
}

describe('at launch', () => {
  test('Home shows cached data before any request returns', async () => {
    const { adapters } = await renderLoadedHome()
    fakeApi.use(http.untyped.all('*', () => delay('infinite')))

    await restartApp(adapters)

    expect(screen.getByText(BALANCE)).toBeOnTheScreen()
    expect(screen.getByText('Nhà thuốc Hồng Phúc')).toBeOnTheScreen()
  })

  test('a signed-out user who opens a private route lands on Sign-in', async () => {
    const { getPathname } = await renderApp('/statement', { isSignedIn: false })

    expect(getPathname()).toBe('/sign-in')
  })

  test('an unreadable keychain leads to Sign-in', async () => {
    jest.spyOn(console, 'warn').mockImplementationOnce(() => {})
    const adapters = createFakeAdapters()
    adapters.keychain.get.mockRejectedValue(new Error('E_INTERNAL_ERROR'))

    const { getPathname } = await renderApp('/', { adapters })

    expect(getPathname()).toBe('/sign-in')
  })

  test('an unknown link offers the way home', async () => {
    await renderApp('/no-such-page')

    fireEvent.press(
      await screen.findByRole('button', { name: 'Go to my wallet' }),
    )

    expect(await screen.findByText(BALANCE)).toBeOnTheScreen()
  })
})

test('a 401 leads to Sign-in and erases the session and the cache', async () => {
  const { adapters } = await renderLoadedHome()
  fakeApi.use(
    http.get('/wallet', () =>
      replyWithError(401, { code: 'invalid_session', message: 'Sign in.' }),
    ),
  )

  const { getPathname } = await restartApp(adapters)

  await waitFor(() => expect(getPathname()).toBe('/sign-in'))
  expect(await adapters.keychain.get(SESSION_KEYCHAIN_KEY)).toBeNull()
  expect(await AsyncStorage.getAllKeys()).not.toContainEqual(
    expect.stringContaining('query-cache'),
  )
})

describe('offline mode', () => {
  test('starts as soon as the phone loses its network', async () => {
    const { adapters } = await renderLoadedHome()

    act(() => adapters.network.setConnected(false))

    expect(screen.getByText(OFFLINE_TITLE)).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Pay QR' })).toBeDisabled()
  })

  test('a network event while online sends no probe', async () => {
    const { adapters } = await renderLoadedHome()
    const handleProbe = jest.fn(dropConnection)
    fakeApi.use(http.get('/health', handleProbe))

    act(() => adapters.network.setConnected(true))
    await act(() => jest.advanceTimersByTimeAsync(1_000))

    expect(handleProbe).not.toHaveBeenCalled()
  })

  test('ends by itself when the server answers again', async () => {
    const { adapters } = await renderLoadedHome()
    fakeApi.use(http.untyped.all('*', dropConnection))
    await restartApp(adapters)
    await screen.findByText(OFFLINE_TITLE)

    fakeApi.resetHandlers()
    await act(() => jest.advanceTimersByTimeAsync(PROBE_INTERVAL_MS))

    await waitFor(() => expect(screen.queryByText(OFFLINE_TITLE)).toBeNull())
  })
})

test('a rooted phone gets a warning, and payments stay blocked after it', async () => {
  const adapters = createFakeAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)
  await renderApp('/', { adapters })

  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }))

  expect(screen.queryByText("This phone isn't safe for payments")).toBeNull()
  expect(screen.getByRole('button', { name: 'Pay QR' })).toBeDisabled()
})

test('a render error shows the crash screen, and Retry recovers', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const adapters = createFakeAdapters()
  adapters.scanner.usePermission.mockImplementation(() => {
    throw new Error('The camera module is missing')
  })
  await renderApp('/pay', { adapters })
  const retryButton = await screen.findByRole('button', { name: 'Retry' })

  adapters.scanner.usePermission.mockImplementation(() => ({
    status: 'granted',
  }))
  await fireEventAsync.press(retryButton)

  await waitFor(() =>
    expect(screen.queryByText('Something went wrong')).toBeNull(),
  )
  consoleError.mockRestore()
})

test('Retry on the crash screen discards the response that caused the crash', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {})
  const items = [buildTransaction({ createdAt: 'invalid' })]
  fakeApi.use(
    http.get('/transactions', ({ response }) =>
      response(200).json({ items, nextCursor: null }),
    ),
  )
  await renderApp('/')
  await screen.findByText('Something went wrong')
  fakeApi.resetHandlers()

  await fireEventAsync.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen()
  consoleError.mockRestore()
})
