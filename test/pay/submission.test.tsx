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
import { saveSubmission } from '@src/state/unresolved-submission'
import { scanCode } from '@test/fakes/adapters'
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
} from './pay-helpers'

const STORAGE_KEY = `unresolved-submission/${TEST_SESSION.userId}`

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

describe('a response arrives', () => {
  test('the request carries the order, the scanned payload and the confirmation', async () => {
    const requests = scriptPayments(replyWithTransaction())
    await scanFromHome({ resolution: { note: 'Don thuoc 1042' } })

    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(requests.map(request => request.body)).toEqual([
      {
        pharmacyCode: '10000008',
        amount: 186_000,
        note: 'Don thuoc 1042',
        qrPayload: QR_PAYLOAD,
        confirmation: {
          deviceId: expect.any(String),
          pin: '482913',
          totpCode: expect.stringMatching(/^\d{6}$/),
        },
      },
    ])
  })

  test('the idempotency key is stored before the request and removed after the result', async () => {
    let storedAtRequest: string | null = null
    const requests = scriptPayments(async () => {
      storedAtRequest = await AsyncStorage.getItem(STORAGE_KEY)
      return replyWithTransaction()()
    })
    await scanFromHome()

    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(storedAtRequest).toContain(requests[0].idempotencyKey)
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull()
  })

  test('nothing is sent when the key cannot be stored', async () => {
    const requests = scriptPayments(replyWithTransaction())
    await scanFromHome()
    await screen.findByRole('button', { name: PAY_BUTTON })
    const uninterrupted = jest
      .mocked(AsyncStorage.setItem)
      .getMockImplementation()!
    jest
      .mocked(AsyncStorage.setItem)
      .mockImplementation((key, value) =>
        key === STORAGE_KEY
          ? Promise.reject(new Error('Disk full'))
          : uninterrupted(key, value),
      )

    await confirmPayment()

    await screen.findByRole('alert')
    jest.mocked(AsyncStorage.setItem).mockImplementation(uninterrupted)
    expect(requests).toEqual([])
  })

  test("a refusal returns to the review with the server's message", async () => {
    scriptPayments(() =>
      replyWithError(422, {
        code: 'daily_limit_exceeded',
        message: 'Only 5,000 remains today.',
      }),
    )
    await scanFromHome()

    await confirmPayment()

    expect(
      await screen.findByText('Only 5,000 remains today.'),
    ).toBeOnTheScreen()
    expect(await AsyncStorage.getItem(STORAGE_KEY)).toBeNull()
  })

  test('a pending result becomes the final one by itself', async () => {
    scriptPayments(replyWithTransaction({ status: 'pending' }))
    let status: 'pending' | 'success' = 'pending'
    fakeApi.use(
      http.get('/transactions/{id}', ({ response }) =>
        response(200).json(buildTransaction({ status })),
      ),
    )
    await scanFromHome()
    await confirmPayment()
    await screen.findByText('Payment pending')

    status = 'success'
    await advanceTime(3_000)

    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test('going back from the result leaves the flow', async () => {
    scriptPayments(replyWithTransaction())
    const { getPathname } = await scanFromHome()
    await confirmPayment()
    await screen.findByText('Payment successful')

    await act(async () => router.back())

    await waitFor(() => expect(getPathname()).toBe('/'))
  })

  test('the shared receipt has the reference and leaves out the balance', async () => {
    scriptPayments(replyWithTransaction({ balanceAfter: 1_064_000 }))
    const { adapters } = await scanFromHome()
    await confirmPayment()

    await pressButton('Share receipt')

    expect(adapters.sharing.shareText.mock.calls[0][0].split('\n')).toEqual([
      'Medivi receipt',
      'Payment successful',
      '186,000\u00A0₫ to Nhà thuốc Hồng Phúc',
      'Reference: 7K4M-92QD',
      'Time: 10 Jan 2027, 09:12',
      'Paid with: Wallet',
    ])
  })
})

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
