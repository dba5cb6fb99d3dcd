import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { HttpResponse } from 'msw'

import { http } from '@dev/fake-api/http'
import {
  buildPharmacyPayment,
  buildStaffPharmacy,
  PHARMACY_ID,
  replyWithPaymentRequest,
  replyWithPayments,
  replyWithPharmacies,
  replyWithProfile,
  replyWithSummary,
} from '@dev/fake-api/pharmacy'
import { fakeApi } from '@dev/fake-api/server'
import { FakeWebSocket } from '@test/fakes/web-socket'
import { renderApp } from '@test/support/render'
import { pressButton, typeDigits } from '@test/token/token-helpers'

const advanceTime = (ms: number) => act(() => jest.advanceTimersByTimeAsync(ms))
const sendChangeEvent = () =>
  act(async () => FakeWebSocket.getLatest().receive('changed'))

async function openTab(url = '/pharmacy') {
  const app = await renderApp(url)
  await screen.findByText('Received today · 23 payments')
  return app
}

function receivePayment() {
  const payment = buildPharmacyPayment({
    id: 'new',
    amount: 54_000,
    createdAt: new Date().toISOString(),
  })
  fakeApi.use(
    replyWithSummary({ recentPayments: [payment] }),
    replyWithPayments(payment),
  )
}

function recordPaymentQueries() {
  const queries: Record<string, string>[] = []
  fakeApi.use(
    http.get(
      '/pharmacies/{pharmacyId}/payments',
      ({ request, params, response }) => {
        queries.push({
          ...params,
          ...Object.fromEntries(new URL(request.url).searchParams),
        })
        return response(200).json({ items: [], nextCursor: null })
      },
    ),
  )
  return queries
}

beforeEach(() => fakeApi.use(replyWithPharmacies(buildStaffPharmacy())))

test('a new payment gets one banner and one haptic, however often it is refetched', async () => {
  const { adapters } = await openTab()
  receivePayment()

  await sendChangeEvent()
  await screen.findByText('Received 54,000 ₫')
  await sendChangeEvent()
  await advanceTime(9000)

  expect(screen.queryByText('Received 54,000 ₫')).toBeNull()
  expect(adapters.haptics.notify).toHaveBeenCalledTimes(1)
})

test('events during a slow response wait for it and share one more request', async () => {
  await openTab()
  const releases: (() => void)[] = []
  fakeApi.use(
    http.get('/pharmacies/{pharmacyId}/payments', async ({ response }) => {
      await new Promise<void>(resolve => releases.push(resolve))
      const items = [buildPharmacyPayment({ amount: 54_000 })]
      return response(200).json({ items, nextCursor: null })
    }),
  )
  for (let eventCount = 0; eventCount < 3; eventCount++) {
    await sendChangeEvent()
    await advanceTime(100)
  }

  releases[0]()
  await advanceTime(100)

  expect(await screen.findByText('+54,000 ₫')).toBeOnTheScreen()
  await waitFor(() => expect(releases).toHaveLength(2))
})

test('a payment from before the screen opened gets no banner', async () => {
  const createdAt = new Date(Date.now() - 60_000).toISOString()
  fakeApi.use(
    replyWithSummary({ recentPayments: [buildPharmacyPayment({ createdAt })] }),
  )

  await openTab()

  expect(screen.queryByText('Received 186,000 ₫')).toBeNull()
})

test('without the WebSocket the screen says so and finds a payment by polling', async () => {
  await openTab()
  receivePayment()

  await advanceTime(4000)

  expect(await screen.findByText('+54,000 ₫')).toBeOnTheScreen()
  expect(screen.getByText('Reconnecting')).toBeOnTheScreen()
})

test('a reversed payment has no plus sign', async () => {
  fakeApi.use(replyWithPayments(buildPharmacyPayment({ status: 'reversed' })))

  await openTab()

  expect(await screen.findByText('Reversed')).toBeOnTheScreen()
  expect(screen.queryByText('+186,000 ₫')).toBeNull()
})

test('the Bank card segment asks for bank card payments', async () => {
  const queries = recordPaymentQueries()
  await openTab()

  fireEvent.press(screen.getByRole('tab', { name: 'Bank card' }))

  await screen.findByText('No payments in this period')
  expect(queries.at(-1)).toMatchObject({ segment: 'bankCard' })
})

test("a notification's link selects its branch", async () => {
  fakeApi.use(
    replyWithPharmacies(
      buildStaffPharmacy(),
      buildStaffPharmacy({ id: 'second', name: 'Chi nhánh 2' }),
    ),
  )
  const queries = recordPaymentQueries()

  await openTab('/pharmacy?pharmacyId=second')

  expect(await screen.findByText('Chi nhánh 2')).toBeOnTheScreen()
  expect(queries.at(-1)).toMatchObject({ pharmacyId: 'second' })
})

test("Export shares the server's bytes unchanged", async () => {
  const bytes = new Uint8Array([0xef, 0xbb, 0xbf, 0x41])
  fakeApi.use(
    http.get('/pharmacies/{pharmacyId}/payments/export', ({ response }) =>
      response.untyped(new HttpResponse(bytes)),
    ),
  )
  const { adapters } = await openTab()

  await pressButton('Export')
  await screen.findByRole('button', { name: 'Export' })

  const [file] = adapters.fileSharer.shareFile.mock.calls[0]
  expect([file.mimeType, ...file.bytes]).toEqual(['text/csv', ...bytes])
})

test('a suspended pharmacy shows the reason and cannot request a payment', async () => {
  fakeApi.use(
    replyWithPharmacies(buildStaffPharmacy({ status: 'suspended' })),
    replyWithProfile({
      status: 'suspended',
      suspensionReason: 'Licence expired',
    }),
  )

  await openTab()

  expect(await screen.findByText(/Licence expired/)).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Request payment' })).toBeNull()
})

describe('a single-use code', () => {
  async function showCode() {
    await renderApp(`/pharmacy-staff/${PHARMACY_ID}/request`)
    await typeDigits('186000')
    await pressButton('Show code')
    await screen.findByText('Waiting for the customer')
  }

  test('turns to Received once the server says it is paid', async () => {
    await showCode()

    fakeApi.use(
      replyWithPaymentRequest({
        status: 'paid',
        payment: buildPharmacyPayment(),
      }),
    )

    expect(
      await screen.findByRole('heading', { name: 'Received' }),
    ).toBeOnTheScreen()
  })

  test('is hidden once it has expired, with a way to renew it', async () => {
    await showCode()

    fakeApi.use(replyWithPaymentRequest({ status: 'expired' }))

    expect(
      await screen.findByRole('button', { name: 'Show a new code' }),
    ).toBeOnTheScreen()
    expect(screen.queryByLabelText(/^Payment code/)).toBeNull()
  })
})
