import { createApprovedPharmacy } from '@test/e2e/support/pharmacies'

import { matchApiPath, replyWithServerError } from './api-routes'
import { expect, test } from './fixtures'

const ANY_ID = '00000000-0000-4000-8000-000000000000'

/** The screens whose own spec does not capture both states. */
const PATHS = {
  'card-book': '/card-book',
  'card-history': '/health-card/history',
  'card-limits': '/health-card/limits',
  card: '/card',
  complaint: `/pharmacy-staff/:id/complaints/${ANY_ID}`,
  guide: '/guides/top-up',
  guides: '/guides',
  news: '/news',
  notifications: '/notifications',
  payouts: '/pharmacy-staff/:id/payouts',
  'pharmacy-details': '/pharmacy-details/10000008',
  'pharmacy-edit': '/pharmacy-staff/:id/edit',
  'pharmacy-payment': `/pharmacy-staff/:id/payments/${ANY_ID}`,
  profile: '/profile',
  'qr-code': '/pharmacy-staff/:id/qr-code',
  staff: '/pharmacy-staff/:id/staff',
  'top-up': '/top-up',
  'wallet-info': '/wallet-info',
}

for (const [name, path] of Object.entries(PATHS)) {
  test(name, async ({ app, page, t, capture }) => {
    const { owner, pharmacy } = await createApprovedPharmacy()
    const anyApiPath = matchApiPath('/(?!dev/)')
    await page.route(anyApiPath, () => {})
    await app.signIn(owner, path.replace(':id', pharmacy.id))
    await page.getByRole('heading').last().waitFor()
    await capture(`${name}-loading`)

    await replyWithServerError(page, anyApiPath, t('system:errors.unexpected'))
    await page.reload()
    await expect(app.getButton(t('retry'))).toBeVisible()
    await capture(`${name}-error`)
  })
}
