import { readFile } from 'node:fs/promises'

import type { WebSocketRoute } from '@playwright/test'

import { formatTime } from '@src/lib/dates'

import { createCustomer } from './support/backend'
import { expect, test } from './support/fixtures'
import { createApprovedPharmacy, payPharmacy } from './support/pharmacies'

test('acceptance 10: the Wallet/Card row shows the amount and time of a payment', async ({
  app,
  page,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  const payment = await payPharmacy(pharmacy, 186_000)
  await app.signIn(owner)

  await page.getByRole('tab', { name: 'Pharmacy' }).click()
  await page.getByRole('tab', { name: 'Wallet/Card' }).click()

  const row = app.getButton(
    new RegExp(`${formatTime(payment.createdAt)} · ${payment.reference}`),
  )
  await expect(row).toContainText('+186,000 ₫')
  await expect(row).toContainText('Received')
})

test('a payment reaches the open screen over the WebSocket, with a banner', async ({
  app,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await expect(app.getText('Live')).toBeVisible()

  await payPharmacy(pharmacy, 54_000)

  await expect(app.getText('Received 54,000 ₫')).toBeVisible()
  await expect(app.getText('Received today · 1 payment')).toBeVisible()
})

test('no payment is missing after the WebSocket server goes away and returns', async ({
  app,
  page,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  const { liveUrl } = await owner.get<{ liveUrl: string }>(
    `/pharmacies/${pharmacy.id}/summary`,
  )
  let isServerUp = true
  let socket: WebSocketRoute | undefined
  await page.routeWebSocket(
    url => url.href.startsWith(liveUrl),
    route => {
      socket = route
      return isServerUp ? route.connectToServer() : route.close()
    },
  )
  await app.signIn(owner, '/pharmacy')
  await expect(app.getText('Live')).toBeVisible()

  isServerUp = false
  await socket?.close()
  await expect(app.getText('Reconnecting')).toBeVisible()
  await payPharmacy(pharmacy, 11_000)
  await expect(app.getText('+11,000 ₫')).toBeVisible()
  isServerUp = true
  await payPharmacy(pharmacy, 22_000)

  await expect(app.getText('Live')).toBeVisible({ timeout: 40_000 })
  await expect(app.getText('+22,000 ₫')).toBeVisible()
})

test('a requested payment turns to Received when the customer pays its code', async ({
  app,
  page,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await app.tap('Request payment')
  await app.typeDigits('72500')
  const creation = page.waitForResponse(
    response =>
      response.url().endsWith('/payment-requests') &&
      response.request().method() === 'POST',
  )
  await app.tap('Show code')
  const { qrPayload } = await (await creation).json()
  await expect(app.getText('Waiting for the customer')).toBeVisible()

  const payment = await payPharmacy(pharmacy, 72_500, { qrPayload })

  await expect(page.getByRole('heading', { name: 'Received' })).toBeVisible()
  await expect(app.getText(payment.reference)).toBeVisible()
})

test('the export keeps its byte order mark and a formula as text', async ({
  app,
  page,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await payPharmacy(pharmacy, 30_000, { note: '=Thuốc ho' })
  await app.signIn(owner, '/pharmacy')

  const download = page.waitForEvent('download')
  await app.tap('Export')

  const content = await readFile(await (await download).path(), 'utf8')
  expect(content).toMatch(/^\uFEFFTime,Reference,/)
  expect(content).toContain(",'=Thuốc ho,Received,30000,30000")
})

test('staff who are removed lose the open screen', async ({ app }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  const accountant = await createCustomer()
  const staffPath = `/pharmacies/${pharmacy.id}/staff`
  await owner.post(staffPath, {
    phone: accountant.phone,
    role: 'accountant',
    confirmation: owner.getConfirmation(),
  })
  await app.signIn(accountant, '/pharmacy')
  await expect(app.getText('Live')).toBeVisible()
  const { items } = await owner.get<{ items: { id: string }[] }>(staffPath)

  await owner.post(`${staffPath}/${items[1].id}/remove`, {
    confirmation: owner.getConfirmation(),
  })

  await expect(app.getText('No pharmacy yet')).toBeVisible()
})
