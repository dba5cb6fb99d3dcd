import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import {
  buildNotification,
  createNotificationHandlers,
} from '@dev/fake-api/notifications'
import { buildStaffPharmacy, replyWithPharmacies } from '@dev/fake-api/pharmacy'
import { fakeApi } from '@dev/fake-api/server'
import { useBalanceVisibilityStore } from '@src/state/balance-visibility-store'
import { createFakeAdapters } from '@test/fakes/adapters'
import { renderApp } from '@test/support/render'

import { serveTransaction, serveTransactions, serveWallet } from './replies'

beforeEach(() => useBalanceVisibilityStore.setState({ isBalanceHidden: false }))

test('a new wallet shows a zero balance and no transactions', async () => {
  serveWallet({ balance: 0, holderName: null })

  await renderApp('/')

  expect(await screen.findByText('0 ₫')).toBeOnTheScreen()
  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen()
})

test('Home asks for the last five transactions', async () => {
  const queries = serveTransactions([buildTransaction()])

  await renderApp('/')

  expect(await screen.findByText('−186,000 ₫')).toBeOnTheScreen()
  expect(queries[0]).toEqual({ limit: '5' })
})

test('a row opens its transaction', async () => {
  serveTransactions([buildTransaction()])
  serveTransaction(buildTransaction())
  await renderApp('/')

  fireEvent.press(await screen.findByText('Nhà thuốc Hồng Phúc'))

  expect(await screen.findByText('7K4M-92QD')).toBeOnTheScreen()
})

test('the balance can be hidden', async () => {
  await renderApp('/')
  await screen.findByText('1,250,000 ₫')

  fireEvent.press(screen.getByRole('button', { name: 'Hide balance' }))

  expect(screen.queryByText('1,250,000 ₫')).not.toBeOnTheScreen()
  expect(screen.getByLabelText('Balance hidden')).toBeOnTheScreen()
})

test('offline, the cached balance is marked and money actions are disabled', async () => {
  const { adapters } = await renderApp('/')
  await screen.findByText('No transactions yet')

  act(() => adapters.network.setConnected(false))

  expect(screen.getByText('1,250,000 ₫')).toBeOnTheScreen()
  expect(screen.getByText('offline')).toBeOnTheScreen()
  expect(screen.getByText(/Last updated \d\d:\d\d/)).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pay QR' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled()
  expect(screen.getByRole('button', { name: 'Top-up guide' })).toBeEnabled()
})

test('a rooted phone cannot start a payment', async () => {
  const adapters = createFakeAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)

  await renderApp('/', { adapters })

  expect(
    await screen.findByRole('button', {
      name: 'Pay QR',
      includeHiddenElements: true,
    }),
  ).toBeDisabled()
})

test('a locked wallet disables Transfer and says why', async () => {
  serveWallet({ status: 'locked' })

  await renderApp('/')

  expect(await screen.findByText('Your wallet is locked')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Transfer' })).toBeDisabled()
})

test('a balance that fails to load is not shown as zero, and Retry loads it', async () => {
  fakeApi.use(
    http.get('/wallet', () =>
      replyWithError(500, {
        code: 'internal_error',
        message: 'Try again later.',
      }),
    ),
  )
  await renderApp('/')
  await screen.findByLabelText('Balance unavailable')
  serveWallet({ balance: 90_000 })

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(await screen.findByText('90,000 ₫')).toBeOnTheScreen()
})

test('the bell announces the unread count', async () => {
  fakeApi.use(
    ...createNotificationHandlers([buildNotification({ read: false })]),
  )

  await renderApp('/')

  expect(
    await screen.findByRole('button', { name: 'Notifications, 1 unread' }),
  ).toBeOnTheScreen()
})

test('a payment by health card names its source', async () => {
  serveTransactions([buildTransaction({ source: 'card' })])

  await renderApp('/')

  expect(await screen.findByText(/^Paid by health card/)).toBeOnTheScreen()
})

test('pharmacy staff have a Pharmacy tab', async () => {
  fakeApi.use(replyWithPharmacies(buildStaffPharmacy()))

  await renderApp('/')

  expect(await screen.findByRole('tab', { name: 'Pharmacy' })).toBeOnTheScreen()
})

test('a customer has no Pharmacy tab', async () => {
  fakeApi.use(replyWithPharmacies())

  await renderApp('/')

  await screen.findByText('No transactions yet')
  expect(screen.queryByRole('tab', { name: 'Pharmacy' })).not.toBeOnTheScreen()
})
