import { buildTransaction, buildWallet } from '@dev/fake-api/core'
import type { Transaction } from '@src/api/transactions'
import {
  createCustomer,
  createPhoneNumber,
  getSeededCustomer,
} from '@test/e2e/support/backend'

import { matchApiPath, replyWithServerError } from './api-routes'
import { expect, test } from './fixtures'

const BANK_TRANSFER: Partial<Transaction> = {
  type: 'transfer',
  destType: 'bankAccount',
  destRef: '045100034821',
  counterpartyName: 'LE THI LAN',
  counterpartyDetail: 'Vietcombank •••• 4821',
  amount: 500_000,
}

const DETAIL_STATES: Record<string, Partial<Transaction>> = {
  payment: {
    counterpartyDetail: '42 Hàng Bông, Hoàn Kiếm, Hà Nội',
    note: 'Đơn thuốc 1042',
    balanceAfter: 2_250_500,
  },
  received: {
    type: 'transfer',
    direction: 'in',
    destType: 'wallet',
    destRef: '6811930402',
    counterpartyName: 'Trần Minh Quân',
  },
  'pending-bank': { ...BANK_TRANSFER, status: 'pending' },
  'pending-claim': {
    type: 'transfer',
    destType: 'nationalId',
    destRef: '001085012345',
    counterpartyName: '',
    status: 'pending',
    expiresAt: '2027-01-17T02:12:00Z',
  },
  failed: { ...BANK_TRANSFER, status: 'failed', failureReason: 'declined' },
  reversed: { status: 'reversed' },
}

const LOADING_PATHS = {
  detail: '/transactions/any',
  'wallet-info': '/wallet-info',
  'top-up': '/top-up',
  'bank-card-top-up': '/bank-card/top-up',
}

test('sign-in', async ({ app, page, t, capture }) => {
  await page.goto('/')
  const phoneField = page.getByLabel(t('signIn:phoneLabel'))
  await phoneField.waitFor()
  await capture('sign-in-empty')
  await phoneField.fill('0912 345 678')
  await capture('sign-in-phone', { isMain: true })

  await phoneField.fill('024 3829 1291')
  await app.tap(t('signIn:sendCode'))
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('sign-in-phone-refused')

  await phoneField.fill(createPhoneNumber())
  await app.tap(t('signIn:sendCode'))
  const codeField = page.getByLabel(t('signIn:codeLabel'))
  await codeField.fill('481')
  await capture('sign-in-code', { isMain: true })

  await codeField.fill('000000')
  await expect(page.getByRole('alert')).toBeVisible()
  await capture('sign-in-code-refused')
})

test('Home, wallet info and the top-up guide', async ({
  app,
  page,
  t,
  capture,
}) => {
  await app.signIn(await getSeededCustomer())
  await expect(app.getText(/ · .*\d\d:\d\d$/)).toBeVisible()
  await capture('home', { isMain: true })

  await app.tap(new RegExp(t('wallet:info.title')))
  await capture('wallet-info', { isMain: true })
  await app.tap(t('back'))

  await app.tap(t('wallet:topUpGuide'))
  await expect(app.getText(t('wallet:topUp.qrHint'))).toBeVisible()
  await capture('top-up', { isMain: true })
  await app.tap(t('copyLabel', { label: t('wallet:topUp.transferNote') }))
  await app
    .getButton(t('wallet:topUp.share'))
    .evaluate(button => button.scrollIntoView())
  await capture('top-up-guide')

  await page.goto('/')
  await app.tap(t('wallet:hideBalance'))
  await capture('home-balance-hidden')
})

test('Home without history', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer())
  await expect(app.getText(t('transactions:emptyTitle'))).toBeVisible()
  await capture('home-empty')

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('offline.title'))).toBeVisible()
  await capture('home-offline', { isMain: true })
})

test('Home with a locked wallet, a long name and a nine-digit balance', async ({
  app,
  page,
  t,
  capture,
}) => {
  const wallet = buildWallet({
    status: 'locked',
    balance: 987_654_321,
    holderName: 'Công Tằng Tôn Nữ Nguyễn Thị Phương Thảo',
  })
  await page.route(matchApiPath('/wallet$'), route =>
    route.fulfill({ json: wallet }),
  )
  await app.signIn(await getSeededCustomer())
  await expect(app.getText(t('wallet:lockedTitle'))).toBeVisible()
  await capture('home-locked', { isMain: true })

  await app.tap(new RegExp(t('wallet:info.title')))
  await capture('wallet-info-locked')
})

test('loading and failure', async ({ app, page, t, capture }) => {
  const walletData = matchApiPath('/(wallet|transactions)')
  await page.route(walletData, () => {})
  await app.signIn(await createCustomer())
  await expect(app.getText(t('wallet:balance'))).toBeVisible()
  await capture('home-loading')
  await app.tap(t('transactions:statement.title'))
  await capture('statement-loading')
  for (const [name, path] of Object.entries(LOADING_PATHS)) {
    await page.goto(path)
    await page.getByRole('progressbar').last().waitFor()
    await capture(`${name}-loading`)
  }

  await replyWithServerError(page, walletData, t('system:errors.unexpected'))
  await page.goto('/')
  await expect(app.getText(t('errorTitle'))).toBeVisible()
  await capture('home-error')
  await app.tap(t('transactions:statement.title'))
  await capture('statement-error')
  await page.goto(LOADING_PATHS.detail)
  await expect(app.getText(t('errorTitle'))).toBeVisible()
  await capture('detail-error')
})

test('statement', async ({ app, page, t, capture }) => {
  await app.signIn(await getSeededCustomer(), '/statement')
  await expect(app.getText(/ · \d\d:\d\d$/)).toBeVisible()
  await capture('statement', { isMain: true })

  await app.tap(
    t('transactions:statement.typeLabel', {
      type: t('transactions:statement.allTypes'),
    }),
  )
  await capture('statement-types')
  await page.getByRole('radio', { name: t('transactions:types.pay') }).click()

  await app.tap(t('dateRange.label', { range: t('dateRange.allTime') }))
  await capture('statement-periods')
  await page.getByRole('radio', { name: t('dateRange.custom') }).click()
  await capture('statement-dates')
  await app.tap(t('dateRange.apply'))
  await expect(app.getText(/ · \d\d:\d\d$/)).toBeVisible()
  await capture('statement-filtered')

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('offline.title'))).toBeVisible()
  await capture('statement-offline')
})

test('statement without a match', async ({ app, page, t, capture }) => {
  await app.signIn(await createCustomer(), '/statement')
  await expect(app.getText(t('transactions:emptyTitle'))).toBeVisible()
  await capture('statement-empty')

  await app.tap(t('dateRange.label', { range: t('dateRange.allTime') }))
  await page.getByRole('radio', { name: t('dateRange.lastMonth') }).click()
  await expect(
    app.getText(t('transactions:statement.noMatchTitle')),
  ).toBeVisible()
  await capture('statement-no-match')
})

test('transaction detail', async ({ app, page, capture }) => {
  const customer = await createCustomer()
  for (const [name, overrides] of Object.entries(DETAIL_STATES)) {
    const transaction = buildTransaction(overrides)
    const path = `/transactions/${name}`
    await page.route(matchApiPath(path), route =>
      route.fulfill({ json: transaction }),
    )
    await app.signIn(customer, path)
    await expect(app.getText(transaction.reference)).toBeVisible()
    await capture(`detail-${name}`, { isMain: name === 'payment' })
  }
})

test('More', async ({ app, t, capture }) => {
  await app.signIn(await getSeededCustomer(), '/more')
  await expect(app.getText(/^0\d{3} /)).toBeVisible()
  await capture('more', { isMain: true })

  await app.tap(new RegExp(`^${t('more:language')}`))
  await capture('language')
  await app.tap(t('back'))

  await app.tap(t('more:signOut'))
  await capture('sign-out')
})
