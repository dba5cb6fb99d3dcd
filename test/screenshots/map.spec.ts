import { createCustomer } from '@test/e2e/support/backend'

import { replyWithServerError } from './api-routes'
import { expect, test } from './fixtures'

const SEARCH_URL = /\/pharmacies\?/

test('near me', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/map')
  await expect(app.getText('Nhà thuốc Hồng Phúc')).toBeVisible()
  await capture('near-me', { isMain: true })

  await app.tap(new RegExp(`^${t('map:view.pin', { name: '' })}`))
  await capture('pin-selected')

  await app.tap('10 km')
  await app.tap(t('map:results.expandList'))
  await capture('list-expanded')
  await app.tap(t('map:results.collapseList'))
  await capture('clusters')

  await app.setDevice({ isOffline: true })
  await expect(app.getText(t('common:offline.title'))).toBeVisible()
  await capture('offline')
  await app.setDevice({ isOffline: false })

  for (let pressCount = 0; pressCount < 7; pressCount++) {
    await app.tap(t('map:view.zoomOut'))
  }
  await capture('country')
})

test('province', async ({ app, page, t, capture }) => {
  async function chooseCity(query: string, name: RegExp) {
    await app.tap(new RegExp(`^${t('map:province.label')}`))
    await page.getByLabel(t('map:province.search')).fill(query)
    await app.tap(name)
  }

  await app.setDevice({ location: 'denied' })
  await app.signIn(await createCustomer(), '/map')
  await expect(app.getText('Nhà thuốc Tâm Đức')).toBeVisible()
  await capture('location-denied', { isMain: true })

  await app.tap(new RegExp(`^${t('map:province.label')}`))
  await capture('city-picker')
  await page.getByLabel(t('map:province.search')).fill('gia lai')
  await capture('city-picker-search')
  await page.getByLabel(t('map:province.search')).fill('paris')
  await capture('city-picker-no-match')
  await app.tap(t('common:close'))

  await chooseCity('da nang', /^Đà Nẵng/)
  await app.tap('5 km')
  await capture('province')

  await chooseCity('lao cai', /^Lào Cai/)
  await capture('border')

  await chooseCity('pleiku', /^Pleiku/)
  await expect(app.getText(t('map:results.emptyHint'))).toBeVisible()
  await capture('empty', { isMain: true })
})

for (const [reason, device] of [
  ['disabled', { location: 'disabled' }],
  ['timeout', { location: 'timeout' }],
  ['outsideVietnam', { position: { lat: 48.85, lng: 2.35 } }],
] as const) {
  test(`location ${reason}`, async ({ app, t, capture }) => {
    await app.setDevice(device)
    await app.signIn(await createCustomer(), '/map')
    await expect(app.getText(t(`map:location.${reason}`))).toBeVisible()
    await capture(`location-${reason}`)
  })
}

test('loading and error', async ({ app, page, t, capture }) => {
  await page.route(SEARCH_URL, () => {})
  await app.signIn(await createCustomer(), '/map')
  await expect(app.getText(t('map:results.title', { radius: 3 }))).toBeVisible()
  await capture('loading')

  await replyWithServerError(page, SEARCH_URL, t('system:errors.unexpected'))
  await app.tap('5 km')
  await expect(app.getButton(t('common:retry'))).toBeVisible()
  await capture('error')
})

test('details', async ({ app, t, capture }) => {
  await app.signIn(
    await createCustomer(),
    '/pharmacy-details/10000008?distanceKm=0.53',
  )
  await expect(app.getButton(t('map:details.pay'))).toBeVisible()
  await capture('details', { isMain: true })

  await app.setDevice({ isOffline: true })
  await expect(app.getButton(t('map:details.pay'))).toBeDisabled()
  await capture('details-offline')
})

test('coordinate picker', async ({ app, page, t, capture }) => {
  await app.setDevice({ location: 'denied' })
  await app.signIn(await createCustomer(), '/pharmacies/register')
  await app.tap(t('pharmacy:registration.start'))
  await page.getByLabel(t('pharmacy:form.name')).fill('Nhà thuốc Sao Khuê')
  await app.tap(t('common:continue'))

  await app.tap(new RegExp(`^${t('map:province.label')}`))
  await capture('province-picker')
  await page.getByLabel(t('map:province.search')).fill('da nang')
  await app.tap(/^Đà Nẵng/)

  await app.tap(new RegExp(`^${t('map:picker.label')}`))
  await capture('coordinate-picker', { isMain: true })

  const field = page.getByLabel(t('map:picker.coordinates'), { exact: true })
  await field.fill('https://maps.app.goo.gl/abc')
  await app.tap(t('map:picker.confirm'))
  await app.tap(t('map:picker.useMyLocation'))
  await capture('coordinate-picker-errors')

  await field.fill('16,0722, 108,2150')
  await capture('coordinate-picker-filled')
  await app.tap(t('map:picker.confirm'))
  await capture('coordinate-field')
})
