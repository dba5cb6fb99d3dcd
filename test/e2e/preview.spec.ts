import { createPhoneNumber } from './support/backend'
import { expect, test } from './support/fixtures'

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
