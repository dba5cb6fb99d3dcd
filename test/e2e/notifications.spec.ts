import type { Schemas } from '@src/api/types'

import { createCustomer } from './support/backend'
import { expect, test } from './support/fixtures'

test("a payment's notification opens the transaction and becomes read", async ({
  app,
  page,
}) => {
  const customer = await createCustomer({ balance: 100_000 })
  await customer.patch('/me', { language: 'en' })
  const payment = await customer.post<Schemas['Transaction']>('/payments', {
    pharmacyCode: '10000024',
    amount: 72_500,
    confirmation: customer.getConfirmation(),
  })
  await app.signIn(customer, '/notifications')

  await app.tap(/^Unread, Payment successful/)

  await expect(page).toHaveURL(`/transactions/${payment.id}`)
  await expect(app.getText(payment.reference)).toBeVisible()
  await app.tap('Back')
  await expect(app.getButton(/^Payment successful/)).toBeVisible()
})

test('money that arrived while the app was closed raises an alert on opening', async ({
  app,
  page,
}) => {
  const customer = await createCustomer()
  await app.signIn(customer)
  await page.waitForFunction(() =>
    Object.keys(localStorage).some(key =>
      key.startsWith('polled-notification-ids'),
    ),
  )
  await page.goto('/status')
  await customer.topUp(250_000)
  await app.setDevice({ showsTools: true })

  await page.goto('/')

  await expect(
    page.getByRole('status').filter({ hasText: 'Top-up successful' }),
  ).toBeVisible()
})
