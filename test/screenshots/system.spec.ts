import { expect, test } from './fixtures'

test('unknown link', async ({ app, page, t, capture }) => {
  await page.goto('/no-such-page')
  await expect(app.getText(t('system:notFound.title'))).toBeVisible()
  await capture('not-found')
})

test('rooted phone', async ({ app, page, t, capture }) => {
  await app.setDevice({ isRooted: true })
  await page.goto('/')
  await expect(app.getText(t('system:rooted.title'))).toBeVisible()
  await capture('rooted-warning', { isMain: true })
})
