import { createCustomer, getSeededCustomer } from '@test/e2e/support/backend'
import {
  createNationalId,
  decideSubmission,
  DELAYING_ACCOUNT_NO,
  LOCKED_CARD_NO,
  REFUSING_ACCOUNT_NO,
  transferFixtures,
  UNAVAILABLE_ACCOUNT_NO,
  UNLINKED_CARD_NO,
} from '@test/e2e/transfer-driver'

import { expect, test as base } from './fixtures'

const test = base.extend(transferFixtures)

const BALANCE = 2_436_500
const PERSONAL_VIETQR =
  '00020101021238560010A0000007270126000697043601120451000348210208QRIBFTTA530370454062500005802VN62140810Tien thuoc63049B53'

test('destinations', async ({ app, page, t, capture }) => {
  await app.signIn(await createCustomer(), '/transfer')
  await expect(app.getText(t('transfer:recent.emptyTitle'))).toBeVisible()
  await capture('destination-empty')

  const customer = await getSeededCustomer()
  await page.route('**/transfers/recent-recipients', () => {})
  await app.signIn(customer, '/transfer')
  await expect(app.getText(t('transfer:balance'))).toBeVisible()
  await capture('destination-loading')

  await page.unrouteAll()
  await page.reload()
  await expect(app.getText('Trần Minh Quân')).toBeVisible()
  await capture('destination', { isMain: true })

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('common:offline.badge'))).toBeVisible()
  await expect(app.getText(t('transfer:recent.title'))).toBeVisible()
  await capture('destination-offline')
})

test('recipients', async ({ app, page, t, transfer, capture }) => {
  const recipient = await createCustomer({ fullName: 'Trần Minh Quân' })
  await app.signIn(await createCustomer(), '/transfer')

  for (const [name, type, number] of [
    ['wallet', 'wallet', recipient.accountNo],
    ['wallet-unknown', 'wallet', '0399 999 999'],
    ['health-card', 'card', UNLINKED_CARD_NO],
    ['health-card-locked', 'card', LOCKED_CARD_NO],
    ['bank-card', 'bankCard', '9704360000001234'],
    ['bank-unavailable', 'bankAccount', UNAVAILABLE_ACCOUNT_NO],
    ['national-id-nine-digits', 'nationalId', '123456789'],
  ] as const) {
    const lookup = page.waitForResponse('**/transfers/lookup')
    await transfer.enterRecipient(type, number)
    await lookup
    await capture(`recipient-${name}`)
    await app.tap(t('common:back'))
  }

  await page.route('**/transfers/lookup', () => {})
  await transfer.enterRecipient('wallet', '0987 654 321')
  await capture('recipient-checking')
})

test('bank account', async ({ app, t, transfer, capture }) => {
  await app.signIn(await createCustomer({ balance: BALANCE }), '/transfer')
  await transfer.chooseType('bankAccount')
  await app.tap(t('transfer:recipient.check'))
  await capture('bank-account-required')

  await app.tap(new RegExp(`^${t('transfer:bank.label')}: `))
  await capture('bank-picker', { isMain: true })
  await transfer.fillField(t('transfer:bank.search'), 'xyz')
  await capture('bank-picker-no-match')
  await transfer.fillField(t('transfer:bank.search'), 'vcb')
  await app.tap('Vietcombank')
  await transfer.fillField(
    t('transfer:destinations.bankAccount.field'),
    '045100034821',
  )
  await expect(app.getButton(t('common:continue'))).toBeVisible()
  await capture('recipient-bank-account', { isMain: true })

  await transfer.enterAmount(300_000)
  await capture('amount')
  await app.tap(t('pay:amount.review'))
  await capture('review', { isMain: true })
  await transfer.confirm()
  await expect(app.getText(t('pay:result.success.transfer'))).toBeVisible()
  await capture('result-success')
})

for (const [status, accountNo] of [
  ['failed', REFUSING_ACCOUNT_NO],
  ['pending', DELAYING_ACCOUNT_NO],
] as const) {
  test(`${status} result`, async ({ app, t, transfer, capture }) => {
    await app.signIn(await createCustomer({ balance: BALANCE }), '/transfer')
    await transfer.enterRecipient('bankAccount', accountNo)
    await transfer.review(300_000)
    await transfer.confirm()
    await expect(app.getText(t(`pay:result.${status}.transfer`))).toBeVisible()
    await capture(`result-${status}`)
  })
}

test('national ID', async ({ app, t, transfer, capture }) => {
  await app.signIn(await createCustomer({ balance: BALANCE }), '/transfer')
  await transfer.enterRecipient('nationalId', createNationalId())
  await capture('recipient-national-id', { isMain: true })
  await transfer.review(300_000)
  await capture('review-national-id')
  await transfer.confirm()
  await expect(app.getButton(t('transfer:claim.share'))).toBeVisible()
  await capture('result-held', { isMain: true })
})

test('scanned code', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer({ balance: BALANCE }), '/pay')
  await app.scanCode(PERSONAL_VIETQR)
  await expect(app.getButton(t('common:continue'))).toBeVisible()
  await capture('recipient-scanned')
  await app.tap(t('common:continue'))
  await capture('review-scanned')
})

test('profile', async ({ app, page, t, transfer, capture }) => {
  const nationalId = createNationalId()
  async function expectStatus(
    status: 'none' | 'pending' | 'rejected' | 'verified',
  ) {
    await expect(
      app.getText(t(`profile:identity.${status}.title`)),
    ).toBeVisible()
    await capture(`profile-${status}`, { isMain: status === 'pending' })
  }

  await app.signIn(await createCustomer(), '/profile')
  await expectStatus('none')
  await app.tap(t('profile:name.editLabel'))
  await capture('profile-name')
  await app.tap(t('common:close'))

  await app.tap(t('profile:identity.none.action'))
  await capture('verify-id', { isMain: true })
  await app.tap(t('profile:submission.submit'))
  await capture('verify-id-required')
  await transfer.enterOwnId(nationalId)
  await capture('verify-id-filled')
  await app.tap(t('profile:submission.submit'))
  await expectStatus('pending')

  await decideSubmission(
    nationalId,
    "reject_national_id(submission_id, 'Ảnh bị lóa, không đọc được số.')",
  )
  await page.reload()
  await expectStatus('rejected')

  await app.tap(t('profile:identity.rejected.action'))
  await transfer.enterOwnId(nationalId)
  await app.tap(t('profile:submission.submit'))
  await expect(app.getText(t('profile:identity.pending.title'))).toBeVisible()
  await decideSubmission(nationalId, 'verify_national_id(submission_id)')
  await page.reload()
  await expectStatus('verified')
})
