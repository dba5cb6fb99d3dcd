import type { Page } from '@playwright/test'

import { buildTransaction } from '@dev/fake-api/core'
import type { Schemas } from '@src/api/types'
import type { AppDriver } from '@test/e2e/support/app-driver'
import { createCustomer } from '@test/e2e/support/backend'
import {
  FIXED_AMOUNT_CODE,
  getSampleCode,
  PAYMENTS_URL,
  RESOLVE_KEY_URL,
} from '@test/e2e/support/payments'

import { expect, test } from './fixtures'

const PAY_BUTTON = /^(Pay|Thanh toán) 186/

async function openScanner(app: AppDriver, balance = 2_436_500) {
  await app.signIn(await createCustomer({ balance }), '/pay')
}

async function submitPayment(app: AppDriver) {
  await app.scanCode(FIXED_AMOUNT_CODE)
  await app.tap(PAY_BUTTON)
  await app.typePin()
}

/** A wallet payment is never pending or failed, so these replies stand in for a bank card's. */
async function replyWithTransaction(
  page: Page,
  overrides: Partial<Schemas['Transaction']>,
) {
  const json = buildTransaction({
    source: 'bankCard',
    sourceRef: '9704 •••• •••• 1234',
    ...overrides,
  })
  for (const url of [PAYMENTS_URL, `**/transactions/${json.id}`]) {
    await page.route(url, route => route.fulfill({ json }))
  }
}

test('scanner', async ({ app, page, t, capture }) => {
  await openScanner(app)
  await expect(app.getText(t('pay:scan.instruction'))).toBeVisible()
  await capture('scan', { isMain: true })

  await app.scanCode('https://example.com/menu')
  await expect(app.getText(t('pay:scan.unsupported'))).toBeVisible()
  await capture('scan-unsupported', { isMain: true })

  await app.scanCode(await getSampleCode('Suspended pharmacy'))
  await expect(app.getText(t('pay:scan.unsupported'))).toBeHidden()
  await capture('scan-suspended')

  await app.tap(t('pay:scan.enterCode'))
  await capture('code')
  await page
    .getByLabel(t('pay:scan.codeLabel'), { exact: true })
    .fill('12345678')
  await app.tap(t('common:continue'))
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('code-refused')
})

test('camera denied, offline and rooted', async ({ app, page, t, capture }) => {
  await app.setDevice({ isCameraAllowed: false })
  await openScanner(app)
  await expect(app.getText(t('pay:scan.deniedTitle'))).toBeVisible()
  await capture('camera-denied', { isMain: true })

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('system:moneyBlocked.offline'))).toBeVisible()
  await capture('offline')

  await app.setDevice({ isOffline: false, isRooted: true })
  await page.reload()
  await app.tap(t('system:rooted.dismiss'))
  await capture('rooted')
})

test('branch and amount', async ({ app, t, capture }) => {
  await openScanner(app)
  await app.scanCode(await getSampleCode('VietQR of two branches'))
  await expect(app.getText(t('pay:branch.title'))).toBeVisible()
  await capture('branch')

  await app.tap(/Hồng Phúc 2/)
  await capture('amount-empty')
  await app.typeDigits('186000')
  await capture('amount', { isMain: true })
  await app.typeDigits('777')
  await capture('amount-over-limit', { isMain: true })
  await app.tap(new RegExp(t('pay:amount.addNote')))
  await capture('note')
})

test('review, PIN and success', async ({ app, t, capture }) => {
  await openScanner(app)
  await app.scanCode(FIXED_AMOUNT_CODE)
  await expect(app.getButton(PAY_BUTTON)).toBeVisible()
  await capture('review', { isMain: true })

  await app.tap(t('pay:review.changeSource'))
  await capture('sources')
  await app.tap(t('common:close'))

  await app.tap(PAY_BUTTON)
  await app.typeDigits('7305')
  await capture('pin', { isMain: true })
  await app.typeDigits('18')
  await expect(app.getText(t('token:wrongPin', { count: 4 }))).toBeVisible()
  await capture('pin-wrong')

  await app.typePin()
  await expect(app.getText(t('pay:result.success.payment'))).toBeVisible()
  await capture('success', { isMain: true })

  await app.tap(t('common:done'))
  await app.tap(t('wallet:payQr'))
  await app.scanCode(FIXED_AMOUNT_CODE)
  await expect(app.getText(t('pay:review.duplicateTitle'))).toBeVisible()
  await capture('review-duplicate')
})

test('insufficient balance', async ({ app, t, capture }) => {
  await openScanner(app, 100_000)
  await app.scanCode(FIXED_AMOUNT_CODE)
  await expect(app.getButton(t('pay:review.topUp'))).toBeVisible()
  await capture('review-insufficient')
})

test('locked token', async ({ app, t, capture }) => {
  await openScanner(app)
  await app.scanCode(FIXED_AMOUNT_CODE)
  await app.tap(PAY_BUTTON)
  await app.typeDigits('730518'.repeat(5))
  await expect(app.getText(t('token:locked.title'))).toBeVisible()
  await capture('pin-locked')
})

test('unknown outcome', async ({ app, page, t, capture }) => {
  await openScanner(app)
  await page.route(PAYMENTS_URL, route => route.abort())
  await page.route(RESOLVE_KEY_URL, route => route.abort())
  await submitPayment(app)
  await expect(app.getText(t('pay:result.checkingTitle'))).toBeVisible()
  await capture('checking', { isMain: true })

  await page.unroute(RESOLVE_KEY_URL)
  await expect(app.getText(t('pay:result.cancelledTitle'))).toBeVisible({
    timeout: 30_000,
  })
  await capture('not-paid')
})

for (const overrides of [
  { status: 'pending' },
  { status: 'failed', failureReason: 'declined' },
] as const) {
  test(`${overrides.status} result`, async ({ app, page, t, capture }) => {
    await openScanner(app)
    await replyWithTransaction(page, overrides)
    await submitPayment(app)
    await expect(
      app.getText(t(`pay:result.${overrides.status}.payment`)),
    ).toBeVisible()
    await capture(overrides.status)
  })
}

test('slow lookup', async ({ app, page, t, capture }) => {
  await page.route('**/qr/resolve', () => {})
  await openScanner(app)
  await app.scanCode(FIXED_AMOUNT_CODE)
  await expect(app.getText(t('pay:scan.reading'))).toBeVisible()
  await capture('scan-reading')

  await page.goto('/pay?pharmacyCode=10000008')
  await page.getByRole('progressbar').last().waitFor()
  await capture('link-loading')
})

test('restart while sending', async ({ app, page, t, capture }) => {
  await openScanner(app)
  await page.route(PAYMENTS_URL, route => route.fetch())
  await submitPayment(app)
  await expect(page.getByLabel(t('token:keypad.checking'))).toBeVisible()
  await capture('pin-sending')

  await page.goto('/')
  await app.getButton(t('transactions:detail.shareReceipt')).waitFor()
  await capture('success-after-restart')
})

test('shared receipt', async ({ app, t, capture }) => {
  await app.setDevice({ showsTools: true })
  await openScanner(app)
  await submitPayment(app)
  await app.tap(t('transactions:detail.shareReceipt'))
  await expect(app.getText(new RegExp(t('pay:result.receipt')))).toBeVisible()
  await capture('receipt-text')
})
