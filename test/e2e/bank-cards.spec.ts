import type { Page } from '@playwright/test'

import type { AppDriver } from './support/app-driver'
import { createCustomer } from './support/backend'
import {
  enterBankOtp,
  enterCard,
  PAY_PATH,
  TEST_CARDS,
  topUpByCard,
  waitForCheckout,
} from './support/card-gateway'
import { expect, test } from './support/fixtures'

const PAY_BUTTON = /^Pay 186,000/
const MASKED_NUMBER = '9704 •••• •••• 0018'

async function startPayment(app: AppDriver, page: Page, sourceName: string) {
  await app.tap('Change how you pay')
  await page.getByRole('radio', { name: sourceName }).click()
  await app.tap(PAY_BUTTON)
  return waitForCheckout(page, () => app.typePin())
}

test('acceptance 7: the first bank card payment adds one masked card to the card book', async ({
  app,
  page,
}) => {
  await app.signIn(await createCustomer(), '/card-book')
  await expect(app.getText('No saved cards')).toBeVisible()
  await page.goto(PAY_PATH)

  const checkout = await startPayment(app, page, 'New bank card')
  await enterCard(checkout, TEST_CARDS.success)
  await enterBankOtp(checkout)
  await expect(app.getText('Payment successful')).toBeVisible()
  await app.tap('Done')
  await page.getByRole('tab', { name: 'More' }).click()
  await app.tap(/^Card book/)

  await expect(page.getByText(/^9704 /)).toHaveText([MASKED_NUMBER])
})

test("a saved card needs only the bank's code and adds no second entry", async ({
  app,
  page,
  context,
}) => {
  const customer = await createCustomer()
  await topUpByCard(await context.newPage(), customer, TEST_CARDS.success)
  await app.signIn(customer, PAY_PATH)

  await enterBankOtp(await startPayment(app, page, 'Vietcombank •••• 0018'))

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await customer.get('/saved-cards')).toMatchObject({
    items: [{ maskedPan: MASKED_NUMBER }],
  })
})

test('the typed card number is sent to the gateway and never to our server', async ({
  context,
}) => {
  const checkout = await context.newPage()
  const originsWithNumber: string[] = []
  context.on('request', request => {
    const content = (request.url() + request.postData()).replace(
      /[+ ]|%20/g,
      '',
    )
    if (content.includes('9704360000000018'))
      originsWithNumber.push(new URL(request.url()).origin)
  })

  await topUpByCard(checkout, await createCustomer(), TEST_CARDS.success)

  expect(originsWithNumber).toHaveLength(1)
  expect(originsWithNumber).not.toContain(new URL(checkout.url()).origin)
})

test('a refused card fails the payment and is not saved', async ({
  app,
  page,
}) => {
  const customer = await createCustomer()
  await app.signIn(customer, PAY_PATH)

  const checkout = await startPayment(app, page, 'New bank card')
  await enterCard(checkout, TEST_CARDS.refused)
  await enterBankOtp(checkout)

  await expect(app.getText('Payment failed')).toBeVisible()
  expect(await customer.get('/saved-cards')).toEqual({ items: [] })
})

test('a payment continues after the browser and the app were closed', async ({
  app,
  page,
}) => {
  await app.signIn(await createCustomer(), PAY_PATH)
  await (await startPayment(app, page, 'New bank card')).close()
  await expect(app.getButton('Open payment page')).toBeVisible()

  await page.goto('/')
  await app.tap(/Pending/)
  const checkout = await waitForCheckout(page, () =>
    app.tap('Open payment page'),
  )
  await enterCard(checkout, TEST_CARDS.success)
  await enterBankOtp(checkout)

  await expect(app.getText('Successful')).toBeVisible()
})

test('a short balance is topped up by card, and the payment then succeeds', async ({
  app,
  page,
}) => {
  const customer = await createCustomer({ balance: 100_000 })
  await app.signIn(customer, PAY_PATH)
  await app.tap('Top up by bank card')
  await app.tap('Review')
  await app.tap(/^Top up 86,000/)
  const checkout = await waitForCheckout(page, () => app.typePin())
  await enterCard(checkout, TEST_CARDS.success)
  await enterBankOtp(checkout)
  await expect(app.getText('Top-up successful')).toBeVisible()

  await app.tap('Done')
  await app.tap(PAY_BUTTON)
  await app.typePin()

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await customer.getBalance()).toBe(0)
})

test('swiping a card deletes it after a confirmation', async ({
  app,
  page,
  context,
}) => {
  const customer = await createCustomer()
  await topUpByCard(await context.newPage(), customer, TEST_CARDS.success)
  await app.signIn(customer, '/card-book')

  await app.getText(MASKED_NUMBER).hover()
  await page.mouse.down()
  await page.mouse.move(20, 140, { steps: 10 })
  await page.mouse.up()
  await app.tap('Delete card')

  await expect(app.getText('No saved cards')).toBeVisible()
  expect(await customer.get('/saved-cards')).toEqual({ items: [] })
})
