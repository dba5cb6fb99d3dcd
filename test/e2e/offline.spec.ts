import { createCustomer } from './support/backend'
import { expect, test } from './support/fixtures'
import { API_URL } from './support/stack'

test('losing and regaining the connection keeps the user on the same screen', async ({
  app,
  page,
  t,
}) => {
  await app.signIn(
    await createCustomer({ balance: 50_000, hasToken: false }),
    '/statement',
  )
  await expect(app.getText(/\+50,000/)).toBeVisible()

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('offline.title'))).toBeVisible()
  await app.setDevice({ isOffline: false })

  await expect(app.getText(t('offline.title'))).toBeHidden()
  await expect(page).toHaveURL('/statement')
})

test('a launch without a connection shows the stored balance', async ({
  app,
  page,
  t,
}) => {
  await app.signIn(await createCustomer({ balance: 50_000, hasToken: false }))
  await expect(app.getText(/^50,000/)).toBeVisible()

  await app.setDevice({ isOffline: true })
  await page.reload()

  await expect(app.getText(t('offline.title'))).toBeVisible()
  await expect(app.getText(/^50,000/)).toBeVisible()
})

test('a server that accepts requests and never answers counts as offline', async ({
  app,
  page,
  t,
}) => {
  await app.signIn(await createCustomer({ balance: 50_000, hasToken: false }))
  await expect(app.getText(/^50,000/)).toBeVisible()

  await page.route(
    ({ port }) => port === new URL(API_URL).port,
    () => {},
  )
  await page.reload()

  await expect(app.getText(t('offline.title'))).toBeVisible({ timeout: 60_000 })
  await expect(app.getText(/^50,000/)).toBeVisible()
})
