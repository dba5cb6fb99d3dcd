import { fireEvent, screen } from '@testing-library/react-native'

import {
  createGate,
  dropConnection,
  http,
  replyWithError,
} from '@dev/fake-api/http'
import {
  buildComplaint,
  buildStaffPharmacy,
  PHARMACY_ID,
  replyWithPharmacies,
  replyWithProfile,
  UPLOAD_ID,
} from '@dev/fake-api/pharmacy'
import { fakeApi } from '@dev/fake-api/server'
import { installBackButton } from '@test/support/back-button'
import { renderApp } from '@test/support/render'
import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from '@test/token/token-helpers'

const STAFF_PATH = `/pharmacy-staff/${PHARMACY_ID}`

beforeEach(() => fakeApi.use(replyWithPharmacies(buildStaffPharmacy())))

describe('the complaint form', () => {
  async function openForm(query = '') {
    const bodies: unknown[] = []
    fakeApi.use(
      http.post(
        '/pharmacies/{pharmacyId}/complaints',
        async ({ request, response }) => {
          bodies.push(await request.json())
          return response(200).json(buildComplaint())
        },
      ),
    )
    const app = await renderApp(`${STAFF_PATH}/complaints/new${query}`)
    fireEvent.changeText(
      await screen.findByLabelText('Describe the problem'),
      'Sai số tiền',
    )
    return { ...app, bodies }
  }

  async function addPhoto(source = 'Choose from library') {
    await pressButton(/^Add a photo/)
    await pressButton(source)
  }

  test('sends the linked payment and the uploaded photo', async () => {
    const { bodies } = await openForm('?transactionId=payment-1')
    await addPhoto()

    await pressButton('Send complaint')

    await screen.findByText('Complaint sent')
    expect(bodies).toEqual([
      { text: 'Sai số tiền', transactionId: 'payment-1', photoId: UPLOAD_ID },
    ])
  })

  test('cannot be sent while its photo uploads', async () => {
    const gate = createGate()
    fakeApi.use(
      http.post('/uploads', async ({ response }) => {
        await gate.opened
        return response(200).json({ id: UPLOAD_ID })
      }),
    )
    await openForm()

    await addPhoto()

    expect(await screen.findByText(/^Uploading…/)).toBeOnTheScreen()
    expect(
      screen.getByRole('button', { name: 'Send complaint' }),
    ).toBeDisabled()
    gate.open()
    await screen.findByText('Uploaded')
  })

  test('retries a dropped upload without picking the photo again', async () => {
    fakeApi.use(http.post('/uploads', dropConnection, { once: true }))
    const { adapters } = await openForm()
    await addPhoto()

    await pressButton('Retry')

    expect(await screen.findByText('Uploaded')).toBeOnTheScreen()
    expect(adapters.photoPicker.pickPhoto).toHaveBeenCalledTimes(1)
  })

  test('offers the settings when the camera is denied', async () => {
    const { adapters } = await openForm()
    adapters.photoPicker.pickPhoto.mockResolvedValue({ status: 'denied' })
    await addPhoto('Take a photo')

    await pressButton('Open settings')

    expect(adapters.openSettings).toHaveBeenCalled()
  })

  test('asks before it discards typed text', async () => {
    await openForm()

    await pressButton('Close')

    expect(
      await screen.findByText('Discard what you entered?'),
    ).toBeOnTheScreen()
  })
})

test('registration stays on a step whose field is empty', async () => {
  await renderApp('/pharmacies/register')
  await pressButton('Get started')

  await pressButton('Continue')

  expect(
    await screen.findByText("Enter the pharmacy's name."),
  ).toBeOnTheScreen()
  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen()
})

test('registration keeps a step when the user goes back to it', async () => {
  await renderApp('/pharmacies/register')
  await pressButton('Get started')
  fireEvent.changeText(screen.getByLabelText('Pharmacy name'), 'Sen Biếc')
  await pressButton('Continue')
  await screen.findByText('Step 2 of 4')

  await pressButton('Back')

  expect(screen.getByLabelText('Pharmacy name')).toHaveDisplayValue('Sen Biếc')
})

test("Android's back button returns to the previous registration step", async () => {
  const pressBackButton = installBackButton()
  await renderApp('/pharmacies/register')
  await pressButton('Get started')
  fireEvent.changeText(screen.getByLabelText('Pharmacy name'), 'Sen Biếc')
  await pressButton('Continue')
  await screen.findByText('Step 2 of 4')

  pressBackButton()

  expect(screen.getByText('Step 1 of 4')).toBeOnTheScreen()
})

test('an accountant is told why the account has no Edit', async () => {
  fakeApi.use(replyWithProfile({ role: 'accountant' }))
  await renderApp('/pharmacy')

  fireEvent.press(await screen.findByRole('tab', { name: 'Profile' }))

  expect(
    await screen.findByText('Only the owner can change the receiving account.'),
  ).toBeOnTheScreen()
  expect(
    screen.queryByRole('button', { name: 'Edit: Receiving account' }),
  ).toBeNull()
})

test('a refused staff number returns to its field with what was typed', async () => {
  fakeApi.use(
    http.post('/pharmacies/{pharmacyId}/staff', () =>
      replyWithError(422, {
        code: 'staff_exists',
        message: 'Already on the list.',
        field: 'phone',
      }),
    ),
  )
  await renderApp(`${STAFF_PATH}/staff`, {
    adapters: await createEnrolledAdapters(),
  })
  await pressButton('Add staff')
  fireEvent.changeText(screen.getByLabelText('Mobile number'), '0903 333 444')

  await pressButton('Continue')
  await typeDigits(TEST_PIN)

  expect(await screen.findByText('Already on the list.')).toBeOnTheScreen()
  expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(
    '0903 333 444',
  )
})
