import { getSeededCustomer, runOperatorSql } from '@test/e2e/support/backend'
import {
  createApprovedPharmacy,
  payPharmacy,
} from '@test/e2e/support/pharmacies'

import { matchApiPath, replyWithServerError } from './api-routes'
import { expect, test } from './fixtures'

const SEEDED_OWNER_PHONE = '+84903111222'

test('a working day', async ({ app, page, t, capture }) => {
  await app.signIn(await getSeededCustomer(SEEDED_OWNER_PHONE), '/pharmacy')
  await expect(app.getText(t('pharmacy:payments.live'))).toBeVisible()
  await capture('payments', { isMain: true })

  await app.tap(/BÙ\*\*\* LAN/)
  await capture('payment-detail')
  await app.tap(t('back'))

  await page
    .getByRole('tab', { name: t('pharmacy:payments.segments.bankCard') })
    .click()
  await app.tap(t('dateRange.label', { range: t('today') }))
  await page.getByRole('radio', { name: t('dateRange.thisMonth') }).click()
  await capture('bank-card-month')

  await app.tap(new RegExp(`^${t('pharmacy:payouts.next')}`))
  await capture('payouts', { isMain: true })
  await app.tap(/Vietcombank •/)
  await expect(app.getText(t('pharmacy:payments.reference'))).toBeVisible()
  await capture('payout-detail')
  await app.tap(t('back'))
  await app.tap(t('back'))

  await app.tap(t('pharmacy:qrCode.title'))
  await capture('qr-code', { isMain: true })
  await app.tap(t('back'))

  await page.getByRole('tab', { name: t('pharmacy:tabs.profile') }).click()
  await capture('profile', { isMain: true })
  await app.getText(t('pharmacy:form.licenceImage')).scrollIntoViewIfNeeded()
  await capture('profile-documents')
  await app.tap(
    t('uploads:viewLabel', { label: t('pharmacy:form.licenceImage') }),
  )
  await capture('document')
  await app.tap(t('close'))

  await page.getByRole('tab', { name: t('pharmacy:tabs.complaints') }).click()
  await capture('complaints')
  await app.tap(/Tiền quyết toán hôm qua/)
  await capture('complaint-resolved')
  await app.tap(t('back'))

  await app.tap(/^Nhà thuốc Hồng Phúc\./)
  await capture('branches')
})

test('a payment arrives', async ({ app, page, t, capture }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await expect(app.getText(t('pharmacy:payments.live'))).toBeVisible()
  await capture('empty')
  await app.tap(new RegExp(`^${t('pharmacy:payouts.next')}`))
  await expect(app.getText(t('pharmacy:payouts.emptyTitle'))).toBeVisible()
  await capture('payouts-empty')
  await app.tap(t('back'))

  const payment = await payPharmacy(pharmacy, 186_000, {
    note: 'Đơn thuốc 1042',
  })
  await expect(app.getText(/^\+186/)).toBeVisible()
  await capture('banner', { isMain: true })

  await runOperatorSql(
    `SELECT operator.reverse_transaction('${payment.reference}')`,
  )
  await app.getText(t('pharmacy:payments.status.reversed')).click()
  await capture('payment-reversed')
  await app.tap(t('back'))

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('offline.title'))).toBeVisible()
  await expect(app.getText(pharmacy.name)).toBeVisible()
  await capture('offline')
  await app.setDevice({ isOffline: false })

  await runOperatorSql(
    `SELECT operator.suspend_pharmacy('${pharmacy.code}', 'Chứng chỉ hành nghề đã hết hạn.')`,
  )
  await expect(app.getText(t('pharmacy:review.suspendedTitle'))).toBeVisible()
  await capture('suspended')
  await app.tap(new RegExp(`^${t('pharmacy:payouts.held')}`))
  await expect(app.getText(t('pharmacy:payouts.heldHint'))).toBeVisible()
  await capture('payouts-held')
  await app.tap(t('back'))

  await page.getByRole('tab', { name: t('pharmacy:tabs.complaints') }).click()
  await capture('complaints-empty')
})

test('failed payout and negative balance', async ({
  app,
  page,
  t,
  capture,
}) => {
  await page.route(/\/summary$/, async route => {
    const summary = await (await route.fetch()).json()
    await route.fulfill({ json: { ...summary, balance: -186_000 } })
  })
  await page.route(matchApiPath('/pharmacies/.*/payouts'), async route => {
    const json = await (await route.fetch()).json()
    json.items[0].status = 'failed'
    await route.fulfill({ json })
  })
  await app.signIn(await getSeededCustomer(SEEDED_OWNER_PHONE), '/pharmacy')
  await app.tap(new RegExp(`^${t('pharmacy:payouts.next')}`))
  await expect(app.getText(t('pharmacy:payouts.failedHint'))).toBeVisible()
  await capture('payouts-failed')
  await page.unrouteAll({ behavior: 'ignoreErrors' })
})

test('request a payment', async ({ app, page, t, capture }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await app.tap(t('pharmacy:request.title'))
  await app.typeDigits('186000')
  await capture('request-amount')
  const creation = page.waitForResponse(
    response =>
      response.url().endsWith('/payment-requests') &&
      response.request().method() === 'POST',
  )
  await app.tap(t('pharmacy:request.create'))
  const request = await (await creation).json()
  await capture('request-code', { isMain: true })
  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('pharmacy:request.unconfirmed'))).toBeVisible()
  await capture('request-offline')
  await app.setDevice({ isOffline: false })

  for (const status of ['processing', 'expired'] as const) {
    await page.route('**/payment-requests/*', route =>
      route.fulfill({ json: { ...request, status } }),
    )
    await expect(
      app.getText(t(`pharmacy:request.${status}Title`)),
    ).toBeVisible()
    await capture(`request-${status}`)
  }
  await page.unrouteAll()

  const payment = await payPharmacy(pharmacy, 186_000, {
    qrPayload: request.qrPayload,
  })
  await expect(app.getText(payment.reference)).toBeVisible()
  await capture('request-received', { isMain: true })
})

test('loading and failure', async ({ app, page, t, capture }) => {
  const { owner } = await createApprovedPharmacy()
  const dataUrl = /\/(summary|payments)/
  await page.route(dataUrl, () => {})
  await app.signIn(owner, '/pharmacy')
  await expect(app.getButton(t('pharmacy:request.title'))).toBeVisible()
  await capture('loading')

  await replyWithServerError(page, dataUrl, t('system:errors.unexpected'))
  await page.reload()
  await expect(app.getText(t('errorTitle'))).toBeVisible()
  await capture('error')
})
