import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildTransaction } from '@dev/fake-api/core'
import {
  createGate,
  dropConnection,
  http,
  replyWithError,
} from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import type { Schemas } from '@src/api/types'
import { useSessionStore } from '@src/state/session-store'
import {
  removeSubmission,
  saveSubmission,
} from '@src/state/unresolved-submission'
import { scanCode } from '@test/fakes/adapters'
import { installBackButton } from '@test/support/back-button'
import { renderApp, restartApp, TEST_SESSION } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

import {
  advanceTime,
  confirmPayment,
  PAY_BUTTON,
  QR_PAYLOAD,
  replyWithTransaction,
  scanFromHome,
  scriptPayments,
  STORAGE_KEY,
} from './pay-helpers'

/** Answers key resolutions with `transaction` once `opened` settles, and returns the resolved keys. */
function scriptResolution(
  transaction: Schemas['Transaction'] | null,
  opened?: Promise<void>,
) {
  const keys: string[] = []
  fakeApi.use(
    http.post(
      '/idempotency-keys/{key}/resolve',
      async ({ params, response }) => {
        keys.push(params.key)
        await opened
        return response(200).json({ transaction })
      },
    ),
  )
  return keys
}

function failWithServerError() {
  return replyWithError(500, {
    code: 'internal_error',
    message: 'Something went wrong.',
  })
}

describe('the outcome is unknown', () => {
  test.each([
    ['a lost response', dropConnection],
    ['a 500', failWithServerError],
  ])(
    '%s shows the check, then the posted payment, without resending',
    async (_, reply) => {
      const requests = scriptPayments(reply)
      const gate = createGate()
      const resolvedKeys = scriptResolution(buildTransaction(), gate.opened)
      await scanFromHome()

      await confirmPayment()
      await screen.findByText('Checking your payment')
      gate.open()

      await screen.findByText('Payment successful')
      expect(requests).toHaveLength(1)
      expect(resolvedKeys[0]).toBe(requests[0].idempotencyKey)
    },
  )

  test('a cancelled key is reported as not paid, and the retry uses a new key', async () => {
    const requests = scriptPayments(dropConnection, replyWithTransaction())
    scriptResolution(null)
    await scanFromHome()
    await confirmPayment()
    await screen.findByText('No money was taken')

    await pressButton('Try again')
    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(requests[1].idempotencyKey).not.toBe(requests[0].idempotencyKey)
  })

  test('the check continues while the resolution fails', async () => {
    scriptPayments(dropConnection)
    fakeApi.use(http.post('/idempotency-keys/{key}/resolve', dropConnection))
    await scanFromHome()
    await confirmPayment()
    await advanceTime(20_000)
    await screen.findByText('Checking your payment')

    scriptResolution(buildTransaction())
    await advanceTime(10_000)

    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test('after "Check later" a new payment is blocked until the result is shown', async () => {
    scriptPayments(failWithServerError)
    const gate = createGate()
    scriptResolution(buildTransaction(), gate.opened)
    await scanFromHome()
    await confirmPayment()

    await pressButton('Check later')
    await pressButton('Pay QR')
    await scanCode(QR_PAYLOAD)

    await screen.findByText(/still checking your last payment/)
    expect(screen.getByRole('button', { name: PAY_BUTTON })).toBeDisabled()
    gate.open()
    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test.each([
    ['covers', () => router.navigate('/about')],
    ['removes', () => router.dismissTo('/')],
  ])(
    'a navigation that %s the review while waiting opens the result',
    async (_, navigate) => {
      const requests = scriptPayments(() => new Promise(() => {}))
      scriptResolution(buildTransaction())
      await scanFromHome()
      await confirmPayment()
      await waitFor(() => expect(requests).toHaveLength(1))

      await act(async () => navigate())

      expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
    },
  )

  test("an earlier request's outcome keeps the key of a later one", async () => {
    const later = { idempotencyKey: 'later', summary: 'summary' }
    await saveSubmission(TEST_SESSION.userId, later)

    await removeSubmission(TEST_SESSION.userId, 'earlier')

    expect(await AsyncStorage.getItem(STORAGE_KEY)).toContain('later')
  })

  test("Android's back button does nothing while the request is sent", async () => {
    const pressBackButton = installBackButton()
    const requests = scriptPayments(() => new Promise(() => {}))
    const { getPathname } = await scanFromHome()
    await confirmPayment()
    await waitFor(() => expect(requests).toHaveLength(1))

    pressBackButton()

    expect(getPathname()).toBe('/pay/review')
  })

  test('a restart while waiting shows the result of the stored key', async () => {
    const requests = scriptPayments(() => new Promise(() => {}))
    const resolvedKeys = scriptResolution(buildTransaction())
    const { adapters } = await scanFromHome()
    await confirmPayment()
    await waitFor(() => expect(requests).toHaveLength(1))

    await restartApp(adapters)

    await screen.findByText('Payment successful')
    expect(resolvedKeys[0]).toBe(requests[0].idempotencyKey)
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull()
  })

  test('a session that ends while waiting shows the result after the next sign-in', async () => {
    scriptPayments(dropConnection)
    fakeApi.use(
      http.post('/idempotency-keys/{key}/resolve', () =>
        replyWithError(401, {
          code: 'invalid_session',
          message: 'Sign in again.',
        }),
      ),
    )
    const { getPathname } = await scanFromHome()
    await confirmPayment()
    await waitFor(() => expect(getPathname()).toBe('/sign-in'))

    scriptResolution(buildTransaction())
    await act(async () =>
      useSessionStore.setState({
        session: { ...TEST_SESSION, token: 'new-token' },
      }),
    )

    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test("another user's stored key is left alone", async () => {
    const resolvedKeys = scriptResolution(null)
    await saveSubmission('another-user', {
      idempotencyKey: 'key',
      summary: 'summary',
    })

    await renderApp('/')
    await advanceTime(10_000)

    expect(resolvedKeys).toEqual([])
  })
})
