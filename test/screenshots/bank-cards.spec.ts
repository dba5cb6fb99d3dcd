import { createCustomer } from '@test/e2e/support/backend'
import {
  enterBankOtp,
  enterCard,
  PAY_PATH,
  TEST_CARDS,
  topUpByCard,
  waitForCheckout,
} from '@test/e2e/support/card-gateway'

import { expect, test } from './fixtures'

test('card book', async ({ app, page, context, t, capture }) => {
  const customer = await createCustomer()
  await app.signIn(customer, '/card-book')
  await expect(app.getText(t('bankCard:book.emptyTitle'))).toBeVisible()
  await capture('card-book-empty')

  await topUpByCard(await context.newPage(), customer, TEST_CARDS.secondSuccess)
  await topUpByCard(await context.newPage(), customer, TEST_CARDS.success)
  await page.reload()
  await app.getText('9704 •••• •••• 0018').waitFor()
  await capture('card-book', { isMain: true })

  await app.getText('9704 •••• •••• 0018').hover()
  await page.mouse.down()
  await page.mouse.move(20, 140, { steps: 10 })
  await capture('card-book-swipe')
  await page.mouse.up()
  await expect(app.getText(t('bankCard:book.deleteTitle'))).toBeVisible()
  await capture('card-book-delete')

  await app.tap(t('common:cancel'))
  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('common:offline.title'))).toBeVisible()
  await expect(app.getText(t('bankCard:book.title'))).toBeVisible()
  await capture('card-book-offline')
})

test('payment', async ({ app, page, t, capture }) => {
  async function payByCard() {
    await app.tap(/186[.,]000/)
    const checkout = await waitForCheckout(page, () => app.typePin())
    await expect(app.getButton(t('bankCard:checkout.open'))).toBeVisible()
    return checkout
  }

  await app.signIn(await createCustomer(), PAY_PATH)
  await app.tap(t('pay:review.changeSource'))
  await capture('pay-sources')
  await page.getByRole('radio', { name: t('bankCard:source.newCard') }).click()
  await capture('pay-review')

  await (await payByCard()).close()
  await capture('pay-pending', { isMain: true })
  await app.tap(t('bankCard:checkout.cancel'))
  await expect(app.getText(t('bankCard:checkout.cancelTitle'))).toBeVisible()
  await capture('pay-cancel')
  await app.tap(t('bankCard:checkout.cancel'))
  await expect(app.getButton(t('pay:result.tryAgain'))).toBeVisible()
  await capture('pay-cancelled')

  await app.tap(t('pay:result.tryAgain'))
  const checkout = await payByCard()
  await enterCard(checkout, TEST_CARDS.slow)
  await enterBankOtp(checkout)
  await expect(app.getText(t('bankCard:checkout.processing'))).toBeVisible()
  await capture('pay-processing')
  await app
    .getText(t('pay:result.success.payment'))
    .waitFor({ timeout: 60_000 })
  await capture('pay-success')
})

test('top-up', async ({ app, page, t, capture }) => {
  await app.signIn(
    await createCustomer({ balance: 42_000 }),
    '/bank-card/top-up',
  )
  await app.typeDigits('500000')
  await capture('top-up-amount', { isMain: true })
  await app.tap(t('pay:amount.review'))
  await expect(app.getText(t('bankCard:source.newCard'))).toBeVisible()
  await capture('top-up-review')

  await app.tap(/500[.,]000/)
  const checkout = await waitForCheckout(page, () => app.typePin())
  await enterCard(checkout, TEST_CARDS.success)
  await enterBankOtp(checkout)
  await expect(app.getText(t('pay:result.newBalance'))).toBeVisible()
  await capture('top-up-success')
})
