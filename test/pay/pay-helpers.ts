import { act, screen } from '@testing-library/react-native'

import { buildTransaction, buildWallet } from '@dev/fake-api/core'
import { http } from '@dev/fake-api/http'
import { buildQrHandler } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import type { Schemas } from '@src/api/types'
import { type FakeAdapters, scanCode } from '@test/fakes/adapters'
import { renderApp, TEST_SESSION } from '@test/support/render'
import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from '@test/token/token-helpers'

export const QR_PAYLOAD = 'medivi://pay?pharmacy=10000008&amount=186000'
export const PAY_BUTTON = /^Pay 186,000/
export const STORAGE_KEY = `unresolved-submission/${TEST_SESSION.userId}`

type Reply = () => Response | Promise<Response>

export function replyWithTransaction(
  overrides: Partial<Schemas['Transaction']> = {},
): Reply {
  return () => Response.json(buildTransaction(overrides), { status: 201 })
}

/** Answers `POST /payments` with `replies` in order, repeating the last, and returns the recorded requests. */
export function scriptPayments(...replies: Reply[]) {
  const requests: {
    idempotencyKey: string | null
    body: Schemas['PaymentBody']
  }[] = []
  fakeApi.use(
    http.post('/payments', async ({ request, response }) => {
      requests.push({
        idempotencyKey: request.headers.get('Idempotency-Key'),
        body: await request.json(),
      })
      return response.untyped(
        await replies[Math.min(requests.length, replies.length) - 1](),
      )
    }),
  )
  return requests
}

export function scriptWallet(overrides: Partial<Schemas['Wallet']>) {
  fakeApi.use(
    http.get('/wallet', ({ response }) =>
      response(200).json(buildWallet(overrides)),
    ),
  )
}

/** Opens the scanner from Home and scans a code that resolves as `resolution` says. */
export async function scanFromHome({
  adapters,
  resolution,
}: {
  adapters?: FakeAdapters
  resolution?: Partial<Schemas['QrResolution']>
} = {}) {
  fakeApi.use(buildQrHandler(resolution))
  const app = await renderApp('/', {
    adapters: adapters ?? (await createEnrolledAdapters()),
  })
  await pressButton('Pay QR')
  await scanCode(QR_PAYLOAD)
  return app
}

export async function confirmPayment() {
  await pressButton(PAY_BUTTON)
  await screen.findByText('Enter your token PIN')
  await typeDigits(TEST_PIN)
}

export async function advanceTime(milliseconds: number) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds))
}
