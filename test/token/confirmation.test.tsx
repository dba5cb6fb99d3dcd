import { act, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { replyWithError } from '@dev/fake-api/http'
import { TOKEN_SECRET } from '@dev/fake-api/token'
import type { ErrorBody } from '@src/api/errors'
import { getServerTimeMs, syncServerClock } from '@src/api/server-clock'
import { generateTotpCode, getTotpStep } from '@src/lib/totp'
import { createFakeAdapters, scanCode } from '@test/fakes/adapters'
import {
  advanceTime,
  confirmPayment,
  PAY_BUTTON,
  QR_PAYLOAD,
  replyWithTransaction,
  scanFromHome,
  scriptPayments,
} from '@test/pay/pay-helpers'
import { TEST_SESSION } from '@test/support/render'

import { pressButton, TEST_PIN, typeDigits } from './token-helpers'

function refuseWith(body: Omit<ErrorBody, 'message'>) {
  return () => replyWithError(422, { ...body, message: 'Refused.' })
}

/** Moves to the start of a time step, so that the test ends within it, and returns the step. */
async function advanceToNextStep(): Promise<number> {
  await advanceTime(30_000 - (getServerTimeMs() % 30_000))
  return getTotpStep(getServerTimeMs())
}

async function payAndScanAgain() {
  await confirmPayment()
  await pressButton('Done')
  await pressButton('Pay QR')
  await scanCode(QR_PAYLOAD)
}

describe('PIN', () => {
  test('a wrong PIN shows the remaining attempts and can be corrected', async () => {
    scriptPayments(
      refuseWith({ code: 'invalid_pin', remainingAttempts: 4 }),
      replyWithTransaction(),
    )
    await scanFromHome()
    await confirmPayment()
    await screen.findByText('Wrong PIN. 4 attempts left.')

    await typeDigits(TEST_PIN)

    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test('a lock replaces the keypad with a countdown until it ends', async () => {
    scriptPayments(() =>
      refuseWith({
        code: 'token_locked',
        lockedUntil: new Date(getServerTimeMs() + 10_000).toISOString(),
      })(),
    )
    await scanFromHome()

    await confirmPayment()

    await screen.findByText('Your token is locked')
    expect(screen.queryByRole('button', { name: '1' })).toBeNull()
    await advanceTime(10_000)
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled()
  })

  test('the delete key removes the last digit', async () => {
    const requests = scriptPayments(replyWithTransaction())
    await scanFromHome()
    await pressButton(PAY_BUTTON)

    await typeDigits('47')
    await pressButton('Delete the last digit')
    await typeDigits('82913')

    await waitFor(() =>
      expect(requests[0].body.confirmation.pin).toBe('482913'),
    )
  })

  test('the sheet closes when a link opens another screen', async () => {
    await scanFromHome()
    await pressButton(PAY_BUTTON)
    await screen.findByText('Enter your token PIN')

    await act(async () => router.navigate('/about'))
    await act(async () => router.back())

    await screen.findByRole('button', { name: PAY_BUTTON })
    expect(screen.queryByText('Enter your token PIN')).toBeNull()
  })

  test('a phone without a token is taken to the setup', async () => {
    const { getPathname } = await scanFromHome({
      adapters: createFakeAdapters(),
    })

    await pressButton(PAY_BUTTON)

    await waitFor(() => expect(getPathname()).toBe('/token/setup'))
  })

  test('a token that was moved to another phone is discarded', async () => {
    scriptPayments(refuseWith({ code: 'token_not_enrolled' }))
    const { adapters, getPathname } = await scanFromHome()

    await confirmPayment()

    await waitFor(() => expect(getPathname()).toBe('/token/setup'))
    expect(
      await adapters.keychain.get(`token-credential.${TEST_SESSION.userId}`),
    ).toBeNull()
  })
})

describe('time steps', () => {
  test('a payment does not rewrite the token secret', async () => {
    scriptPayments(replyWithTransaction())
    const { adapters } = await scanFromHome()
    adapters.keychain.set.mockClear()

    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(adapters.keychain.set.mock.calls.map(([key]) => key)).toEqual([
      `token-spent-step.${TEST_SESSION.userId}`,
    ])
  })

  test("a second payment in one step uses the next step's code", async () => {
    const requests = scriptPayments(replyWithTransaction())
    await scanFromHome()
    const step = await advanceToNextStep()

    await payAndScanAgain()
    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(requests.map(({ body }) => body.confirmation.totpCode)).toEqual([
      generateTotpCode(TOKEN_SECRET, step),
      generateTotpCode(TOKEN_SECRET, step + 1),
    ])
  })

  test('a third payment in one step waits for the next step', async () => {
    scriptPayments(replyWithTransaction())
    await scanFromHome()
    await advanceToNextStep()
    await payAndScanAgain()
    await payAndScanAgain()

    await pressButton(PAY_BUTTON)

    await screen.findByText(/Your next security code is ready in/)
    expect(screen.getByRole('button', { name: '1' })).toBeDisabled()
    await advanceTime(30_000)
    expect(screen.getByRole('button', { name: '1' })).toBeEnabled()
  })

  test('a code that the server reports as spent is replaced without asking again', async () => {
    const requests = scriptPayments(
      refuseWith({ code: 'totp_code_spent' }),
      replyWithTransaction(),
    )
    await scanFromHome()
    const step = await advanceToNextStep()

    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(requests[1].body.confirmation.totpCode).toBe(
      generateTotpCode(TOKEN_SECRET, step + 1),
    )
  })

  test("the code follows the server's clock when the phone's is wrong", async () => {
    const requests = scriptPayments(replyWithTransaction())
    await scanFromHome()
    await screen.findByRole('button', { name: PAY_BUTTON })
    const serverTimeMs = (getTotpStep(Date.now()) + 100) * 30_000
    syncServerClock(new Date(serverTimeMs).toUTCString())

    await confirmPayment()

    await screen.findByText('Payment successful')
    expect(requests[0].body.confirmation.totpCode).toBe(
      generateTotpCode(TOKEN_SECRET, getTotpStep(serverTimeMs)),
    )
  })
})
