import type { Locator, Page } from '@playwright/test'

import { createCustomer } from './support/backend'
import { expect, test } from './support/fixtures'

// The seed also has a suspended pharmacy at 1.2 km and two approved ones beyond 5 km.
const DA_NANG_ROWS = [
  /Đông Đô.*730\sm/,
  /Hạnh Phúc.*750\sm/,
  /Khánh Linh.*800\sm/,
  /Việt Hà.*860\sm/,
  /Phương Thảo.*1\skm/,
  /An Tâm.*1\.3\skm/,
  /Hoàng Gia.*2\.8\skm/,
  /Phúc Lộc.*3\skm/,
  /Sao Khuê.*3\.1\skm/,
]

function getRows(page: Page): Locator {
  return page.getByTestId('pharmacy-row')
}

function getPins(page: Page): Locator {
  return page.getByRole('button', { name: /^Pin: / })
}

async function getCenter(locator: Locator) {
  const box = await locator.boundingBox()
  if (!box) throw new Error(`${locator} has no bounding box`)
  return { x: box.x + box.width / 2, y: box.y + box.height / 2 }
}

test('acceptance 8: a province search lists the approved pharmacies within 5 km, nearest first', async ({
  app,
  page,
}) => {
  await app.setDevice({ location: 'denied' })
  await app.signIn(await createCustomer(), '/map')
  await expect(app.getText('No location access')).toBeVisible()

  await app.tap(/^Province or city/)
  await page.getByLabel('Search by old or new name').fill('da nang')
  await app.tap(/^Đà Nẵng/)
  await app.tap('5 km')

  await expect(app.getText('9 pharmacies within 5 km')).toBeVisible()
  await expect(getRows(page)).toHaveText(DA_NANG_ROWS)
})

test('the chosen city survives a restart', async ({ app, page }) => {
  await app.setDevice({ location: 'denied' })
  await app.signIn(await createCustomer(), '/map')
  await app.tap(/^Province or city/)
  await page.getByLabel('Search by old or new name').fill('vung tau')
  await app.tap(/^Bà Rịa/)

  await page.reload()

  await expect(app.getButton('Province or city: Bà Rịa')).toBeVisible()
})

test("a pin scrolls its row into view, and the row leads to the pharmacy's payment", async ({
  app,
  page,
}) => {
  await app.signIn(await createCustomer({ balance: 100_000 }), '/map')
  // The farthest pharmacy within 3 km of the preview's position.
  const name = 'Nhà thuốc Bảo An'
  const row = getRows(page).filter({ hasText: name })

  await app.tap(`Pin: ${name}`)

  await expect(row).toBeInViewport({ ratio: 0.9 })
  await row.click()
  await app.tap('Pay this pharmacy')
  await expect(page).toHaveURL(/\/pay\b/)
  await expect(app.getText(name)).toBeVisible()
})

test('a drag moves the pins with the pointer', async ({ app, page }) => {
  await app.signIn(await createCustomer(), '/map')
  const pin = getPins(page).first()
  const pinByName = app.getButton((await pin.getAttribute('aria-label')) ?? '')
  const start = await getCenter(pinByName)

  await page.mouse.move(40, 220)
  await page.mouse.down()
  await page.mouse.move(120, 280, { steps: 20 })
  await page.mouse.up()

  await expect(app.getButton('Show the whole search area')).toBeVisible()
  const end = await getCenter(pinByName)
  // The gesture starts a few pixels into the drag.
  expect(end.x - start.x).toBeGreaterThan(55)
  expect(end.y - start.y).toBeGreaterThan(40)
})

test('a pinch zooms the map', async ({ app, page }) => {
  await app.signIn(await createCustomer(), '/map')
  const getRingSpacing = async () =>
    (await getCenter(page.getByTestId('map-view').getByText('2 km'))).y -
    (await getCenter(page.getByTestId('map-view').getByText('3 km'))).y
  await expect(getPins(page).first()).toBeVisible()
  const initialSpacing = await getRingSpacing()
  const session = await page.context().newCDPSession(page)

  for (let spread = 30; spread <= 150; spread += 4) {
    await session.send('Input.dispatchTouchEvent', {
      type: spread === 30 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { id: 0, x: 195 - spread, y: 200 },
        { id: 1, x: 195 + spread, y: 200 },
      ],
    })
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  })

  await expect.poll(getRingSpacing).toBeGreaterThan(initialSpacing * 1.5)
})
