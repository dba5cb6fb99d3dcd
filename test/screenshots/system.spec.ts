import { buildTransaction } from '@dev/fake-api/core'
import { createCustomer } from '@test/e2e/support/backend'
import { PHOTO_FILE } from '@test/e2e/support/pharmacies'

import { matchApiPath } from './api-routes'
import { expect, test } from './fixtures'

test('unknown link', async ({ app, page, t, capture }) => {
  await page.goto('/no-such-page')
  await expect(app.getText(t('system:notFound.title'))).toBeVisible()
  await capture('not-found')
})

test('ended session', async ({ app, page, t, capture }) => {
  const customer = await createCustomer()
  await app.signIn(customer)
  await expect(app.getText(t('transactions:emptyTitle'))).toBeVisible()
  await customer.post('/auth/sign-out')
  await page.reload()
  await expect(app.getText(t('signIn:sessionExpired'))).toBeVisible()
  await capture('session-expired', { isMain: true })
})

test('rooted phone', async ({ app, page, t, capture }) => {
  await app.setDevice({ isRooted: true })
  await page.goto('/')
  await expect(app.getText(t('system:rooted.title'))).toBeVisible()
  await capture('rooted-warning', { isMain: true })
})

test('Home on a rooted phone', async ({ app, t, capture }) => {
  await app.setDevice({ isRooted: true })
  await app.signIn(await createCustomer())
  await app.tap(t('system:rooted.dismiss'))
  await expect(app.getText(t('system:moneyBlocked.rooted'))).toBeVisible()
  await capture('home-rooted')
})

test('offline without stored data', async ({ app, t, capture }) => {
  await app.setDevice({ isOffline: true })
  await app.signIn(await createCustomer())
  await expect(app.getText(t('offline.noData'))).toBeVisible()
  await capture('offline-no-data')
})

test('crash', async ({ app, page, t, capture }) => {
  // A row throws when it formats this createdAt.
  const items = [buildTransaction({ createdAt: 'invalid' })]
  await page.route(matchApiPath('/transactions'), route =>
    route.fulfill({ json: { items, nextCursor: null } }),
  )
  await app.signIn(await createCustomer())
  await expect(app.getText(t('system:crash.hint'))).toBeVisible()
  await capture('crash', { isMain: true })

  await page.unrouteAll()
  await app.tap(t('retry'))
  await expect(app.getText(t('transactions:emptyTitle'))).toBeVisible()
})

test('recovered photo', async ({ app, t, capture }) => {
  await app.setDevice({
    recoveredPhotoUri: `data:image/png;base64,${PHOTO_FILE.buffer.toString('base64')}`,
  })
  await app.signIn(await createCustomer(), '/profile/verify-id')
  await expect(app.getText(t('uploads:recovered'))).toBeVisible()
  await capture('photo-recovered')

  await app.tap(t('uploads:addLabel', { label: t('profile:submission.photo') }))
  await expect(app.getText(t('uploads:useRecovered'))).toBeVisible()
  await capture('photo-recovered-offer')
})
