import { act, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { createGate } from '@dev/fake-api/http'
import type { FakeAdapters } from '@test/fakes/adapters'
import {
  advanceTime,
  PAY_BUTTON,
  replyWithTransaction,
  scanFromHome,
  scriptPayments,
} from '@test/pay/pay-helpers'
import { renderApp, TEST_SESSION } from '@test/support/render'

import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from './token-helpers'

async function createBiometryAdapters() {
  const adapters = await createEnrolledAdapters()
  adapters.biometry.getType.mockResolvedValue('fingerprint')
  await adapters.biometry.setSecret(
    `token-pin.${TEST_SESSION.userId}`,
    TEST_PIN,
    '',
  )
  await adapters.keychain.set(`token-has-pin.${TEST_SESSION.userId}`, 'true')
  return adapters
}

/** Holds the keychain calls that precede the sheet until the returned gate opens. */
function delayBiometryType(adapters: FakeAdapters) {
  const gate = createGate()
  adapters.biometry.getType.mockImplementation(() =>
    gate.opened.then(() => 'fingerprint'),
  )
  return gate
}

test('the stored PIN confirms the payment without typing', async () => {
  const requests = scriptPayments(replyWithTransaction())
  await scanFromHome({ adapters: await createBiometryAdapters() })

  await pressButton(PAY_BUTTON)

  await screen.findByText('Payment successful')
  expect(requests[0].body.confirmation.pin).toBe(TEST_PIN)
})

test('a double tap on the button pays once', async () => {
  const requests = scriptPayments(replyWithTransaction())
  const adapters = await createBiometryAdapters()
  await scanFromHome({ adapters })
  const gate = delayBiometryType(adapters)

  await pressButton(PAY_BUTTON)
  await pressButton(PAY_BUTTON)
  await act(async () => gate.open())

  await screen.findByText('Payment successful')
  expect(requests).toHaveLength(1)
})

test('leaving the review before the prompt opens pays nothing', async () => {
  const requests = scriptPayments(replyWithTransaction())
  const adapters = await createBiometryAdapters()
  await scanFromHome({ adapters })
  const gate = delayBiometryType(adapters)

  await pressButton(PAY_BUTTON)
  await act(async () => router.back())
  await act(async () => gate.open())
  await advanceTime(1_000)

  expect(adapters.biometry.getSecret).not.toHaveBeenCalled()
  expect(requests).toEqual([])
})

test('a cancelled prompt sends nothing and leaves the keypad', async () => {
  const requests = scriptPayments(replyWithTransaction())
  const adapters = await createBiometryAdapters()
  adapters.biometry.getSecret.mockResolvedValue(null)
  await scanFromHome({ adapters })

  await pressButton(PAY_BUTTON)

  expect(
    await screen.findByRole('button', { name: 'Confirm with fingerprint' }),
  ).toBeEnabled()
  expect(requests).toEqual([])
})

describe('after the system has invalidated the stored PIN', () => {
  async function createInvalidatedAdapters() {
    const adapters = await createBiometryAdapters()
    await adapters.biometry.removeSecret(`token-pin.${TEST_SESSION.userId}`)
    return adapters
  }

  test('the sheet says how to turn biometry on again, and the typed PIN pays', async () => {
    scriptPayments(replyWithTransaction())
    await scanFromHome({ adapters: await createInvalidatedAdapters() })

    await pressButton(PAY_BUTTON)

    await screen.findByText(/back on, open More, then Token/)
    expect(screen.queryByLabelText('Confirm with fingerprint')).toBeNull()
    await typeDigits(TEST_PIN)
    expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  })

  test('the switch is off and says why', async () => {
    await renderApp('/token', { adapters: await createInvalidatedAdapters() })

    await screen.findByText(/You can turn it on again/)

    const { props } = screen.getByLabelText('Confirm with fingerprint')
    expect(props.value ?? props.on).toBe(false)
  })
})
