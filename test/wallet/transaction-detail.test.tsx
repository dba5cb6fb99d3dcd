import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import { buildQrHandler } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import type { Transaction } from '@src/api/transactions'
import { renderApp } from '@test/support/render'

import { serveTransaction } from './replies'

async function openTransaction(overrides: Partial<Transaction> = {}) {
  const transaction = buildTransaction(overrides)
  serveTransaction(transaction)
  const app = await renderApp(`/transactions/${transaction.id}`)
  await screen.findByText(transaction.reference)
  return app
}

test('a payment shows its amount, time in Vietnam and source', async () => {
  await openTransaction()

  expect(screen.getByText('−186,000 ₫')).toBeOnTheScreen()
  expect(screen.getByText('10 Jan 2027, 09:12')).toBeOnTheScreen()
  expect(screen.getByText('Wallet •••• 7735')).toBeOnTheScreen()
})

test('Pay again opens a payment to the same pharmacy for the same amount', async () => {
  fakeApi.use(buildQrHandler({ amount: null }))
  await openTransaction()

  fireEvent.press(screen.getByRole('button', { name: 'Pay again' }))

  expect(
    await screen.findByText('One hundred eighty-six thousand dong'),
  ).toBeOnTheScreen()
})

test('Pay again is disabled offline', async () => {
  const { adapters } = await openTransaction()

  act(() => adapters.network.setConnected(false))

  expect(screen.getByRole('button', { name: 'Pay again' })).toBeDisabled()
})

test('a transfer to a wallet can be sent again', async () => {
  await openTransaction({ type: 'transfer', destType: 'wallet' })

  expect(screen.getByRole('button', { name: 'Send again' })).toBeEnabled()
})

test.each<[string, Partial<Transaction>]>([
  ['a transfer to a bank card', { destType: 'bankCard' }],
  ['a pending transfer', { destType: 'bankAccount', status: 'pending' }],
  ['a received transfer', { destType: 'wallet', direction: 'in' }],
])('%s cannot be sent again', async (_name, overrides) => {
  await openTransaction({ type: 'transfer', ...overrides })

  expect(
    screen.queryByRole('button', { name: 'Send again' }),
  ).not.toBeOnTheScreen()
})

test('a held transfer says what it waits for and until when', async () => {
  await openTransaction({
    type: 'transfer',
    destType: 'nationalId',
    status: 'pending',
    expiresAt: '2027-01-17T02:12:00Z',
  })

  expect(
    screen.getByText(/verify their ID number.*17 Jan 2027, 09:12/),
  ).toBeOnTheScreen()
})

test('a failed transfer gives the reason and says that the money is back', async () => {
  await openTransaction({
    type: 'transfer',
    destType: 'bankAccount',
    status: 'failed',
    failureReason: 'declined',
  })

  expect(
    screen.getByText(
      'The bank declined it. The money is back in your balance.',
    ),
  ).toBeOnTheScreen()
})

test('a pending transaction shows its outcome without a refresh', async () => {
  await openTransaction({
    type: 'transfer',
    destType: 'bankAccount',
    status: 'pending',
  })
  serveTransaction(
    buildTransaction({ type: 'transfer', destType: 'bankAccount' }),
  )

  await act(() => jest.advanceTimersByTimeAsync(10_000))

  expect(await screen.findByText('Successful')).toBeOnTheScreen()
})

test('a pending transaction has no receipt to share', async () => {
  await openTransaction({
    type: 'transfer',
    destType: 'bankAccount',
    status: 'pending',
  })

  expect(
    screen.queryByRole('button', { name: 'Share receipt' }),
  ).not.toBeOnTheScreen()
})

test("an unknown transaction shows the server's message", async () => {
  fakeApi.use(
    http.get('/transactions/{id}', () =>
      replyWithError(404, {
        code: 'not_found',
        message: 'We could not find it.',
      }),
    ),
  )

  await renderApp('/transactions/unknown')

  expect(await screen.findByText('We could not find it.')).toBeOnTheScreen()
})
