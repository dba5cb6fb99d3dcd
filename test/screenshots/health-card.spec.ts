import type { Page } from '@playwright/test'
import type { i18n } from 'i18next'

import type { AppDriver } from '@test/e2e/support/app-driver'
import {
  createCustomer,
  getSeededCustomer,
  runOperatorSql,
} from '@test/e2e/support/backend'
import { PAY_PATH } from '@test/e2e/support/card-gateway'
import {
  createCardholder,
  issueCard,
  presentCard,
} from '@test/e2e/support/health-cards'

import { expect, test } from './fixtures'

const SEEDED_CARD_NO = '8401000000000317'
const NEW_PASSWORD = '731902'

function hideReaderPanel(page: Page) {
  return page.addStyleTag({
    content: '[data-testid="card-reader-panel"] { display: none }',
  })
}

/** Types the card password and the PIN, then taps the card. */
async function confirmWithCard(
  { app, page, t }: { app: AppDriver; page: Page; t: i18n['t'] },
  cardNo: string,
  password: string,
) {
  await app.typeDigits(password)
  await expect(app.getText(t('token:sheet.title'))).toBeVisible()
  await app.typePin()
  await presentCard(page, cardNo)
}

/** Holds back the responses from `path` until the returned function is called. */
async function holdResponses(page: Page, path: string): Promise<() => void> {
  let release = () => {}
  const released = new Promise<void>(resolve => (release = resolve))
  await page.route(`**${path}`, route => released.then(() => route.fallback()))
  return release
}

test('linked card, taps and histories', async ({ app, page, t, capture }) => {
  await page.clock.install()
  const releaseCard = await holdResponses(page, '/health-card')
  await app.signIn(await getSeededCustomer(), '/card')
  await hideReaderPanel(page)
  await expect(app.getText(t('healthCard:title'))).toBeVisible()
  await capture('loading')
  releaseCard()
  await expect(app.getText(t('healthCard:status.linked'))).toBeVisible()
  await capture('linked', { isMain: true })

  await app.tap(t('healthCard:actions.read'))
  await capture('tap-waiting', { isMain: true })
  for (const [label, scenario, failure] of [
    [SEEDED_CARD_NO, 'Remove early', 'removed'],
    [SEEDED_CARD_NO, 'Wrong keys', 'notVerified'],
    ['Bus pass', 'Hold still', 'wrongCard'],
  ] as const) {
    await presentCard(page, label, scenario)
    await expect(
      app.getText(t(`healthCard:tap.${failure}.title`)),
    ).toBeVisible()
    await capture(`tap-${failure}`)
    await app.tap(t('healthCard:tap.retry'))
  }
  const releaseRead = await holdResponses(page, '/health-card/read')
  await presentCard(page, SEEDED_CARD_NO)
  await capture('tap-reading')
  // The sheet closes itself shortly after Done.
  await page.clock.pauseAt(Date.now() + 2000)
  releaseRead()
  await app.getText(t('healthCard:tap.done.message')).waitFor()
  await capture('tap-done')
  await page.clock.resume()
  await expect(app.getText(t('healthCard:details.title'))).toBeVisible()
  await capture('details', { isMain: true })
  await app.tap(t('common:back'))

  for (const kind of ['financial', 'nonFinancial'] as const) {
    await app.tap(t(`healthCard:actions.${kind}History`))
    await expect(page.getByRole('progressbar')).toHaveCount(0)
    await capture(`history-${kind}`, { isMain: true })
    await app.tap(t('common:back'))
  }
  await app.tap(new RegExp(`^${t('healthCard:actions.limits')}`))
  await capture('limits', { isMain: true })
  await app.tap(new RegExp(`: ${t('healthCard:limits.dailyLimit')}$`))
  await capture('limits-options')
})

test('linking', async ({ app, page, t, capture }) => {
  const customer = await createCustomer()
  const card = await issueCard(customer)
  await app.signIn(customer, '/card')
  await hideReaderPanel(page)
  await expect(app.getText(t('healthCard:unlinked.title'))).toBeVisible()
  await capture('not-linked', { isMain: true })
  await app.tap(t('healthCard:actions.read'))
  await presentCard(page, card.cardNo)
  await expect(app.getText(t('healthCard:details.title'))).toBeVisible()
  await capture('details-not-linked')
  await app.tap(t('healthCard:actions.link'))
  await capture('link-password', { isMain: true })
  await confirmWithCard({ app, page, t }, card.cardNo, card.password)
  await expect(app.getText(t('healthCard:link.doneTitle'))).toBeVisible()
  await capture('link-done')
  await app.tap(t('common:done'))
  await app.tap(t('healthCard:actions.financialHistory'))
  await expect(
    app.getText(t('healthCard:history.financial.emptyTitle')),
  ).toBeVisible()
  await capture('history-empty')
  await app.tap(t('common:back'))
  await app.tap(t('healthCard:actions.unlink'))
  await capture('unlink')
})

test('load and move to the wallet', async ({ app, page, t, capture }) => {
  const { customer, card } = await createCardholder(640_000)
  await app.signIn(customer, '/card')
  await hideReaderPanel(page)
  await app.tap(t('healthCard:actions.load'))
  await app.typeDigits('300000')
  await capture('load-amount')
  await app.tap(t('pay:amount.review'))
  await capture('load-review', { isMain: true })
  await app.tap(/ 300.000/)
  await expect(app.getText(t('token:sheet.title'))).toBeVisible()
  await app.typePin()
  await presentCard(page, card.cardNo, 'Remove late')
  await expect(
    app.getText(t('healthCard:notice.notUpdatedTitle')),
  ).toBeVisible()
  await capture('load-result-removed-late')
  await app.tap(t('common:done'))

  await app.tap(t('healthCard:actions.toWallet'))
  await capture('to-wallet-amount', { isMain: true })
  await app.typeDigits('50000')
  await app.tap(t('pay:amount.review'))
  await capture('to-wallet-review')
  await app.tap(/^\S+ 50.000/)
  for (const [password, name] of [
    [NEW_PASSWORD, 'password-sheet'],
    [card.password, 'password-sheet-wrong'],
  ] as const) {
    await expect(app.getText(t('healthCard:password.title'))).toBeVisible()
    await capture(name)
    await confirmWithCard({ app, page, t }, card.cardNo, password)
  }
  await expect(app.getButton(t('common:done'))).toBeVisible()
  await capture('to-wallet-result')
})

test('withdrawal', async ({ app, page, t, capture }) => {
  const { customer, card } = await createCardholder(640_000)
  await app.signIn(customer, '/card')
  await hideReaderPanel(page)
  await app.tap(t('healthCard:actions.withdraw'))
  await capture('withdraw-account')
  await app.tap(new RegExp(`^${t('transfer:bank.label')}: `))
  await app.getText('Vietcombank').click()
  await page
    .getByLabel(t('transfer:destinations.bankAccount.field'), { exact: true })
    .fill('0451 0003 4821')
  await app.tap(t('common:continue'))
  await app.typeDigits('60000')
  await app.tap(t('pay:amount.review'))
  await capture('withdraw-review')
  await app.tap(/^\S+ 60.000/)
  await expect(app.getText(t('healthCard:password.title'))).toBeVisible()
  await confirmWithCard({ app, page, t }, card.cardNo, card.password)
  await expect(app.getButton(t('common:done'))).toBeVisible()
  await capture('withdraw-result')
})

test('payment', async ({ app, page, t, capture }) => {
  const { customer, card } = await createCardholder(640_000)
  await app.signIn(customer, PAY_PATH)
  await hideReaderPanel(page)
  await app.tap(t('pay:review.changeSource'))
  await capture('pay-sources')
  await page.getByRole('radio', { name: t('healthCard:title') }).click()
  await capture('pay-review')
  await app.tap(/186[.,]000/)
  await app.typePin()
  await page.route('**/taps', route => route.abort(), { times: 1 })
  await presentCard(page, card.cardNo)
  await app.getText(t('healthCard:tap.unreachable.title')).waitFor()
  await capture('tap-unreachable')
  await app.tap(t('healthCard:tap.retry'))
  const json = { code: 'health_card_tap_expired', message: '' }
  await page.route('**/taps', route => route.fulfill({ status: 422, json }), {
    times: 1,
  })
  await presentCard(page, card.cardNo)
  await app.getText(t('healthCard:tap.timeout.title')).waitFor()
  await capture('tap-timeout')
  await app.tap(t('healthCard:tap.retry'))
  await presentCard(page, card.cardNo)
  await expect(app.getText(t('pay:result.success.payment'))).toBeVisible()
  await capture('pay-result')
})

test('password change', async ({ app, page, t, capture }) => {
  const { customer, card } = await createCardholder()
  await app.signIn(customer, '/card')
  await app.tap(t('healthCard:actions.changePassword'))
  await capture('change-password')
  await app.typeDigits(card.password + card.password)
  await capture('change-password-unchanged')
  await app.typeDigits(NEW_PASSWORD + NEW_PASSWORD)
  await presentCard(page, card.cardNo)
  await expect(
    app.getText(t('healthCard:changePassword.doneTitle')),
  ).toBeVisible()
  await capture('change-password-done')
})

test('unavailable states', async ({ app, page, t, capture }) => {
  const { customer, card } = await createCardholder(
    9_850_000,
    'Tôn Nữ Nguyễn Thị Phương Hường',
  )
  await app.setDevice({ nfc: 'disabled' })
  await app.signIn(customer, '/card')
  await expect(app.getText(t('healthCard:notice.nfcOffTitle'))).toBeVisible()
  await capture('nfc-off')

  await page.goto(PAY_PATH)
  await app.tap(t('pay:review.changeSource'))
  await page.getByRole('radio', { name: t('healthCard:title') }).click()
  await app.tap(/186[.,]000/)
  await app.typePin()
  await app.getText(t('healthCard:tap.disabled.message')).waitFor()
  await capture('tap-disabled')

  await app.setDevice({ nfc: 'unsupported' })
  await page.goto('/card')
  await expect(app.getText(t('healthCard:notice.noNfcTitle'))).toBeVisible()
  await capture('no-nfc')

  await app.setDevice({ nfc: 'enabled', isOffline: true })
  await page.goto('/card')
  await expect(app.getText(t('common:offline.title'))).toBeVisible()
  await capture('offline')

  await runOperatorSql(`SELECT operator.lock_health_card('${card.cardNo}')`)
  await app.setDevice({ isOffline: false })
  await page.goto('/card')
  await expect(app.getText(t('healthCard:notice.lockedTitle'))).toBeVisible()
  await capture('locked', { isMain: true })
})
