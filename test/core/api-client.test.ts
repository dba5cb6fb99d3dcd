import { HttpResponse } from 'msw'

import { buildTransaction, buildWallet } from '@dev/fake-api/core'
import {
  createGate,
  dropConnection,
  http,
  replyWithError,
} from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { api } from '@src/api/client'
import { ApiError, getErrorMessage, NoResponseError } from '@src/api/errors'
import { getServerTimeMs } from '@src/api/server-clock'
import { setOffline, useConnectivityStore } from '@src/state/connectivity-store'
import { useLanguageStore } from '@src/state/language-store'
import { useSessionStore } from '@src/state/session-store'

const SESSION = { token: 'first-token', userId: 'user-1' }
const PAYMENT = {
  pharmacyCode: '10000008',
  amount: 186_000,
  confirmation: { deviceId: 'device-1', pin: '482913', totpCode: '000000' },
}

function captureRequest(): Promise<Request> {
  return new Promise(resolve => {
    fakeApi.use(
      http.untyped.all('*', ({ request }) => {
        resolve(request)
        return HttpResponse.json(buildTransaction())
      }),
    )
  })
}

function isOffline() {
  return useConnectivityStore.getState().isOffline
}

describe('requests', () => {
  test('carry the session token, the language and the idempotency key', async () => {
    useSessionStore.setState({ session: SESSION })
    useLanguageStore.setState({ language: 'vi' })
    const request = captureRequest()

    await api.post('/payments', { body: PAYMENT, idempotencyKey: 'key-1' })

    expect(Object.fromEntries((await request).headers)).toMatchObject({
      authorization: 'Bearer first-token',
      'accept-language': 'vi',
      'idempotency-key': 'key-1',
    })
  })

  test('escape path values', async () => {
    const request = captureRequest()

    await api.get('/transactions/{id}', { path: { id: '../me?x' } })

    expect(new URL((await request).url).pathname).toBe(
      '/transactions/..%2Fme%3Fx',
    )
  })
})

describe('a 4xx response', () => {
  const refusal = {
    code: 'invalid_pin',
    message: 'Wrong PIN.',
    remainingAttempts: 4,
  } as const

  test('becomes an ApiError with its code, message and details', async () => {
    fakeApi.use(http.post('/payments', () => replyWithError(422, refusal)))

    const error = await api
      .post('/payments', { body: PAYMENT })
      .catch(cause => cause)

    expect(error).toBeInstanceOf(ApiError)
    expect(error).toMatchObject({
      status: 422,
      code: 'invalid_pin',
      message: 'Wrong PIN.',
      details: { remainingAttempts: 4 },
    })
  })

  test.each(['arraybuffer', 'text'] as const)(
    'is decoded when %s was requested',
    async responseType => {
      fakeApi.use(http.get('/wallet', () => replyWithError(422, refusal)))

      await expect(api.get('/wallet', { responseType })).rejects.toMatchObject({
        code: 'invalid_pin',
      })
    },
  )
})

describe('an unknown outcome', () => {
  test('is reported for a dropped connection, which also means offline', async () => {
    fakeApi.use(http.get('/wallet', dropConnection))

    await expect(api.get('/wallet')).rejects.toBeInstanceOf(NoResponseError)
    expect(isOffline()).toBe(true)
  })

  test("is reported for a proxy's error page, which also means offline", async () => {
    fakeApi.use(
      http.untyped.get('*', () =>
        HttpResponse.html('Bad Gateway', { status: 502 }),
      ),
    )

    await expect(api.get('/wallet')).rejects.toBeInstanceOf(NoResponseError)
    expect(isOffline()).toBe(true)
  })

  test("is reported for the server's own 500, without going offline", async () => {
    fakeApi.use(
      http.get('/wallet', () =>
        replyWithError(500, { code: 'internal_error', message: 'Try later.' }),
      ),
    )

    await expect(api.get('/wallet')).rejects.toBeInstanceOf(NoResponseError)
    expect(isOffline()).toBe(false)
  })
})

describe('a 401 response', () => {
  const rejectSession = () =>
    replyWithError(401, { code: 'invalid_session', message: 'Sign in.' })

  test('ends the session', async () => {
    useSessionStore.setState({ session: SESSION })
    fakeApi.use(http.get('/wallet', rejectSession))

    await expect(api.get('/wallet')).rejects.toBeInstanceOf(ApiError)

    expect(useSessionStore.getState()).toEqual({
      session: null,
      hasExpired: true,
    })
  })

  test('for an earlier session leaves the current one alone', async () => {
    const gate = createGate()
    const newSession = { token: 'second-token', userId: 'user-1' }
    useSessionStore.setState({ session: SESSION })
    fakeApi.use(http.get('/wallet', () => gate.opened.then(rejectSession)))

    const response = api.get('/wallet')
    useSessionStore.setState({ session: newSession })
    gate.open()

    await expect(response).rejects.toBeInstanceOf(ApiError)
    expect(useSessionStore.getState().session).toEqual(newSession)
  })
})

test('any answer from the server ends offline mode', async () => {
  setOffline(true)

  await api.get('/wallet')

  expect(isOffline()).toBe(false)
})

test("the server's time follows the Date header when the phone's clock is wrong", async () => {
  jest.useFakeTimers({
    now: Date.parse('2020-01-01T00:00:00Z'),
    doNotFake: ['nextTick', 'queueMicrotask'],
  })
  const headers = { Date: 'Sun, 10 Jan 2027 02:12:00 GMT' }
  fakeApi.use(
    http.get('/wallet', ({ response }) =>
      response(200).json(buildWallet(), { headers }),
    ),
  )

  await api.get('/wallet')

  expect(getServerTimeMs()).toBe(Date.parse('2027-01-10T02:12:00.500Z'))
})

test("an exception's own text is never shown to the user", () => {
  expect(getErrorMessage(new TypeError('undefined is not a function'))).toBe(
    'Something went wrong. Please try again.',
  )
})
