import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildTransaction } from '@dev/fake-api/core'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { getPresetRange } from '@src/lib/date-ranges'
import { renderApp } from '@test/support/render'

import { serveTransaction, serveTransactions } from './replies'

async function chooseOption(chipLabel: RegExp, option: string) {
  fireEvent.press(await screen.findByRole('button', { name: chipLabel }))
  fireEvent.press(screen.getByRole('radio', { name: option }))
}

test('an empty statement says so', async () => {
  await renderApp('/statement')

  expect(await screen.findByText('No transactions yet')).toBeOnTheScreen()
})

test('transactions are grouped by their day in Vietnam', async () => {
  serveTransactions([
    buildTransaction({ id: 'a', createdAt: '2025-03-07T17:00:00Z' }),
    buildTransaction({ id: 'b', createdAt: '2025-03-07T16:59:00Z' }),
    buildTransaction({ id: 'c', createdAt: '2025-03-07T01:00:00Z' }),
  ])

  await renderApp('/statement')

  expect(await screen.findByText('Saturday, 8 March 2025')).toBeOnTheScreen()
  expect(screen.getAllByText('Friday, 7 March 2025')).toHaveLength(1)
})

test("the totals are the server's, not a sum of the loaded rows", async () => {
  serveTransactions([buildTransaction()])
  fakeApi.use(
    http.get('/transactions/totals', ({ response }) =>
      response(200).json({
        moneyIn: 1_500_000,
        moneyOut: 1_058_500,
        creditCount: 2,
      }),
    ),
  )

  await renderApp('/statement')

  expect(await screen.findByText('+1,500,000 ₫')).toBeOnTheScreen()
  expect(screen.getByText('−1,058,500 ₫')).toBeOnTheScreen()
})

test('the end of the list loads the next page', async () => {
  const firstPage = {
    items: [buildTransaction({ id: 'a' })],
    nextCursor: 'page-2',
  }
  const lastPage = {
    items: [
      buildTransaction({ id: 'b', counterpartyName: 'Nhà thuốc Tâm Đức' }),
    ],
    nextCursor: null,
  }
  fakeApi.use(
    http.get('/transactions', ({ query, response }) =>
      response(200).json(
        query.get('cursor') === 'page-2' ? lastPage : firstPage,
      ),
    ),
  )
  await renderApp('/statement')

  fireEvent(await screen.findByText('Nhà thuốc Hồng Phúc'), 'endReached')

  expect(await screen.findByText('Nhà thuốc Tâm Đức')).toBeOnTheScreen()
})

test('the period and the type filter together', async () => {
  const queries = serveTransactions([])
  await renderApp('/statement')

  await chooseOption(/^Period/, 'Last month')
  await chooseOption(/^Type/, 'Top-up')

  await waitFor(() =>
    expect(queries.at(-1)).toEqual({
      ...getPresetRange('lastMonth'),
      type: 'topup',
    }),
  )
})

test('a filter without matches can be cleared', async () => {
  await renderApp('/statement')
  await chooseOption(/^Type/, 'Payment')

  fireEvent.press(await screen.findByRole('button', { name: 'Clear filters' }))

  expect(
    await screen.findByRole('button', { name: 'Type: All types' }),
  ).toBeOnTheScreen()
})

test('a row that settled while its detail was open is current after going back', async () => {
  serveTransactions([buildTransaction({ status: 'pending' })])
  await renderApp('/statement')
  const pendingRow = await screen.findByRole('button', { name: /Pending/ })
  serveTransactions([buildTransaction()])
  serveTransaction(buildTransaction())

  await act(async () => fireEvent.press(pendingRow))
  await act(async () => router.back())

  await waitFor(() =>
    expect(screen.queryByRole('button', { name: /Pending/ })).toBeNull(),
  )
})
