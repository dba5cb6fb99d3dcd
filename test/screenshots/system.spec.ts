import { createCustomer } from '@test/e2e/support/backend'

import { expect, test } from './fixtures'

test('unknown link', async ({ app, page, t, capture }) => {
  await page.goto('/no-such-page')
  await expect(app.getText(t('system:notFound.title'))).toBeVisible()
  await capture('not-found')
})

test('ended session', async ({ app, page, t, capture }) => {
  const customer = await createCustomer()
  await app.signIn(customer)
  await expect(app.getText(t('transactions:emptyTitle'))).toBeVisible()
  await customer.post('/auth/sign-out')
  await page.reload()
  await expect(app.getText(t('signIn:sessionExpired'))).toBeVisible()
  await capture('session-expired', { isMain: true })
})

test('rooted phone', async ({ app, page, t, capture }) => {
  await app.setDevice({ isRooted: true })
  await page.goto('/')
  await expect(app.getText(t('system:rooted.title'))).toBeVisible()
  await capture('rooted-warning', { isMain: true })
})
