import type { AppDriver } from './support/app-driver'
import { createCustomer, readSmsCode, TEST_PIN } from './support/backend'
import { expect, test } from './support/fixtures'
import { FIXED_AMOUNT_CODE } from './support/payments'

const NEW_PIN = '705146'

async function startPayment(app: AppDriver) {
  await app.scanCode(FIXED_AMOUNT_CODE)
  await app.tap(/^Pay 186,000/)
}

test('the server accepts the code on the Token screen', async ({ app }) => {
  const customer = await createCustomer()
  await app.signIn(customer, '/token')

  const displayedCode = await app.getText(/^\d{3}\s\d{3}$/).innerText()

  const confirmation = {
    deviceId: customer.token?.credential.deviceId,
    pin: TEST_PIN,
    totpCode: displayedCode.replace(/\s/, ''),
  }
  await expect(
    customer.post('/token-devices/verify', { confirmation }),
  ).resolves.toBe('')
})

test('a changed PIN confirms the next payment', async ({ app, page }) => {
  await app.signIn(await createCustomer({ balance: 500_000 }), '/token')

  await app.tap(/Change PIN/)
  await app.typeDigits(TEST_PIN + NEW_PIN + NEW_PIN)
  await expect(app.getText('Your PIN is changed')).toBeVisible()
  await page.goto('/pay')
  await startPayment(app)
  await app.typePin(NEW_PIN)

  await expect(app.getText('Payment successful')).toBeVisible()
})

test('a token on another phone moves here with the current PIN, during a payment', async ({
  app,
}) => {
  const customer = await createCustomer({ balance: 500_000 })
  await app.signIn(customer, '/pay')
  await customer.enrolToken(TEST_PIN, TEST_PIN)

  await startPayment(app)
  await app.typePin()
  await app.tap('Move token to this phone')
  await app.typePin()
  await app.tap('Continue')
  await app.tap(/^Pay 186,000/)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
})

test('a forgotten PIN is reset by SMS, and the payment continues under the restriction', async ({
  app,
  page,
}) => {
  const customer = await createCustomer({ balance: 500_000 })
  await app.signIn(customer, '/pay')
  await startPayment(app)

  await app.tap('Forgot PIN?')
  await app.tap('Send code')
  await expect(page.getByLabel('6-digit code')).toBeAttached()
  await page.getByLabel('6-digit code').fill(await readSmsCode(customer.phone))
  await app.typeDigits(NEW_PIN + NEW_PIN)
  await app.tap('Continue')
  await expect(app.getText(/^Limited until/)).toBeVisible()
  await app.tap(/^Pay 186,000/)
  await app.typePin(NEW_PIN)

  await expect(app.getText('Payment successful')).toBeVisible()
})

test('with face recognition on, a payment needs no typing', async ({
  app,
  page,
}) => {
  await app.signIn(await createCustomer({ balance: 500_000 }), '/token')
  const biometrySwitch = page.getByRole('switch', {
    name: 'Confirm with face recognition',
  })
  await biometrySwitch.click()
  await app.typePin()
  await expect(biometrySwitch).toBeChecked()

  await page.goto('/pay')
  await startPayment(app)

  await expect(app.getText('Payment successful')).toBeVisible()
})
