import { createCustomer } from '@test/e2e/support/backend'

import { matchApiPath } from './api-routes'
import { expect, test } from './fixtures'

test('guides', async ({ app, page, t, capture }) => {
  await app.signIn(await createCustomer(), '/guides')
  await expect(app.getText(t('content:guides.helpTitle'))).toBeVisible()
  await capture('guides', { isMain: true })
  await page
    .getByRole('tab', { name: t('content:guides.audience.pharmacy') })
    .click()
  await capture('guides-pharmacy')

  await page.goto('/guides/token')
  await expect(app.getText(t('content:guides.helpTitle'))).toBeVisible()
  await capture('guide', { isMain: true })
  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('common:offline.title'))).toBeVisible()
  await expect(app.getText(t('content:guides.articleTitle'))).toBeVisible()
  await capture('guide-offline')
})

test('news', async ({ app, page, t, capture }) => {
  const newsUrl = matchApiPath('/news')
  await page.route(newsUrl, () => {})
  await app.signIn(await createCustomer(), '/news')
  await page.getByRole('progressbar').waitFor()
  await capture('news-loading')

  await page.route(newsUrl, route =>
    route.fulfill({ json: { items: [], nextCursor: null } }),
  )
  await page.reload()
  await expect(app.getText(t('content:news.emptyTitle'))).toBeVisible()
  await capture('news-empty')

  await page.unrouteAll()
  await page.reload()
  await expect(app.getText(t('content:news.read'))).toBeVisible()
  await capture('news', { isMain: true })
  await app.getText(t('content:news.read')).click()
  await capture('news-item')
})

test('feedback', async ({ app, page, t, capture }) => {
  const customer = await createCustomer({ balance: 500_000 })
  const field = page.getByLabel(t('content:feedback.label'))
  await app.signIn(customer, '/feedback')
  await field.waitFor()
  await capture('feedback', { isMain: true })

  const payment = await customer.post<{ id: string }>('/payments', {
    pharmacyCode: '10000008',
    amount: 186_000,
    confirmation: customer.getConfirmation(),
  })
  await page.goto(`/feedback?transactionId=${payment.id}`)
  const text = 'Tôi trả nhầm số tiền, đúng ra là 168.000 đồng. '
  await field.fill(text.repeat(25))
  await capture('feedback-too-long')
  await field.fill(text)
  await capture('feedback-transaction')
  await app.tap(t('content:feedback.send'))
  await expect(app.getText(t('content:feedback.sentTitle'))).toBeVisible()
  await capture('feedback-sent')
})

test('about', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/about')
  await expect(app.getText(t('content:about.tagline'))).toBeVisible()
  await capture('about', { isMain: true })
})

test('removed article', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/guides/removed')
  await expect(app.getText(t('content:article.missingTitle'))).toBeVisible()
  await capture('guide-missing')
})
