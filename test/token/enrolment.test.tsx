import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildTokenStatus, TOKEN_SECRET } from '@dev/fake-api/token'
import type { ErrorBody } from '@src/api/errors'
import { getServerTimeMs } from '@src/api/server-clock'
import type { Schemas } from '@src/api/types'
import { groupDigits } from '@src/lib/identifiers'
import { generateTotpCode, getTotpStep } from '@src/lib/totp'
import { advanceTime } from '@test/pay/pay-helpers'
import { renderApp } from '@test/support/render'

import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from './token-helpers'

const NEW_PIN = '705146'

/** A server whose token starts as `status`. It refuses with each of `refusals`, then enrols. */
function scriptToken(status: Schemas['TokenStatus'], ...refusals: ErrorBody[]) {
  const requests: Schemas['EnrolmentRequest'][] = []
  fakeApi.use(
    http.get('/token-devices/current', ({ response }) =>
      response(200).json(status),
    ),
    http.post('/token-devices', async ({ request, response }) => {
      const body = await request.json()
      const refusal = refusals[requests.push(body) - 1]
      if (refusal) return replyWithError(422, refusal)
      status.deviceId = body.deviceId
      return response(200).json({ secret: TOKEN_SECRET })
    }),
  )
  return requests
}

async function openFirstPinStep() {
  await renderApp('/token')
  await pressButton('Set up token')
  await screen.findByDisplayValue('Nguyễn Thị Hường')
  await pressButton('Continue')
}

async function renderEnrolled(biometryType: 'fingerprint' | null = null) {
  const adapters = await createEnrolledAdapters()
  adapters.biometry.getType.mockResolvedValue(biometryType)
  return renderApp('/token', { adapters })
}

function getDisplayedCode() {
  return groupDigits(
    generateTotpCode(TOKEN_SECRET, getTotpStep(getServerTimeMs())),
    3,
  )
}

describe('first setup', () => {
  test('ends on the current code', async () => {
    const requests = scriptToken(buildTokenStatus({ deviceId: null }))
    await openFirstPinStep()

    await typeDigits(NEW_PIN + NEW_PIN)
    await screen.findByText('Your token is ready')
    await pressButton('Continue')

    expect(await screen.findByText('Current code')).toBeOnTheScreen()
    expect(requests).toEqual([{ deviceId: expect.any(String), pin: NEW_PIN }])
  })

  test('requires a name', async () => {
    scriptToken(buildTokenStatus({ deviceId: null }))
    await renderApp('/token/enrol?mode=first')

    fireEvent.changeText(await screen.findByLabelText('Full name'), '  ')
    await pressButton('Continue')

    expect(screen.getByText('Enter your full name.')).toBeOnTheScreen()
  })

  test('two different PINs send nothing', async () => {
    const requests = scriptToken(buildTokenStatus({ deviceId: null }))
    await openFirstPinStep()

    await typeDigits(NEW_PIN + TEST_PIN)

    expect(screen.getByText(/The two PINs don't match/)).toBeOnTheScreen()
    expect(requests).toEqual([])
  })

  test('a trivial PIN returns to the choice of PIN', async () => {
    scriptToken(buildTokenStatus({ deviceId: null }), {
      code: 'trivial_pin',
      message: 'This PIN is too easy to guess.',
    })
    await openFirstPinStep()

    await typeDigits('123456123456')

    await screen.findByText('This PIN is too easy to guess.')
    expect(screen.getByText('Choose a 6-digit PIN')).toBeOnTheScreen()
  })

  test('after a lost response the retry proves itself with the PIN that took effect', async () => {
    const status = buildTokenStatus({ deviceId: null })
    const requests = scriptToken(status)
    fakeApi.use(
      http.post(
        '/token-devices',
        async ({ request }) => {
          status.deviceId = (await request.json()).deviceId
          return dropConnection()
        },
        { once: true },
      ),
    )
    await openFirstPinStep()
    await typeDigits(NEW_PIN + NEW_PIN)
    await screen.findByRole('alert')

    await typeDigits(NEW_PIN)

    await screen.findByText('Your token is ready')
    expect(requests).toMatchObject([{ pin: NEW_PIN, currentPin: NEW_PIN }])
  })
})

describe('an existing token', () => {
  test('moves to a new phone with the current PIN', async () => {
    const requests = scriptToken(buildTokenStatus())
    await renderApp('/token')

    await pressButton('Move token to this phone')
    await typeDigits(TEST_PIN)

    await screen.findByText('Your token is ready')
    expect(requests).toMatchObject([{ pin: TEST_PIN, currentPin: TEST_PIN }])
  })

  test('a PIN change with a wrong current PIN asks only for that again', async () => {
    const requests = scriptToken(buildTokenStatus(), {
      code: 'invalid_pin',
      message: 'Wrong PIN.',
      remainingAttempts: 1,
    })
    await renderEnrolled()
    await pressButton(/Change PIN/)
    await typeDigits('111222' + NEW_PIN + NEW_PIN)
    await screen.findByText('Wrong PIN. 1 attempt left before the token locks.')

    await typeDigits(TEST_PIN)

    await screen.findByText('Your PIN is changed')
    expect(requests[1]).toMatchObject({ pin: NEW_PIN, currentPin: TEST_PIN })
  })

  test('a forgotten PIN is reset with an SMS code', async () => {
    const requests = scriptToken(buildTokenStatus())
    fakeApi.use(
      http.post('/token-devices/otp', ({ response }) =>
        response(200).json({
          phone: '+84912345678',
          resendAfterSeconds: 60,
          expiresInSeconds: 300,
        }),
      ),
    )
    await renderEnrolled()

    await pressButton(/Forgot PIN/)
    await pressButton('Send code')
    fireEvent.changeText(await screen.findByLabelText('6-digit code'), '550671')
    await typeDigits(NEW_PIN + NEW_PIN)

    await screen.findByText('Your PIN is changed')
    expect(requests).toEqual([
      { deviceId: expect.any(String), pin: NEW_PIN, otpCode: '550671' },
    ])
  })
})

describe('Token screen', () => {
  test('the code changes with the time step', async () => {
    await renderEnrolled()
    await screen.findByText('Current code')

    await advanceTime(31_000 - (getServerTimeMs() % 30_000))

    expect(screen.getByText(getDisplayedCode())).toBeOnTheScreen()
  })

  test('a locked token offers no PIN change or reset', async () => {
    scriptToken(
      buildTokenStatus({
        lockedUntil: new Date(Date.now() + 1_800_000).toISOString(),
      }),
    )

    await renderEnrolled()

    await screen.findByText('Your token is locked')
    expect(screen.queryByRole('button', { name: /PIN/ })).toBeNull()
  })

  test('a restriction shows when it ends', async () => {
    scriptToken(buildTokenStatus({ restrictedUntil: '2099-01-11T02:12:00Z' }))

    await renderEnrolled()

    expect(
      await screen.findByText('Limited until 11 Jan 2099, 09:12'),
    ).toBeOnTheScreen()
  })

  test('biometry stores the PIN only after the server accepts it', async () => {
    fakeApi.use(
      http.post('/token-devices/verify', async ({ request, response }) =>
        (await request.json()).confirmation.pin === TEST_PIN
          ? response(204).empty()
          : replyWithError(422, {
              code: 'invalid_pin',
              message: 'Wrong PIN.',
              remainingAttempts: 4,
            }),
      ),
    )
    const { adapters } = await renderEnrolled('fingerprint')
    const biometrySwitch = await screen.findByLabelText(
      'Confirm with fingerprint',
    )
    await act(async () => void fireEvent(biometrySwitch, 'valueChange', true))

    await typeDigits('111222')
    await screen.findByText('Wrong PIN. 4 attempts left.')
    await typeDigits(TEST_PIN)

    // The native switch names its state `value` on iOS and `on` on Android.
    await waitFor(() =>
      expect(biometrySwitch.props.value ?? biometrySwitch.props.on).toBe(true),
    )
    expect(
      adapters.biometry.setSecret.mock.calls.map(([, pin]) => pin),
    ).toEqual([TEST_PIN])
  })

  test('a PIN change removes the PIN stored for biometry', async () => {
    scriptToken(buildTokenStatus())
    const { adapters } = await renderEnrolled('fingerprint')

    await pressButton(/Change PIN/)
    await typeDigits(TEST_PIN + NEW_PIN + NEW_PIN)

    await screen.findByText('Your PIN is changed')
    expect(adapters.biometry.removeSecret).toHaveBeenCalled()
  })
})
