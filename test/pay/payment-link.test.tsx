import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildUser } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import { buildQrHandler } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import { useSessionStore } from '@src/state/session-store'
import { renderApp } from '@test/support/render'
import { createEnrolledAdapters, pressButton } from '@test/token/token-helpers'

import { redirectSystemPath } from '../../app/+native-intent'
import { advanceTime, PAY_BUTTON, QR_PAYLOAD } from './pay-helpers'

beforeEach(() => {
  fakeApi.use(
    buildQrHandler(),
    http.post('/auth/otp/request', ({ response }) =>
      response(200).json({
        phone: '+84912345678',
        resendAfterSeconds: 60,
        expiresInSeconds: 300,
      }),
    ),
    http.post('/auth/otp/verify', ({ response }) =>
      response(200).json({ sessionToken: 'new-session', user: buildUser() }),
    ),
  )
})

async function launchWithLink({ isSignedIn }: { isSignedIn: boolean }) {
  const url = redirectSystemPath({ path: QR_PAYLOAD, initial: true }) ?? ''
  return renderApp(url, {
    isSignedIn,
    adapters: await createEnrolledAdapters(),
  })
}

async function signIn() {
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '0912')
  await pressButton('Send code')
  fireEvent.changeText(await screen.findByLabelText('6-digit code'), '481920')
}

const findPayButton = () => screen.findByRole('button', { name: PAY_BUTTON })

test('a link that launches a signed-in app opens its review', async () => {
  await launchWithLink({ isSignedIn: true })

  expect(await findPayButton()).toBeOnTheScreen()
})

test('a link opened while signed out opens after sign-in and needs the PIN', async () => {
  await launchWithLink({ isSignedIn: false })

  await signIn()
  await pressButton(PAY_BUTTON)

  expect(await screen.findByText('Enter your token PIN')).toBeOnTheScreen()
})

test('a link that arrives on Sign-in keeps that screen, and opens afterwards', async () => {
  await renderApp('/', { isSignedIn: false })

  const route = redirectSystemPath({ path: QR_PAYLOAD, initial: false })
  await signIn()

  expect(route).toBeNull()
  expect(await findPayButton()).toBeOnTheScreen()
})

test('a link that finds the session expired opens after sign-in', async () => {
  fakeApi.use(
    http.post(
      '/qr/resolve',
      () => replyWithError(401, { code: 'invalid_session', message: 'Ended' }),
      { once: true },
    ),
  )
  await launchWithLink({ isSignedIn: true })

  await signIn()

  expect(await findPayButton()).toBeOnTheScreen()
})

test('a link does not open again after a sign-out', async () => {
  const { getPathname } = await launchWithLink({ isSignedIn: false })
  await signIn()
  await findPayButton()

  await act(async () => useSessionStore.setState({ session: null }))
  await signIn()
  await screen.findByText('Wallet balance')
  await advanceTime(1_000)

  expect(getPathname()).toBe('/')
})
