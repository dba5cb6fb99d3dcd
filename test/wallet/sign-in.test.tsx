import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildUser } from '@dev/fake-api/core'
import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'

const VALID_CODE = '481920'

beforeEach(() => {
  fakeApi.use(
    http.post('/auth/otp/request', ({ response }) =>
      response(200).json({
        phone: '+84912345678',
        resendAfterSeconds: 60,
        expiresInSeconds: 300,
      }),
    ),
    http.post('/auth/otp/verify', async ({ request, response }) =>
      (await request.json()).code === VALID_CODE
        ? response(200).json({ sessionToken: 'new-session', user: buildUser() })
        : replyWithError(422, {
            code: 'invalid_otp',
            message: 'Wrong code. 4 attempts left.',
          }),
    ),
  )
})

async function submitPhone(phone = '0912 345 678') {
  await renderApp('/', { isSignedIn: false })
  fireEvent.changeText(await screen.findByLabelText('Phone number'), phone)
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }))
}

async function enterCode(text: string) {
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), text)
}

test('the sixth digit of the code signs in without another tap', async () => {
  await submitPhone()
  await enterCode(VALID_CODE)

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen()
})

test('a pasted SMS signs in with the code inside it', async () => {
  await submitPhone()
  await enterCode(`Valid for 5 minutes: ${VALID_CODE}. Do not share it.`)

  expect(await screen.findByText('Wallet balance')).toBeOnTheScreen()
})

test('an empty phone field asks for the number', async () => {
  await submitPhone(' ')

  expect(screen.getByText('Enter your mobile number.')).toBeOnTheScreen()
})

test("a refused phone number shows the server's message and stays in the field", async () => {
  fakeApi.use(
    http.post('/auth/otp/request', () =>
      replyWithError(422, {
        code: 'invalid_phone',
        message: 'Enter a Vietnamese mobile number.',
      }),
    ),
  )

  await submitPhone('02438291291')

  expect(
    await screen.findByText('Enter a Vietnamese mobile number.'),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('Phone number')).toHaveDisplayValue(
    '02438291291',
  )
})

test('a wrong code shows the remaining attempts and clears the digits', async () => {
  await submitPhone()
  await enterCode('000111')

  expect(
    await screen.findByText('Wrong code. 4 attempts left.'),
  ).toBeOnTheScreen()
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('')
})

test('a lost connection keeps the code for another try', async () => {
  fakeApi.use(http.post('/auth/otp/verify', dropConnection))

  await submitPhone()
  await enterCode(VALID_CODE)

  expect(await screen.findByRole('alert')).toBeOnTheScreen()
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(VALID_CODE)
})

test('a new code can be requested only after the countdown', async () => {
  await submitPhone()
  expect(
    await screen.findByRole('button', { name: /Send a new code in/ }),
  ).toBeDisabled()

  await act(() => jest.advanceTimersByTimeAsync(60_000))
  fireEvent.press(screen.getByRole('button', { name: 'Send a new code' }))

  expect(await screen.findByText('We sent a new code')).toBeOnTheScreen()
})

test('asking again too soon leads to the code that was already sent', async () => {
  fakeApi.use(
    http.post('/auth/otp/request', () =>
      replyWithError(429, {
        code: 'otp_resend_too_soon',
        message: 'Wait 42 seconds.',
        retryAfterSeconds: 42,
      }),
    ),
  )

  await submitPhone()

  expect(
    await screen.findByRole('button', { name: /Send a new code in 0:4\d/ }),
  ).toBeDisabled()
})

test('the language can be changed before signing in', async () => {
  await renderApp('/', { isSignedIn: false })

  fireEvent.press(await screen.findByRole('button', { name: 'Tiếng Việt' }))

  expect(
    await screen.findByRole('button', { name: 'Gửi mã' }),
  ).toBeOnTheScreen()
})

test('a 401 returns to sign-in and says why', async () => {
  fakeApi.use(
    http.get('/wallet', () =>
      replyWithError(401, {
        code: 'invalid_session',
        message: 'Sign in again.',
      }),
    ),
  )

  const { getPathname } = await renderApp('/')

  expect(
    await screen.findByText(/signed in on another phone/),
  ).toBeOnTheScreen()
  expect(getPathname()).toBe('/sign-in')
})
