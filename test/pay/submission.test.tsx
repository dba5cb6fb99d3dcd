import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildTransaction } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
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
    scriptPayments(
      replyWithTransaction({
        balanceAfter: 1_064_000,
        counterpartyDetail: '42 Hàng Bông',
      }),
    )
    const { adapters } = await scanFromHome()
    await confirmPayment()

    await pressButton('Share receipt')

    expect(adapters.sharing.shareText.mock.calls[0][0].split('\n')).toEqual([
      'Medivi receipt',
      '',
      'Payment successful',
      '186,000\u00A0₫ to Nhà thuốc Hồng Phúc',
      '42 Hàng Bông',
      '',
      'Reference: 7K4M-92QD',
      'Time: 10 Jan 2027, 09:12',
      'Paid with: Wallet',
    ])
  })
})
