import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { createGate, http, replyWithError } from '@dev/fake-api/http'
import { buildPayablePharmacy, buildQrHandler } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import type { ErrorBody } from '@src/api/errors'
import { createFakeAdapters, scanCode } from '@test/fakes/adapters'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

import { redirectSystemPath } from '../../app/+native-intent'
import {
  advanceTime,
  PAY_BUTTON,
  QR_PAYLOAD,
  scanFromHome,
} from './pay-helpers'

const UNSUPPORTED: ErrorBody = {
  code: 'unsupported_qr_payload',
  message: 'Unsupported code',
}

function scriptRefusal(body: ErrorBody, status = 422) {
  const payloads: string[] = []
  fakeApi.use(
    http.post('/qr/resolve', async ({ request }) => {
      payloads.push((await request.json()).payload)
      return replyWithError(status, body)
    }),
  )
  return payloads
}

function renderWithCameraDenied() {
  const adapters = createFakeAdapters()
  adapters.scanner.usePermission.mockReturnValue({ status: 'denied' })
  return renderApp('/pay', { adapters })
}

test('a code with an amount opens the review, where the amount is fixed', async () => {
  await scanFromHome()

  expect(
    await screen.findByText('The pharmacy set this amount'),
  ).toBeOnTheScreen()
})

test('a code without an amount opens the amount step', async () => {
  await scanFromHome({ resolution: { amount: null } })

  expect(await screen.findByText('Enter the amount')).toBeOnTheScreen()
})

test('an account shared by branches asks which one to pay', async () => {
  const secondBranch = buildPayablePharmacy({
    id: 'second',
    code: '10000016',
    name: 'Hồng Phúc 2',
  })
  await scanFromHome({
    resolution: { pharmacies: [buildPayablePharmacy(), secondBranch] },
  })

  await pressButton(/Hồng Phúc 2/)

  await screen.findByRole('button', { name: PAY_BUTTON })
  expect(screen.getByText('Hồng Phúc 2')).toBeOnTheScreen()
})

test('a VietQR code that is not a pharmacy continues in the transfer flow', async () => {
  const { getPathname } = await scanFromHome({
    resolution: {
      kind: 'bankAccount',
      pharmacies: [],
      bankBin: '970416',
      accountNo: '254542782',
    },
  })

  await waitFor(() => expect(getPathname()).toMatch(/^\/transfer/))
})

test('an unsupported code that stays in view is sent to the server once', async () => {
  const payloads = scriptRefusal(UNSUPPORTED)
  await renderApp('/pay')

  await scanCode('https://example.com')
  await scanCode('https://example.com')
  await screen.findByText('Unsupported code')
  await scanCode('https://example.com')

  expect(payloads).toEqual(['https://example.com'])
})

test('the scanner accepts another code after a refusal', async () => {
  scriptRefusal({
    code: 'amount_below_minimum',
    message: 'The amount in this code is too small.',
  })
  await renderApp('/pay')
  await scanCode('first')
  await screen.findByText('The amount in this code is too small.')

  fakeApi.use(buildQrHandler())
  await scanCode(QR_PAYLOAD)

  expect(
    await screen.findByRole('button', { name: PAY_BUTTON }),
  ).toBeOnTheScreen()
})

test('a code in view is sent again only 3 seconds after a server error', async () => {
  const payloads = scriptRefusal(
    { code: 'internal_error', message: 'Server error.' },
    500,
  )
  await renderApp('/pay')
  await scanCode(QR_PAYLOAD)
  await screen.findByText('Server error.')

  await scanCode(QR_PAYLOAD)
  await advanceTime(3_000)
  expect(payloads).toHaveLength(1)
  await scanCode(QR_PAYLOAD)

  await waitFor(() => expect(payloads).toHaveLength(2))
})

test('a response that arrives after the scanner was closed opens nothing', async () => {
  const gate = createGate()
  fakeApi.use(buildQrHandler())
  fakeApi.use(http.post('/qr/resolve', () => gate.opened))
  const { getPathname } = await renderApp('/')
  await pressButton('Pay QR')
  await scanCode(QR_PAYLOAD)

  await pressButton('Close')
  gate.open()
  await advanceTime(1_000)

  expect(getPathname()).toBe('/')
})

test("a payment link's percent-encoded characters reach the server unchanged", async () => {
  const payloads = scriptRefusal(UNSUPPORTED)
  const link = 'medivi://pay?pharmacy=10000008&note=%231042%20A%26B&amount=5000'

  await renderApp(redirectSystemPath({ path: link, initial: true }) ?? '')

  await waitFor(() => expect(payloads).toEqual([link]))
})

test('a second payment link replaces the refusal of the first', async () => {
  scriptRefusal(UNSUPPORTED)
  await renderApp('/pay?payload=first')
  await screen.findByText('Unsupported code')

  fakeApi.use(buildQrHandler())
  await act(async () => router.navigate('/pay?payload=second'))

  expect(
    await screen.findByRole('button', { name: PAY_BUTTON }),
  ).toBeOnTheScreen()
})

test('the torch button switches the torch on', async () => {
  await renderApp('/pay')

  await pressButton('Turn on the light')

  expect(screen.getByTestId('camera-preview').props.isTorchOn).toBe(true)
})

test('a denied camera offers the settings', async () => {
  const { adapters } = await renderWithCameraDenied()

  await pressButton('Open settings')

  expect(adapters.openSettings).toHaveBeenCalled()
})

test.each(['10000008', ' 1000 0008 ', '1000-0008'])(
  'the typed code "%s" is sent as its digits',
  async text => {
    const payloads = scriptRefusal(UNSUPPORTED)
    await renderWithCameraDenied()

    fireEvent.changeText(await screen.findByLabelText('Pharmacy code'), text)
    await pressButton('Continue')

    await waitFor(() => expect(payloads).toEqual(['10000008']))
  },
)

test('a typed code of the wrong length is refused and kept', async () => {
  await renderApp('/pay')
  await pressButton('Enter pharmacy code')

  fireEvent.changeText(await screen.findByLabelText('Pharmacy code'), '1000')
  await pressButton('Continue')

  expect(screen.getByText('A pharmacy code has 8 digits.')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('1000')).toBeOnTheScreen()
})

test('"Pay again" skips the scanner and prefills an editable amount', async () => {
  fakeApi.use(buildQrHandler({ amount: null }))

  await renderApp('/pay?pharmacyCode=10000008&amount=72500')

  expect(
    await screen.findByText('Seventy-two thousand five hundred dong'),
  ).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Review' })).toBeEnabled()
})

test('a rooted phone gets no scanner', async () => {
  const adapters = createFakeAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)

  await renderApp('/pay', { adapters })

  expect(
    await screen.findByText("You can't pay right now", {
      includeHiddenElements: true,
    }),
  ).toBeTruthy()
  expect(
    screen.queryByTestId('camera-preview', { includeHiddenElements: true }),
  ).toBeNull()
})
