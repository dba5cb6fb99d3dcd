import type { AppDriver } from './support/app-driver'
import { createCustomer, TEST_PIN } from './support/backend'
import { expect, test } from './support/fixtures'
import {
  dropPaymentResponse,
  FIXED_AMOUNT_CODE,
  getSampleCode,
  listPayments,
  PAYMENTS_URL,
} from './support/payments'
import { API_URL } from './support/stack'

const PAY_BUTTON = /^Pay 186,000/
const WRONG_PIN = '730518'

async function openReview(
  app: AppDriver,
  options: Parameters<typeof createCustomer>[0] = {},
) {
  const customer = await createCustomer({ balance: 500_000, ...options })
  await app.signIn(customer, '/pay')
  await app.scanCode(FIXED_AMOUNT_CODE)
  return customer
}

test('acceptance 3: five wrong PINs lock the token for 30 minutes and create no transaction', async ({
  app,
  page,
}) => {
  const customer = await openReview(app)
  await app.tap(PAY_BUTTON)

  for (const remainingCount of [4, 3, 2, 1]) {
    await app.typePin(WRONG_PIN)
    await expect(
      app.getText(new RegExp(`${remainingCount} attempts? left`)),
    ).toBeVisible()
  }
  await app.typePin(WRONG_PIN)

  await expect(app.getText('Your token is locked')).toBeVisible()
  await expect(page.getByRole('timer')).toHaveText(/^(30:0[01]|29:\d\d)$/)
  expect(await listPayments(customer)).toEqual([])
  expect(await customer.getBalance()).toBe(500_000)
})

test('acceptance 9: a QR code with an unrelated URL shows "Unsupported code"', async ({
  app,
}) => {
  await app.signIn(await createCustomer(), '/pay')

  await app.scanCode('https://example.com/menu')

  await expect(app.getText('Unsupported code')).toBeVisible()
})

test('from Home, a code with an amount takes two taps, the PIN and two blocking requests', async ({
  app,
  page,
}) => {
  const customer = await createCustomer({ balance: 500_000 })
  await app.signIn(customer)
  await expect(app.getText(/^500,000/)).toBeVisible()
  // Every later GET hangs, so the payment completes only if none of them blocks it.
  const answeredPaths: string[] = []
  await page.route(
    url => url.port === new URL(API_URL).port,
    async route => {
      if (route.request().method() === 'GET') return
      answeredPaths.push(new URL(route.request().url()).pathname)
      await route.continue()
    },
  )

  await app.tap('Pay QR')
  await app.scanCode(FIXED_AMOUNT_CODE)
  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(answeredPaths).toEqual(['/qr/resolve', '/payments'])
  expect(await customer.getBalance()).toBe(314_000)
})

test('with the camera denied, a typed code and amount are paid and appear on Home', async ({
  app,
  page,
}) => {
  await app.setDevice({ isCameraAllowed: false })
  await app.signIn(await createCustomer({ balance: 500_000 }), '/pay')

  await page.getByLabel('Pharmacy code').fill('1000 0008')
  await app.tap('Continue')
  await app.typeDigits('186000')
  await app.tap('Review')
  await app.tap(PAY_BUTTON)
  await app.typePin()
  await app.tap('Done')

  await expect(app.getText(/^314,000/)).toBeVisible()
  await expect(app.getButton(/Nhà thuốc Hồng Phúc/)).toBeVisible()
})

test('a VietQR code of two branches pays the chosen one', async ({ app }) => {
  const customer = await createCustomer({ balance: 500_000 })
  await app.signIn(customer, '/pay')

  await app.scanCode(await getSampleCode('VietQR of two branches'))
  await app.tap(/Hồng Phúc 2/)
  await app.typeDigits('186000')
  await app.tap('Review')
  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await listPayments(customer)).toMatchObject([{ destRef: '10000016' }])
})

test('paying the same amount again is warned about, and succeeds at once', async ({
  app,
}) => {
  const customer = await openReview(app)
  await app.tap(PAY_BUTTON)
  await app.typePin()
  await app.tap('Done')

  await app.tap('Pay QR')
  await app.scanCode(FIXED_AMOUNT_CODE)
  await expect(app.getText('You just paid this amount')).toBeVisible()
  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await listPayments(customer)).toHaveLength(2)
})

test('a lost response ends in one payment and its receipt', async ({
  app,
  page,
}) => {
  const customer = await openReview(app)
  await dropPaymentResponse(page)

  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  const payments = await listPayments(customer)
  expect(payments).toHaveLength(1)
  await expect(app.getText(payments[0].reference)).toBeVisible()
})

test('a request that arrives after the app reported "not paid" posts nothing', async ({
  app,
  page,
}) => {
  const customer = await openReview(app)
  await page.route(PAYMENTS_URL, route => route.abort())
  const requestPromise = page.waitForRequest(PAYMENTS_URL)
  await app.tap(PAY_BUTTON)
  await app.typePin()
  await expect(app.getText('No money was taken')).toBeVisible()

  const lateResponse = await page.request.fetch(await requestPromise)

  expect(await lateResponse.json()).toMatchObject({
    code: 'idempotency_key_cancelled',
  })
  expect(await listPayments(customer)).toEqual([])
})

test('a restart while waiting ends in one payment and its receipt', async ({
  app,
  page,
}) => {
  const customer = await openReview(app)
  await page.route(PAYMENTS_URL, route => route.fetch())
  await app.tap(PAY_BUTTON)
  await app.typePin()
  await expect.poll(() => customer.getBalance()).toBe(314_000)

  await page.goto('/')

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await listPayments(customer)).toHaveLength(1)
})

test('a token set up in the middle of a payment returns to the same draft', async ({
  app,
  page,
}) => {
  const customer = await openReview(app, { hasToken: false })

  await app.tap(PAY_BUTTON)
  await app.tap('Set up token')
  await page.getByLabel('Full name').fill('Đỗ Văn Khánh')
  await app.tap('Continue')
  await app.typeDigits(TEST_PIN + TEST_PIN)
  await expect(app.getText('Your token is ready')).toBeVisible()
  await app.tap('Continue')
  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await listPayments(customer)).toMatchObject([
    { amount: 186_000, note: 'Don thuoc 1042' },
  ])
  expect(await customer.get('/me')).toMatchObject({ fullName: 'Đỗ Văn Khánh' })
})

test('a rooted phone cannot pay, even from a payment link', async ({ app }) => {
  await app.setDevice({ isRooted: true })

  await app.signIn(
    await createCustomer({ balance: 500_000 }),
    `/pay?payload=${encodeURIComponent(FIXED_AMOUNT_CODE)}`,
  )
  await app.tap('I understand')

  await expect(
    app.getText('Payments are blocked on a rooted or jailbroken phone.'),
  ).toBeVisible()
  await expect(app.getButton(PAY_BUTTON)).toHaveCount(0)
})
