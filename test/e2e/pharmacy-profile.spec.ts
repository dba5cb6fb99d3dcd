import { createCustomer, runOperatorSql } from './support/backend'
import { expect, test } from './support/fixtures'
import {
  choosePhoto,
  createApprovedPharmacy,
  type Pharmacy,
  PHOTO_FILE,
  reviewPharmacy,
} from './support/pharmacies'

test('a pharmacy registers from More and can take payments once approved', async ({
  app,
  page,
}) => {
  const owner = await createCustomer()
  await app.signIn(owner, '/more')
  await app.tap('Register a pharmacy')
  await app.tap('Get started')
  await page.getByLabel('Pharmacy name').fill('Nhà thuốc Sao Khuê')
  await app.tap('Continue')
  await page.getByLabel('Address').fill('8 Lê Hồng Phong, Bảo Lộc')
  await app.tap(/^Province/)
  await page.getByRole('dialog').getByRole('textbox').fill('lam dong')
  await app.getText('Lâm Đồng').click()
  await app.tap(/^Location on the map/)
  await page.getByLabel('Coordinates').fill('11.5480, 107.8070')
  await app.tap('Use this location')
  await app.tap('Continue')
  await app.tap(/^Bank: /)
  await app.getText('Vietcombank').click()
  await page
    .getByRole('textbox', { name: 'Account number' })
    .fill('0071 0009 8877')
  await app.tap('Continue')
  for (const document of [
    'Business registration',
    'Pharmacy practice licence',
  ]) {
    await app.tap(`Add a photo: ${document}`)
    await choosePhoto(page, app, 'Choose from library')
  }
  await expect(page.getByText('Uploaded', { exact: true })).toHaveCount(2)
  await app.tap('Send registration')
  await expect(app.getText('We are reviewing your registration')).toBeVisible()

  const { items } = await owner.get<{ items: Pharmacy[] }>('/me/pharmacies')
  await reviewPharmacy(items[0].code)

  await expect(app.getButton('Request payment')).toBeVisible()
})

test('the owner changes the receiving account with the token PIN', async ({
  app,
  page,
}) => {
  const { owner } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await page.getByRole('tab', { name: 'Profile' }).click()
  await app.tap('Edit: Receiving account')

  await page
    .getByRole('textbox', { name: 'Account number' })
    .fill('0071 0001 2345')
  await app.tap('Send for review')
  await app.typePin()

  await expect(app.getText('Your changes are pending review')).toBeVisible()
  await expect(app.getText('Vietcombank · 0071 0001 2345')).toBeVisible()
})

test('acceptance 11: a text-only complaint appears with status open', async ({
  app,
  page,
}) => {
  const { owner } = await createApprovedPharmacy()
  await app.signIn(owner, '/pharmacy')
  await page.getByRole('tab', { name: 'Complaints' }).click()
  await app.tap('New complaint')

  await page.getByLabel('Describe the problem').fill('Tiền quyết toán chưa về')
  await app.tap('Send complaint')

  await expect(app.getButton(/Tiền quyết toán chưa về/)).toContainText('Open')
})

test("the operator's reply appears on the complaint", async ({ app, page }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await owner.post(`/pharmacies/${pharmacy.id}/complaints`, {
    text: 'Sai số tiền',
  })
  await app.signIn(owner, '/pharmacy')
  await page.getByRole('tab', { name: 'Complaints' }).click()
  await app.tap(/Sai số tiền/)

  await runOperatorSql(
    `SELECT operator.resolve_complaint(complaint_number, 'Đã hoàn tiền') FROM operator.unresolved_complaints WHERE pharmacy_code = '${pharmacy.code}'`,
  )

  await expect(app.getText('Đã hoàn tiền')).toBeVisible()
})

for (const { problem, buffer, reason } of [
  {
    problem: 'not an image',
    buffer: Buffer.from('%PDF-1.7'),
    reason: /^This file is not a photo/,
  },
  {
    problem: 'too large',
    buffer: Buffer.alloc(41 * 1024 * 1024),
    reason: /too large.* 40 MB/,
  },
]) {
  test(`a file that is ${problem} is refused with the reason, and the form is kept`, async ({
    app,
    page,
  }) => {
    const { owner, pharmacy } = await createApprovedPharmacy()
    await app.signIn(owner, `/pharmacy-staff/${pharmacy.id}/complaints/new`)
    await page.getByLabel('Describe the problem').fill('Sai số tiền')

    await app.tap(/^Add a photo/)
    await choosePhoto(page, app, 'Choose from library', {
      ...PHOTO_FILE,
      buffer,
    })

    await expect(app.getText(reason)).toBeVisible()
    await expect(page.getByLabel('Describe the problem')).toHaveValue(
      'Sai số tiền',
    )
  })
}
