import {
  createCustomer,
  createPhoneNumber,
  readSmsCode,
  runOperatorSql,
} from './support/backend'
import { expect, test } from './support/fixtures'

test('acceptance 1: the first sign-in shows balance 0 and "No transactions yet"', async ({
  app,
  page,
}) => {
  const phone = createPhoneNumber()
  await page.goto('/')

  await page.getByLabel('Phone number').fill(phone.replace('+84', '0'))
  await app.tap('Send code')
  await expect(app.getText('Enter the code')).toBeVisible()
  await page.getByLabel('6-digit code').fill(await readSmsCode(phone))

  await expect(app.getText('0 ₫')).toBeVisible()
  await expect(app.getText('No transactions yet')).toBeVisible()
})

test("the operator's top-up appears in the statement and its detail", async ({
  app,
}) => {
  await app.signIn(await createCustomer({ balance: 500_000 }))

  await app.tap('Statement')
  await app.tap(/Bank transfer/)

  await expect(app.getText('Transaction detail')).toBeVisible()
  await expect(app.getText('+500,000 ₫')).toBeVisible()
  await expect(app.getText('Successful')).toBeVisible()
})

test('the type filter hides other transactions', async ({ app, page }) => {
  await app.signIn(await createCustomer({ balance: 500_000 }), '/statement')

  await app.tap('Type: All types')
  await page.getByRole('radio', { name: 'Payment' }).click()

  await expect(app.getText('No matching transactions')).toBeVisible()
})

test('a wallet that the operator locks says so on Home', async ({ app }) => {
  const customer = await createCustomer()
  await runOperatorSql(`SELECT operator.lock_wallet('${customer.accountNo}')`)

  await app.signIn(customer)

  await expect(app.getText('Your wallet is locked')).toBeVisible()
})

test('the chosen language survives a restart and reaches the server', async ({
  app,
  page,
}) => {
  const customer = await createCustomer()
  await app.signIn(customer, '/language')

  await page.getByRole('radio', { name: 'Tiếng Việt' }).click()
  await expect.poll(() => customer.get('/me')).toMatchObject({ language: 'vi' })
  await page.goto('/')

  await expect(app.getText('Số dư ví')).toBeVisible()
})

test('signing out revokes the session on the server', async ({ app, page }) => {
  const customer = await createCustomer()
  await app.signIn(customer, '/more')

  await app.tap('Sign out')
  await page
    .getByRole('dialog')
    .getByRole('button', { name: 'Sign out' })
    .click()

  await expect(page.getByLabel('Phone number')).toBeVisible()
  await expect(() =>
    expect(customer.get('/wallet')).rejects.toThrow('401'),
  ).toPass()
})
