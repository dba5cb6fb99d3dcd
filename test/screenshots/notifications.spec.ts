import { createCustomer } from '@test/e2e/support/backend'

import { expect, test } from './fixtures'

test('list', async ({ app, page, t, language, capture }) => {
  const customer = await createCustomer()
  await customer.patch('/me', { language })
  await customer.topUp(2_000_000)
  for (const [pharmacyCode, amount] of [
    ['10000024', 72_500],
    ['10000032', 186_000],
  ]) {
    await customer.post('/payments', {
      pharmacyCode,
      amount,
      confirmation: customer.getConfirmation(),
    })
  }
  await app.signIn(customer, '/notifications')
  await expect(app.getButton(t('notifications:markAllRead'))).toBeVisible()
  await capture('unread', { isMain: true })

  await app.tap(t('notifications:markAllRead'))
  await expect(app.getButton(t('notifications:markAllRead'))).toBeHidden()
  await capture('read')

  await app.tap(t('notifications:categories.card'))
  await expect(app.getText(t('notifications:empty'))).toBeVisible()
  await capture('empty')

  await page.route(/\/notifications\?category/, () => {})
  await app.tap(t('notifications:categories.bankCard'))
  await capture('loading')

  await app.tap(t('notifications:categories.all'))
  await app.setDevice({ isOffline: true })
  await capture('offline')
})
