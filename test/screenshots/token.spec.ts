import { KEYCHAIN_PREFIX } from '@dev/browser/device-settings'
import {
  createCustomer,
  readSmsCode,
  TEST_PIN,
} from '@test/e2e/support/backend'
import { PAY_PATH } from '@test/e2e/support/card-gateway'

import { matchApiPath } from './api-routes'
import { expect, test } from './fixtures'

const NEW_PIN = '705146'

test('first setup', async ({ app, page, t, capture }) => {
  await app.signIn(await createCustomer({ hasToken: false }), '/token')
  await expect(app.getButton(t('token:intro.first.action'))).toBeVisible()
  await capture('intro', { isMain: true })

  await app.tap(t('token:intro.first.action'))
  await expect(
    page.getByLabel(t('token:setup.nameLabel'), { exact: true }),
  ).not.toBeEmpty()
  await capture('full-name')

  await app.tap(t('common:continue'))
  await app.typeDigits('482')
  await capture('new-pin', { isMain: true })
  await app.typeDigits(`913${NEW_PIN}`)
  await capture('pin-mismatch')

  await app.typeDigits(TEST_PIN + TEST_PIN)
  await expect(app.getText(t('token:setup.doneTitle'))).toBeVisible()
  await capture('done')

  await app.tap(t('common:continue'))
  await expect(app.getText(t('token:code.label'))).toBeVisible()
  await capture('code', { isMain: true })
})

test('new phone and forgotten PIN', async ({ app, page, t, capture }) => {
  const customer = await createCustomer({ balance: 500_000 })
  customer.token = undefined
  await app.signIn(customer, '/token')
  await expect(app.getButton(t('token:intro.move.action'))).toBeVisible()
  await capture('intro-other-phone')

  await app.tap(t('token:sheet.forgotPin'))
  await capture('reset')
  await app.tap(t('token:reset.sendCode'))
  const codeField = page.getByLabel(t('signIn:codeLabel'), { exact: true })
  await codeField.fill('55')
  await capture('reset-code')

  await codeField.fill(await readSmsCode(customer.phone))
  await app.typeDigits(NEW_PIN + NEW_PIN)
  await app.tap(t('common:continue'))
  await expect(app.getText(t('token:code.label'))).toBeVisible()
  await capture('code-restricted')

  await page.goto(PAY_PATH)
  await app.getButton(t('pay:review.changeSource')).waitFor()
  await capture('review-restricted')

  await page.goto('/bank-card/top-up-review?amount=200000')
  await expect(app.getButton(/200[.,]000/)).toBeDisabled()
  await capture('top-up-restricted')
})

test('biometry', async ({ app, page, t, capture }) => {
  await app.setDevice({ biometry: 'fingerprint', isBiometryAccepted: false })
  await app.signIn(await createCustomer({ balance: 500_000 }), '/token')
  await page.getByRole('switch').click()
  await capture('biometry-pin')
  await app.typePin()
  await expect(page.getByRole('switch')).toBeChecked()
  await capture('biometry-on')

  await page.goto(PAY_PATH)
  await app.tap(/186[.,]000/)
  await expect(app.getButton(t('token:biometry.fingerprint'))).toBeVisible()
  await capture('biometry-key')
})

for (const [name, path, textKey] of [
  ['screen', '/token', 'invalidated'],
  ['sheet', PAY_PATH, 'invalidatedInSheet'],
] as const) {
  test(`invalidated biometry on the ${name}`, async ({
    app,
    page,
    t,
    capture,
  }) => {
    const customer = await createCustomer({ balance: 500_000 })
    // The flag without a stored PIN is what remains after the phone's biometry changes.
    await page.evaluate(
      key => localStorage.setItem(key, 'true'),
      `${KEYCHAIN_PREFIX}token-has-pin.${customer.userId}`,
    )
    await app.signIn(customer, path)
    if (name === 'sheet') await app.tap(/186[.,]000/)
    await expect(app.getText(t(`token:biometry.${textKey}`))).toBeVisible()
    await capture(`biometry-invalidated-${name}`, { isMain: name === 'sheet' })
  })
}

test('setup during a payment', async ({ app, t, capture }) => {
  await app.signIn(
    await createCustomer({ balance: 500_000, hasToken: false }),
    PAY_PATH,
  )
  await app.tap(/186[.,]000/)
  await expect(app.getButton(t('token:intro.first.action'))).toBeVisible()
  await capture('intro-during-payment')
})

test('spent codes', async ({ app, page, t, capture }) => {
  await page.route(matchApiPath('/payments$'), route =>
    route.fulfill({
      status: 422,
      json: { code: 'totp_code_spent', message: '' },
    }),
  )
  await app.signIn(await createCustomer({ balance: 500_000 }), PAY_PATH)
  await app.tap(/186[.,]000/)
  await app.typePin()
  await app
    .getText(new RegExp(t('token:sheet.codeSpent', { time: '.+' })))
    .waitFor()
  await capture('code-countdown')
})

test('PIN change', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/token')
  await app.tap(new RegExp(t('token:actions.changePin')))
  await app.typeDigits(TEST_PIN)
  await app.getText(t('token:setup.newPin')).waitFor()
  await app.typeDigits(NEW_PIN)
  await capture('repeated-pin')
  await app.typeDigits(NEW_PIN)
  await expect(app.getText(t('token:setup.changedTitle'))).toBeVisible()
  await capture('pin-changed')
})

test('locked', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/token')
  await app.tap(new RegExp(t('token:actions.changePin')))
  await capture('current-pin')

  await app.typeDigits(NEW_PIN.repeat(7))
  await expect(app.getText(t('token:locked.title'))).toBeVisible()
  await capture('locked')
})
