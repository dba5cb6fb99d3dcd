import { act, fireEvent, screen } from '@testing-library/react-native'

import { dropConnection, http } from '@dev/fake-api/http'
import { buildPayablePharmacy } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import { pressButton, typeDigits } from '@test/token/token-helpers'

import { PAY_BUTTON, scanFromHome, scriptWallet } from './pay-helpers'

describe('amount', () => {
  const resolution = { amount: null }

  test('the typed amount is repeated in words', async () => {
    await scanFromHome({ resolution })

    await typeDigits('186')
    await pressButton('000')

    expect(
      screen.getByText('One hundred eighty-six thousand dong'),
    ).toBeOnTheScreen()
  })

  test('an amount below the minimum cannot be reviewed', async () => {
    await scanFromHome({ resolution })

    await typeDigits('999')

    expect(screen.getByText('The minimum is 1,000 ₫')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled()
  })

  test('an amount over the limit names the limit', async () => {
    await scanFromHome({ resolution })

    await typeDigits('10000001')

    expect(
      screen.getByText('Your limit is 10,000,000 ₫ per transaction'),
    ).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled()
  })

  test('a suggestion and a note reach the review', async () => {
    await scanFromHome({ resolution })

    await typeDigits('186')
    await pressButton('186,000')
    await pressButton('Note: Add a note')
    fireEvent.changeText(screen.getByLabelText('Note'), ' Thuốc ho ')
    await pressButton('Done')
    await pressButton('Review')

    await screen.findByRole('button', { name: PAY_BUTTON })
    expect(screen.getByText('Thuốc ho')).toBeOnTheScreen()
  })

  test('a note over the length limit is refused, not truncated', async () => {
    await scanFromHome({ resolution })
    await pressButton('Note: Add a note')

    fireEvent.changeText(screen.getByLabelText('Note'), 'a'.repeat(141))

    expect(
      screen.getByText('A note has at most 140 characters.'),
    ).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled()
  })
})

describe('review', () => {
  test('shows the balance after the payment', async () => {
    await scanFromHome()

    expect(await screen.findByText('1,064,000 ₫')).toBeOnTheScreen()
  })

  test.each([
    [[186_000], 1],
    [[185_000], 0],
  ])(
    'with recent amounts %j it shows %i duplicate warnings',
    async (recentAmounts, expectedCount) => {
      await scanFromHome({
        resolution: { pharmacies: [buildPayablePharmacy({ recentAmounts })] },
      })

      await screen.findByRole('button', { name: PAY_BUTTON })

      expect(screen.queryAllByText('You just paid this amount')).toHaveLength(
        expectedCount,
      )
    },
  )

  test('a short balance offers a top-up of the shortfall', async () => {
    scriptWallet({ balance: 100_000 })
    const { getPathname, getSearchParams } = await scanFromHome()
    await screen.findByText('You need 86,000 ₫ more')

    await pressButton('Top up by bank card')

    expect(getPathname()).toBe('/bank-card/top-up')
    expect(getSearchParams()).toEqual({ amount: '86000', returnTo: 'payment' })
  })

  test.each([
    [{ usedToday: 19_900_000 }, 'Only 100,000 ₫ of your daily limit is left'],
    [
      { usedThisMonth: 99_950_000 },
      'Only 50,000 ₫ of your monthly limit is left',
    ],
    [
      { status: 'locked' as const },
      'Your wallet is locked. Contact Medivi to unlock it.',
    ],
  ])(
    'a wallet with %j cannot pay, and says why',
    async (wallet, expectedMessage) => {
      scriptWallet(wallet)

      await scanFromHome()

      expect(
        await screen.findByRole('button', { name: PAY_BUTTON }),
      ).toBeDisabled()
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen()
    },
  )

  test('a short balance can be paid from another source', async () => {
    scriptWallet({ balance: 100_000 })
    await scanFromHome()

    await pressButton('Change how you pay')
    fireEvent.press(screen.getByRole('radio', { name: /New bank card/ }))

    expect(screen.getByRole('button', { name: PAY_BUTTON })).toBeEnabled()
  })

  test('going offline disables the payment', async () => {
    const { adapters } = await scanFromHome()
    await screen.findByRole('button', { name: PAY_BUTTON })

    fakeApi.use(http.get('/health', dropConnection))
    await act(async () => adapters.network.setConnected(false))

    expect(
      await screen.findByRole('button', { name: PAY_BUTTON, disabled: true }),
    ).toBeOnTheScreen()
  })
})

test('each key of the keypad gives haptic feedback', async () => {
  const { adapters } = await scanFromHome({ resolution: { amount: null } })
  await screen.findByText('Enter the amount')
  adapters.haptics.tap.mockClear()

  await typeDigits('186')

  expect(adapters.haptics.tap).toHaveBeenCalledTimes(3)
})
