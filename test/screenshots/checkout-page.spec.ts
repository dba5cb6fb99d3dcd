import type { Language } from '@src/i18n/language'
import { createCustomer } from '@test/e2e/support/backend'
import {
  enterBankOtp,
  enterCard,
  getGatewayFrame,
  startTopUp,
  TEST_CARDS,
  topUpByCard,
} from '@test/e2e/support/card-gateway'

import { test } from './fixtures'

// The fake gateway answers 503 to an order of this amount.
const UNAVAILABLE_AMOUNT = 503_503

async function createPayer(language: Language) {
  const customer = await createCustomer()
  await customer.patch('/me', { language })
  return customer
}

// One test for each outcome: a return page tries to open the app, which aborts the next navigation.
test('success', async ({ page, language, capture }) => {
  const { checkout } = await startTopUp(await createPayer(language), 500_000)
  await page.goto(String(checkout?.url))
  await getGatewayFrame(page).locator('[name=number]').waitFor()
  await capture('card', { isMain: true })
  await enterCard(page, TEST_CARDS.success)
  await getGatewayFrame(page).locator('[name=otp]').waitFor()
  await capture('otp')
  await enterBankOtp(page)
  await page.locator('main.status').waitFor()
  await capture('success')
})

for (const cardName of ['refused', 'slow'] as const) {
  test(`${cardName} card`, async ({ page, language, capture }) => {
    await topUpByCard(page, await createPayer(language), TEST_CARDS[cardName])
    await capture(cardName)
  })
}

test('invalid link', async ({ page, language, capture }) => {
  const { checkout } = await startTopUp(await createPayer(language))
  await page.goto(`${checkout?.url}0`)
  await capture('invalid-link')
})

test('unavailable gateway', async ({ page, language, capture }) => {
  const { checkout } = await startTopUp(
    await createPayer(language),
    UNAVAILABLE_AMOUNT,
  )
  await page.goto(String(checkout?.url))
  await page.locator('main.status').waitFor()
  await capture('gateway-unavailable', { isMain: true })
})

test('cancelled payment', async ({ page, language, capture }) => {
  const { checkout } = await startTopUp(await createPayer(language))
  await page.goto(String(checkout?.url))
  await getGatewayFrame(page).locator('[name=cancel]').click()
  await page.locator('main.status').waitFor()
  await capture('cancelled')
})

test('charge after a cancellation', async ({ page, language, capture }) => {
  const payer = await createPayer(language)
  const { id, checkout } = await startTopUp(payer)
  await page.goto(String(checkout?.url))
  await enterCard(page, TEST_CARDS.success)
  await payer.post(`/payments/${id}/cancel`)
  await enterBankOtp(page)
  await page.locator('main.status').waitFor()
  await capture('moved-to-wallet', { isMain: true })
})
