import { screen } from '@testing-library/react-native'

import { buildUser } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildNationalIdStatus } from '@dev/fake-api/transfer'
import type { NationalIdStatus } from '@src/api/national-id'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

import { fillField } from './transfer-helpers'

const PHOTO_ID = '5a1c2d3e-4f50-4a6b-8c7d-9e0f1a2b3c4d'
const SUBMITTED = { lastDigits: '2345', submittedAt: '2027-01-10T02:12:00Z' }

function serveStatus(overrides: Partial<NationalIdStatus>) {
  fakeApi.use(
    http.get('/national-id', ({ response }) =>
      response(200).json(buildNationalIdStatus(overrides)),
    ),
  )
}

async function openIdForm() {
  const app = await renderApp('/profile')
  await pressButton('Verify my ID')
  return app
}

async function submitId(nationalId: string) {
  fakeApi.use(
    http.post('/uploads', ({ response }) =>
      response(200).json({ id: PHOTO_ID }),
    ),
  )
  await fillField('ID number', nationalId)
  await pressButton(/^Add a photo/)
  await pressButton('Take a photo')
  await screen.findByText('Uploaded')
  await pressButton('Send for review')
}

test('a saved name replaces the old one', async () => {
  await renderApp('/profile')
  await pressButton('Edit full name')
  const user = buildUser({ fullName: 'Lê Thị Lan' })
  fakeApi.use(
    http.patch('/me', ({ response }) => response(200).json(user)),
    http.get('/me', ({ response }) => response(200).json(user)),
  )

  await fillField('Full name', 'Lê Thị Lan')
  await pressButton('Save')

  expect(await screen.findByText('Lê Thị Lan')).toBeOnTheScreen()
})

test('a verified name cannot be edited', async () => {
  serveStatus({ status: 'verified', ...SUBMITTED })

  await renderApp('/profile')

  await screen.findByText(/2345/)
  expect(screen.queryByRole('button', { name: 'Edit full name' })).toBeNull()
})

test('a refused name stays in the field with the reason', async () => {
  await renderApp('/profile')
  await pressButton('Edit full name')
  fakeApi.use(
    http.patch('/me', () =>
      replyWithError(422, { code: 'text_too_long', message: 'Too long' }),
    ),
  )

  await fillField('Full name', 'Lê Thị Lan')
  await pressButton('Save')

  expect(await screen.findByText('Too long')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('Lê Thị Lan')).toBeOnTheScreen()
})

test('a rejection shows its reason and offers another try', async () => {
  serveStatus({
    ...SUBMITTED,
    status: 'rejected',
    rejectionReason: 'Photo is blurred',
  })

  await renderApp('/profile')

  expect(await screen.findByText(/Photo is blurred/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled()
})

test('a verified ID is masked and cannot be submitted again', async () => {
  serveStatus({ ...SUBMITTED, status: 'verified' })

  await renderApp('/profile')

  expect(await screen.findByText('•••• 2345')).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Verify my ID' })).toBeNull()
})

test('an empty form names the missing number and photo', async () => {
  await openIdForm()

  await pressButton('Send for review')

  expect(
    await screen.findByText('Enter the 12 digits on your ID card.'),
  ).toBeOnTheScreen()
  expect(screen.getByText('Add a photo of your ID card.')).toBeOnTheScreen()
})

test('a submission returns to the profile, which shows it in review', async () => {
  const bodies: unknown[] = []
  fakeApi.use(
    http.post('/national-id/submissions', async ({ request, response }) => {
      bodies.push(await request.json())
      return response(200).json(
        buildNationalIdStatus({ ...SUBMITTED, status: 'pending' }),
      )
    }),
  )
  await openIdForm()

  await submitId('001 190 012 345')

  expect(await screen.findByText('Pending review')).toBeOnTheScreen()
  expect(bodies).toEqual([
    {
      fullName: 'Nguyễn Thị Hường',
      nationalId: '001190012345',
      photoId: PHOTO_ID,
    },
  ])
})

test('a refused number keeps the form and its photo', async () => {
  fakeApi.use(
    http.post('/national-id/submissions', () =>
      replyWithError(422, {
        code: 'obsolete_national_id',
        field: 'nationalId',
        message: 'Nine digits',
      }),
    ),
  )
  await openIdForm()

  await submitId('123456789')

  expect(await screen.findByText('Nine digits')).toBeOnTheScreen()
  expect(screen.getByText('Uploaded')).toBeOnTheScreen()
})

test('leaving a half-filled form asks first', async () => {
  await openIdForm()
  await fillField('ID number', '0011')

  await pressButton('Back')

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen()
})

test('the ID form takes the name when it arrives, and keeps the typed number', async () => {
  let releaseUser = () => {}
  const isReleased = new Promise<void>(resolve => (releaseUser = resolve))
  fakeApi.use(
    http.get('/me', async ({ response }) => {
      await isReleased
      return response(200).json(buildUser({ fullName: 'Lê Thị Lan' }))
    }),
  )
  await renderApp('/profile/verify-id')
  await fillField('ID number', '001085012345')

  releaseUser()

  expect(await screen.findByDisplayValue('Lê Thị Lan')).toBeOnTheScreen()
  expect(screen.getByDisplayValue(/2345$/)).toBeOnTheScreen()
})
