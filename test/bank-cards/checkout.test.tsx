import { fireEvent, screen } from '@testing-library/react-native'

import { buildSavedCard } from '@dev/fake-api/bank-cards'
import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import type { FakeAdapters } from '@test/fakes/adapters'
import {
  advanceTime,
  confirmPayment,
  scanFromHome,
} from '@test/pay/pay-helpers'
import { renderApp } from '@test/support/render'
import { createEnrolledAdapters, pressButton } from '@test/token/token-helpers'

import { scriptOrder, scriptSavedCards } from './bank-card-helpers'

async function payWith(sourceName: RegExp, adapters?: FakeAdapters) {
  const app = await scanFromHome({ adapters })
  await pressButton('Change how you pay')
  fireEvent.press(await screen.findByRole('radio', { name: sourceName }))
  await confirmPayment()
  await screen.findByText('Payment pending')
  return app
}

async function confirmCancellation() {
  await pressButton('Cancel payment')
  await screen.findByText('Cancel this payment?')
  fireEvent.press(screen.getAllByRole('button', { name: 'Cancel payment' })[1])
}

test('a new card opens the checkout page that the server returned', async () => {
  const { checkout } = scriptOrder()

  const { adapters } = await payWith(/New bank card/)

  expect(adapters.inAppBrowser.open).toHaveBeenCalledWith(
    checkout?.url,
    checkout?.returnUrl,
  )
})

test('a double tap reopens the checkout page once', async () => {
  scriptOrder()
  const { adapters } = await payWith(/New bank card/)
  adapters.inAppBrowser.open.mockReset().mockReturnValue(new Promise(() => {}))

  await pressButton('Open payment page')
  await pressButton('Open payment page')

  expect(adapters.inAppBrowser.open).toHaveBeenCalledTimes(1)
})

test('a saved card is sent by its ID', async () => {
  scriptSavedCards(buildSavedCard())
  const { requests } = scriptOrder()

  await payWith(/Vietcombank •••• 0018/)

  expect(requests).toEqual([
    expect.objectContaining({
      savedCardId: buildSavedCard().id,
      amount: 186_000,
    }),
  ])
})

test('closing the browser leaves the payment pending, and it can be reopened', async () => {
  scriptOrder()
  const { adapters } = await payWith(/New bank card/)

  await pressButton('Open payment page')

  expect(screen.getByText('Payment pending')).toBeOnTheScreen()
  expect(adapters.inAppBrowser.open).toHaveBeenCalledTimes(2)
})

test('the pending screen turns to success by itself and closes the browser', async () => {
  const { updateOrder } = scriptOrder()
  const { adapters } = await payWith(/New bank card/)

  updateOrder({ status: 'success' })
  await advanceTime(3_000)

  expect(await screen.findByText('Payment successful')).toBeOnTheScreen()
  expect(adapters.inAppBrowser.close).toHaveBeenCalled()
})

test('a refusal says that the card was not charged', async () => {
  const { updateOrder } = scriptOrder()
  await payWith(/New bank card/)

  updateOrder({ status: 'failed', failureReason: 'declined' })
  await advanceTime(3_000)

  expect(
    await screen.findByText('The bank declined it. You were not charged.'),
  ).toBeOnTheScreen()
})

test('while the bank is processing, the page cannot be reopened', async () => {
  scriptOrder({ checkout: null })

  await payWith(/New bank card/)

  expect(
    await screen.findByText(/Your bank has not answered yet/),
  ).toBeOnTheScreen()
  expect(screen.queryByRole('button', { name: 'Open payment page' })).toBeNull()
})

test('a browser that fails to open leaves the payment pending and says so', async () => {
  scriptOrder()
  const adapters = await createEnrolledAdapters()
  adapters.inAppBrowser.open.mockRejectedValue(new Error('No browser'))

  await payWith(/New bank card/, adapters)

  expect(
    await screen.findByText(/payment page couldn't be opened/),
  ).toBeOnTheScreen()
})

test('a payment whose response was lost can still be continued', async () => {
  const order = scriptOrder()
  fakeApi.use(
    http.post('/payments/bankcard', dropConnection),
    http.post('/idempotency-keys/{key}/resolve', ({ response }) =>
      response(200).json({ transaction: order }),
    ),
  )
  const { adapters } = await payWith(/New bank card/)

  await pressButton('Open payment page')

  expect(adapters.inAppBrowser.open).toHaveBeenCalledTimes(1)
})

test('after a restart, the payment is cancelled from its detail', async () => {
  await renderApp(`/transactions/${scriptOrder().id}`)

  await confirmCancellation()

  expect(
    await screen.findByText('It was cancelled. You were not charged.'),
  ).toBeOnTheScreen()
})

test('a refused cancellation shows the reason', async () => {
  await renderApp(`/transactions/${scriptOrder().id}`)
  fakeApi.use(
    http.post('/payments/{id}/cancel', () =>
      replyWithError(409, {
        code: 'payment_outcome_unknown',
        message: "We can't cancel yet.",
      }),
    ),
  )

  await confirmCancellation()

  expect(await screen.findByText("We can't cancel yet.")).toBeOnTheScreen()
})
