import { createCustomer, createPhoneNumber } from './support/backend'
import { expect, test } from './support/fixtures'
import { createApprovedPharmacy } from './support/pharmacies'

test.use({ viewport: { width: 1280, height: 900 }, isMobile: false })

test('the desktop preview lists the test logins and shows the SMS code in the phone', async ({
  app,
  page,
}) => {
  await app.setDevice({ showsTools: true })
  await page.goto('/')
  const phone = page.frameLocator('iframe')
  await expect(page.getByText('147258').first()).toBeVisible()

  await phone.getByLabel('Phone number').fill(createPhoneNumber())
  await phone.getByRole('button', { name: 'Send code' }).click()

  await expect(phone.getByRole('status').getByRole('paragraph')).toContainText(
    /\b\d{6}\b/,
  )
})

test('the preview camera scans a pasted payload and then disappears', async ({
  app,
  page,
}) => {
  await app.setDevice({ showsTools: true })
  await app.signIn(await createCustomer({ balance: 500_000 }), '/pay')
  const phone = page.frameLocator('iframe')

  await phone
    .getByLabel('QR payload')
    .fill('medivi://pay?pharmacy=10000008&amount=186000')
  await phone.getByRole('button', { name: 'Scan', exact: true }).click()

  await expect(phone.getByText(/186,000/).first()).toBeVisible()
  await expect(phone.getByLabel('QR payload')).toBeHidden()
})

test("the preview camera offers a pharmacy's open payment request", async ({
  app,
  page,
}) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await owner.post(`/pharmacies/${pharmacy.id}/payment-requests`, {
    amount: 123_000,
  })
  await app.setDevice({ showsTools: true })
  await app.signIn(await createCustomer({ balance: 500_000 }), '/pay')
  const phone = page.frameLocator('iframe')

  await phone
    .getByRole('button', { name: 'Request for 123,000' })
    .first()
    .click()

  await expect(
    phone.getByRole('button', { name: /^Pay 123,000/ }),
  ).toBeVisible()
})
