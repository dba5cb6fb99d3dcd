import type { AppDriver } from './support/app-driver'
import { createCustomer, runOperatorSql } from './support/backend'
import { expect, test } from './support/fixtures'
import {
  createCardholder,
  getLinkedCard,
  issueCard,
  presentCard,
} from './support/health-cards'

const WRONG_PASSWORD = '902817'

async function reviewAmount(app: AppDriver, amount: number) {
  await app.typeDigits(String(amount))
  await app.tap('Review')
  await app.tap(/^(Load|Move|Withdraw) \d/)
}

async function enterSecrets(app: AppDriver, cardPassword: string) {
  await expect(app.getText('Enter the card password')).toBeVisible()
  await app.typeDigits(cardPassword)
  await enterPin(app)
}

async function enterPin(app: AppDriver) {
  await expect(app.getText('Enter your token PIN')).toBeVisible()
  await app.typePin()
}

test('acceptance 4: a tap shows the holder, balance and records, and logs a read', async ({
  app,
  page,
}) => {
  const { customer, card } = await createCardholder(
    100_000,
    'Tôn Nữ Nguyễn Thị Phương Hường',
  )
  await app.signIn(customer, '/card')

  await app.tap('Tap card')
  await presentCard(page, card.cardNo)

  await expect(app.getText('Card details')).toBeVisible()
  await expect(app.getText('Tôn Nữ Nguyễn Thị Phương Hường')).toBeVisible()
  await expect(app.getText('100,000 ₫')).toBeVisible()
  await expect(app.getText('+100,000 ₫')).toBeVisible()
  await app.tap('Back')
  await app.tap('Non-financial history')
  await expect(app.getText('Card read')).toBeVisible()
})

test('acceptance 5: moving 50,000 to the wallet shows in both statements', async ({
  app,
  page,
}) => {
  const { customer, card } = await createCardholder(100_000)
  await app.signIn(customer, '/card')

  await app.tap('To wallet')
  await reviewAmount(app, 50_000)
  await enterSecrets(app, card.password)
  await presentCard(page, card.cardNo)

  await expect(app.getText('The card now holds 50,000 ₫.')).toBeVisible()
  await app.tap('Done')
  await expect(app.getText('50,000 ₫')).toBeVisible()
  await app.tap('Financial history')
  await expect(app.getText('−50,000 ₫')).toBeVisible()
  await page.goto('/statement')
  await expect(app.getText('+50,000 ₫')).toBeVisible()
  expect(await customer.getBalance()).toBe(550_000)
})

test('acceptance 6: five wrong passwords lock the card', async ({
  app,
  page,
}) => {
  const { customer, card } = await createCardholder()
  await app.signIn(customer, '/card')
  await app.tap('To wallet')
  await reviewAmount(app, 50_000)

  for (const remainingAttempts of [4, 3, 2, 1, 0]) {
    await enterSecrets(app, WRONG_PASSWORD)
    await presentCard(page, card.cardNo)
    const expected = remainingAttempts
      ? `Wrong card password. Attempts left: ${remainingAttempts}.`
      : 'This card is locked'
    await expect(app.getText(expected)).toBeVisible()
  }

  await page.goto('/card')
  await expect(app.getText('Locked')).toBeVisible()
  await expect(app.getButton('Load')).toBeDisabled()
  expect(await getLinkedCard(customer)).toMatchObject({
    status: 'locked',
    balance: 100_000,
  })
})

test('a new card is read, linked with its SMS password and unlinked', async ({
  app,
  page,
}) => {
  const customer = await createCustomer()
  const card = await issueCard(customer)
  await app.signIn(customer, '/card')
  await app.tap('Tap card')
  await presentCard(page, card.cardNo)
  await expect(app.getText('No records yet')).toBeVisible()

  await app.tap('Link card')
  await enterSecrets(app, card.password)
  await presentCard(page, card.cardNo)
  await expect(app.getText('Card linked')).toBeVisible()
  await app.tap('Done')
  await app.tap('Unlink card')
  await app.tap('Unlink')
  await enterPin(app)

  await expect(app.getText('Link your health card')).toBeVisible()
  expect(await getLinkedCard(customer)).toBeNull()
})

test('a load survives failed taps and a card removed late, and moves money once', async ({
  app,
  page,
}) => {
  const { customer, card } = await createCardholder(100_000)
  const otherCard = await issueCard(customer)
  await app.signIn(customer, '/card')
  await app.tap('Load')
  await reviewAmount(app, 200_000)
  await enterPin(app)

  for (const [label, scenario, expected] of [
    [card.cardNo, 'Remove early', 'Card removed too early'],
    [card.cardNo, 'Wrong keys', 'Card could not be verified'],
    [otherCard.cardNo, 'Hold still', 'This is a different card'],
  ] as const) {
    await presentCard(page, label, scenario)
    await expect(app.getText(expected)).toBeVisible()
    await app.tap('Try again')
  }
  await presentCard(page, card.cardNo, 'Remove late')

  await expect(app.getText('The card updates at its next tap')).toBeVisible()
  await app.tap('Done')
  await app.tap('Tap card')
  await presentCard(page, card.cardNo)
  await expect(app.getText('+200,000 ₫')).toBeVisible()
  await expect(app.getText('300,000 ₫')).toBeVisible()
  expect(await customer.getBalance()).toBe(300_000)
})

test('the linked card pays a pharmacy', async ({ app, page }) => {
  const { customer, card } = await createCardholder(100_000)
  await app.signIn(customer, '/pay')
  await app.scanCode('medivi://pay?pharmacy=10000008&amount=86000')
  await app.tap('Change how you pay')
  await app.getText(/^Health card ••••/).click()

  await app.tap(/^Pay 86,000/)
  await enterPin(app)
  await presentCard(page, card.cardNo)

  await expect(app.getText('Payment successful')).toBeVisible()
  expect(await getLinkedCard(customer)).toMatchObject({ balance: 14_000 })
  expect(await customer.getBalance()).toBe(500_000)
})

test('a withdrawal reaches a bank account', async ({ app, page }) => {
  const { customer, card } = await createCardholder(100_000)
  await app.signIn(customer, '/card')
  await app.tap('Withdraw')
  await app.tap(/^Bank: /)
  await app.getText('Vietcombank').click()
  await page
    .getByLabel('Account number', { exact: true })
    .fill('0451 0003 4821')
  await app.tap('Continue')

  await reviewAmount(app, 60_000)
  await enterSecrets(app, card.password)
  await presentCard(page, card.cardNo)

  await expect(app.getText('The card now holds 40,000 ₫.')).toBeVisible()
  expect(await getLinkedCard(customer)).toMatchObject({ balance: 40_000 })
})

test('a card that the operator locks cannot be read', async ({ app, page }) => {
  const customer = await createCustomer()
  const card = await issueCard(customer)
  await runOperatorSql(`SELECT operator.lock_health_card('${card.cardNo}')`)
  await app.signIn(customer, '/card')

  await app.tap('Tap card')
  await presentCard(page, card.cardNo)

  await expect(app.getText(/^This health card is locked/)).toBeVisible()
})
