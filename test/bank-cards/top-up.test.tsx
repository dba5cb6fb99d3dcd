import { screen } from '@testing-library/react-native'

import {
  advanceTime,
  PAY_BUTTON,
  scanFromHome,
  scriptWallet,
} from '@test/pay/pay-helpers'
import { renderApp } from '@test/support/render'
import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from '@test/token/token-helpers'

import { scriptOrder } from './bank-card-helpers'

const TOP_UP = { type: 'topup', direction: 'in', destType: 'wallet' } as const

async function confirmTopUp() {
  await pressButton('Review')
  await pressButton(/^Top up \d/)
  await screen.findByText('Enter your token PIN')
  await typeDigits(TEST_PIN)
  await screen.findByRole('button', { name: 'Open payment page' })
}

test('a locked wallet can be topped up with the typed amount', async () => {
  scriptWallet({ status: 'locked' })
  const { requests } = scriptOrder(TOP_UP)
  await renderApp('/bank-card/top-up', {
    adapters: await createEnrolledAdapters(),
  })
  await typeDigits('250000')

  await confirmTopUp()

  expect(requests).toEqual([expect.objectContaining({ amount: 250_000 })])
})

test('a top-up of the shortfall returns to the payment, which can then be paid', async () => {
  scriptWallet({ balance: 100_000 })
  const { requests, updateOrder } = scriptOrder(TOP_UP)
  const { getPathname } = await scanFromHome()
  await pressButton('Top up by bank card')
  await confirmTopUp()

  updateOrder({ status: 'success' })
  scriptWallet({ balance: 186_000 })
  await advanceTime(3_000)
  await pressButton('Done')

  expect(requests).toEqual([expect.objectContaining({ amount: 86_000 })])
  expect(await screen.findByRole('button', { name: PAY_BUTTON })).toBeEnabled()
  expect(getPathname()).toBe('/pay/review')
})

test('a shortfall below the minimum is raised to the minimum', async () => {
  await renderApp('/bank-card/top-up?amount=500&returnTo=payment')

  expect(await screen.findByText('One thousand dong')).toBeOnTheScreen()
})

test('a rooted phone cannot top up', async () => {
  const adapters = await createEnrolledAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)

  await renderApp('/bank-card/top-up-review?amount=50000', { adapters })

  expect(
    await screen.findByRole('button', {
      name: /^Top up 50,000/,
      includeHiddenElements: true,
    }),
  ).toBeDisabled()
})

test('the review lists the fee, then the balance with the amount added', async () => {
  scriptWallet({ balance: 42_000 })
  await renderApp('/bank-card/top-up')
  await typeDigits('250000')

  await pressButton('Review')

  const [firstLabel] = await screen.findAllByText(/^(Fee|Balance after)$/)
  expect(firstLabel).toHaveTextContent('Fee')
  expect(screen.getByText('292,000 ₫')).toBeOnTheScreen()
})
