import { createCustomer } from '@test/e2e/support/backend'
import {
  choosePhoto,
  createApprovedPharmacy,
  payPharmacy,
  PHOTO_FILE,
  registerPharmacy,
  reviewPharmacy,
} from '@test/e2e/support/pharmacies'

import { expect, test } from './fixtures'

test('registration', async ({ app, page, t, capture }) => {
  await app.signIn(await createCustomer(), '/pharmacies/register')
  await expect(app.getText(t('pharmacy:registration.heading'))).toBeVisible()
  await capture('register-intro', { isMain: true })
  await app.tap(t('pharmacy:registration.start'))
  await page.getByLabel(t('pharmacy:form.name')).fill('Nhà thuốc Sao Khuê')
  await capture('register-details', { isMain: true })
  await app.tap(t('continue'))
  await expect(app.getText(t('pharmacy:form.headings.location'))).toBeVisible()
  await app.tap(t('continue'))
  await capture('register-location-errors')

  await page
    .getByLabel(t('pharmacy:form.address'), { exact: true })
    .fill('8 Hàng Bông, Hoàn Kiếm')
  await app.tap(/^(Province|Tỉnh)/)
  await app.getText('Hà Nội').click()
  await app.tap(new RegExp(`^${t('map:picker.label')}`))
  await page.getByLabel(t('map:picker.coordinates')).fill('21.0303, 105.8478')
  await app.tap(t('map:picker.confirm'))
  await capture('register-location')
  await app.tap(t('continue'))

  await app.tap(new RegExp(`^${t('transfer:bank.label')}: `))
  await app.getText('Vietcombank').click()
  await page.getByRole('textbox').last().fill('007100098877')
  await page.getByRole('textbox').last().blur()
  await capture('register-account')
  await app.tap(t('continue'))
  await expect(app.getText(t('pharmacy:form.headings.documents'))).toBeVisible()
  await capture('register-documents')

  const library = t('uploads:chooseFromLibrary')
  await app.setDevice({ isCameraAllowed: false })
  await app.tap(
    t('uploads:addLabel', { label: t('pharmacy:form.bizRegImage') }),
  )
  await capture('photo-source')
  await app.tap(t('uploads:takePhoto'))
  await app.tap(
    t('uploads:addLabel', { label: t('pharmacy:form.licenceImage') }),
  )
  await choosePhoto(page, app, library, {
    ...PHOTO_FILE,
    buffer: Buffer.from('%PDF'),
  })
  await expect(app.getText(t('uploads:notUploaded'))).toBeVisible()
  await capture('photo-denied-and-refused')

  await app.tap(
    t('uploads:addLabel', { label: t('pharmacy:form.bizRegImage') }),
  )
  await choosePhoto(page, app, library)
  await expect(app.getText(t('uploads:uploaded'))).toBeVisible()
  await page.route('**/uploads', () => {})
  await app.tap(
    t('uploads:replaceLabel', { label: t('pharmacy:form.licenceImage') }),
  )
  await choosePhoto(page, app, library)
  await capture('photo-uploading', { isMain: true })
})

test('review states', async ({ app, page, t, capture }) => {
  const owner = await createCustomer()
  const pharmacy = await registerPharmacy(owner)
  await app.signIn(owner, '/pharmacy')
  await expect(
    app.getText(t('pharmacy:review.registrationPendingTitle')),
  ).toBeVisible()
  await capture('registration-pending')

  await reviewPharmacy(pharmacy.code, 'Ảnh chứng chỉ hành nghề bị mờ.')
  await expect(
    app.getText(t('pharmacy:review.registrationRejectedTitle')),
  ).toBeVisible()
  await capture('registration-rejected')
  await app.tap(t('pharmacy:review.viewProfile'))
  await capture('profile-rejected')

  await app.tap(
    t('pharmacy:profile.editLabel', {
      section: t('pharmacy:profile.sections.details'),
    }),
  )
  await page.getByLabel(t('pharmacy:form.openingHours')).fill('07:00 – 21:30')
  await capture('edit-details')
  await app.tap(t('pharmacy:profile.submit'))
  await expect(app.getText(t('pharmacy:profile.submitted'))).toBeVisible()
  await reviewPharmacy(pharmacy.code)
  await owner.post(`/pharmacies/${pharmacy.id}/revisions`, {
    details: { name: 'Nhà thuốc Sen Biếc Mới' },
  })
  await expect(app.getText(t('pharmacy:profile.submitted'))).toBeHidden()
  await capture('profile-change-pending')
})

test('staff', async ({ app, page, t, capture }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  const accountant = await createCustomer()
  await app.signIn(owner, `/pharmacy-staff/${pharmacy.id}/staff`)
  await app.tap(t('pharmacy:staff.add'))
  await page
    .getByLabel(t('pharmacy:staff.phone'))
    .fill(`0${accountant.phone.slice(3)}`)
  await capture('staff-add', { isMain: true })
  await app.tap(t('continue'))
  await app.typePin()
  await expect(app.getText(t('pharmacy:staff.added'))).toBeVisible()
  await capture('staff')
  await app.tap(new RegExp(`^${t('pharmacy:staff.remove')} 0`))
  await capture('staff-remove')

  await app.signIn(accountant, `/pharmacy-staff/${pharmacy.id}/staff`)
  await expect(app.getText(t('pharmacy:staff.ownerOnly'))).toBeVisible()
  await capture('staff-as-accountant')
})

test('section editors', async ({ app, t, capture }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  for (const section of ['location', 'receivingAccount', 'documents']) {
    await app.signIn(
      owner,
      `/pharmacy-staff/${pharmacy.id}/edit?section=${section}`,
    )
    await expect(app.getButton(t('pharmacy:profile.submit'))).toBeVisible()
    await capture(`edit-${section}`)
  }
})

test('no pharmacy', async ({ app, t, capture }) => {
  await app.signIn(await createCustomer(), '/pharmacy')
  await expect(app.getText(t('pharmacy:branches.emptyTitle'))).toBeVisible()
  await capture('no-pharmacy')
})

test('complaint', async ({ app, page, t, capture }) => {
  const { owner, pharmacy } = await createApprovedPharmacy()
  await payPharmacy(pharmacy, 186_000)
  await app.signIn(owner, '/pharmacy')
  await page.getByRole('tab', { name: t('pharmacy:tabs.complaints') }).click()
  await app.tap(t('complaints:newComplaint'))
  await app.tap(t('complaints:form.submit'))
  await capture('complaint-form', { isMain: true })

  await page
    .getByLabel(t('complaints:form.text'))
    .fill('Khách trả nhầm 186.000 thay vì 168.000.')
  await app.tap(new RegExp(`: ${t('complaints:form.choosePayment')}$`))
  await capture('complaint-payment-picker')
  await app.tap(/HƯỜNG/)
  await app.tap(t('uploads:addLabel', { label: t('complaints:form.photo') }))
  await choosePhoto(page, app, t('uploads:chooseFromLibrary'))
  await expect(app.getText(t('uploads:uploaded'))).toBeVisible()
  await capture('complaint-form-filled')
  await app.tap(t('common:close'))
  await expect(app.getText(t('common:discard.title'))).toBeVisible()
  await capture('complaint-discard')
  await app.tap(t('common:discard.cancel'))
  await app.tap(t('complaints:form.submit'))
  await app.tap(/Khách trả nhầm/)
  await capture('complaint-open')
})
