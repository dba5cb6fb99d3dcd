import { createCustomer, runOperatorSql } from './support/backend'
import { expect, test as base } from './support/fixtures'
import {
  createNationalId,
  decideSubmission,
  DELAYING_ACCOUNT_NO,
  LOCKED_CARD_NO,
  REFUSING_ACCOUNT_NO,
  transferFixtures,
  UNAVAILABLE_ACCOUNT_NO,
  UNLINKED_CARD_NO,
} from './transfer-driver'

const test = base.extend(transferFixtures)

test('acceptance 2: a transfer above the per-transaction limit is blocked', async ({
  app,
  transfer,
}) => {
  const sender = await createCustomer({ balance: 500_000 })
  await runOperatorSql(
    `SELECT operator.set_wallet_limits('${sender.accountNo}', 200000, 20000000, 100000000)`,
  )
  await app.signIn(sender, '/transfer')

  await transfer.enterRecipient('wallet', (await createCustomer()).accountNo)
  await transfer.enterAmount(300_000)

  await expect(
    app.getText('Your limit is 200,000 ₫ per transaction'),
  ).toBeVisible()
  await expect(app.getButton('Review')).toBeDisabled()
  expect(await sender.getBalance()).toBe(500_000)
})

test('acceptance 12: offline, Transfer is disabled and the cached balance is marked offline', async ({
  app,
  page,
}) => {
  await app.signIn(await createCustomer({ balance: 500_000 }))
  await expect(app.getText(/500,000/)).toBeVisible()

  await app.setDevice({ isOffline: true })
  await expect(app.getButton('Transfer')).toBeDisabled()
  await page.goto('/transfer')

  await expect(app.getText('offline')).toBeVisible()
  await expect(app.getText('500,000 ₫')).toBeVisible()
  await expect(app.getButton(/^Bank account/)).toBeDisabled()
})

test('to a wallet, found by phone', async ({ app, transfer }) => {
  const recipient = await createCustomer({ fullName: 'Trần Minh Quân' })
  await app.signIn(await createCustomer({ balance: 500_000 }))
  await app.tap('Transfer')

  await transfer.enterRecipient('wallet', recipient.phone)
  await expect(app.getText('TR*** QUÂN')).toBeVisible()
  await transfer.review(120_000)
  await transfer.confirm()

  await expect(app.getText('Transfer successful')).toBeVisible()
  expect(await recipient.getBalance()).toBe(120_000)
  await app.tap('Done')
  await expect(app.getText('Trần Minh Quân')).toBeVisible()
  await expect(app.getText(/^380,000/)).toBeVisible()
})

for (const [title, type, number] of [
  ['a health card', 'card', UNLINKED_CARD_NO],
  ['a bank account', 'bankAccount', '0451 0003 4821'],
  ['a bank card', 'bankCard', '9704-3600-0000-1234'],
] as const) {
  test(`to ${title}`, async ({ app, transfer }) => {
    const sender = await createCustomer({ balance: 500_000 })
    await app.signIn(sender, '/transfer')

    await transfer.enterRecipient(type, number)
    await transfer.review(120_000)
    await transfer.confirm()

    await expect(app.getText('Transfer successful')).toBeVisible()
    expect(await sender.get('/transactions?type=transfer')).toMatchObject({
      items: [{ destType: type, amount: 120_000, balanceAfter: 380_000 }],
    })
  })
}

test('to a national ID, held until its holder is verified', async ({
  app,
  page,
  transfer,
}) => {
  const nationalId = createNationalId()
  const recipient = await createCustomer()
  await app.signIn(await createCustomer({ balance: 500_000 }), '/transfer')
  await transfer.enterRecipient('nationalId', nationalId)
  await transfer.review(120_000)
  await transfer.confirm()
  await expect(app.getText('Waiting for the recipient')).toBeVisible()

  await app.signIn(recipient, '/profile')
  await app.tap('Verify my ID')
  await transfer.enterOwnId(nationalId)
  await app.tap('Send for review')
  await expect(app.getText('Pending review')).toBeVisible()
  await decideSubmission(nationalId, 'verify_national_id(submission_id)')

  await expect.poll(() => recipient.getBalance()).toBe(120_000)
  await page.reload()
  await expect(app.getText('Verified')).toBeVisible()
})

test('a transfer that the bank refuses is shown as failed and refunded', async ({
  app,
  transfer,
}) => {
  const sender = await createCustomer({ balance: 500_000 })
  await app.signIn(sender, '/transfer')

  await transfer.enterRecipient('bankAccount', REFUSING_ACCOUNT_NO)
  await transfer.review(120_000)
  await transfer.confirm()

  await expect(app.getText('Transfer failed')).toBeVisible()
  expect(await sender.getBalance()).toBe(500_000)
})

test('a delayed transfer turns successful on the result screen', async ({
  app,
  transfer,
}) => {
  await app.signIn(await createCustomer({ balance: 500_000 }), '/transfer')

  await transfer.enterRecipient('bankAccount', DELAYING_ACCOUNT_NO)
  await transfer.review(120_000)
  await transfer.confirm()

  await expect(app.getText('Waiting for the bank')).toBeVisible()
  await expect(app.getText('Transfer successful')).toBeVisible({
    timeout: 45_000,
  })
})

test('Send again prefills the transfer and warns of the duplicate', async ({
  app,
}) => {
  const sender = await createCustomer({ balance: 500_000 })
  const { id } = await sender.post<{ id: string }>('/transfers', {
    destination: { type: 'wallet', accountNo: (await createCustomer()).phone },
    amount: 120_000,
    confirmation: sender.getConfirmation(),
  })
  await app.signIn(sender, `/transactions/${id}`)

  await app.tap('Send again')
  await app.tap('Continue')
  await app.tap('Review')

  await expect(app.getText(/a short while ago/)).toBeVisible()
  await expect(app.getButton(/^Transfer 120,000/)).toBeEnabled()
})

test('each refused recipient has its own message and keeps the form', async ({
  app,
  page,
  transfer,
}) => {
  const sender = await createCustomer()
  await app.signIn(sender, '/transfer')

  for (const [type, number, message] of [
    ['wallet', '0399999999', /^No Medivi wallet/],
    ['wallet', sender.accountNo, /^This number is your own/],
    ['card', LOCKED_CARD_NO, /locked/],
    ['nationalId', '123456789', /^Nine-digit/],
    ['bankAccount', UNAVAILABLE_ACCOUNT_NO, /^The bank isn't responding/],
  ] as const) {
    await transfer.enterRecipient(type, number)

    await expect(app.getText(message)).toBeVisible()
    const typedNumber = await page.getByRole('textbox').first().inputValue()
    expect(typedNumber.replaceAll(' ', '')).toBe(number)
    await app.tap('Back')
  }
})
