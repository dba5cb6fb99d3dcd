import { act, renderHook, waitFor } from '@testing-library/react-native'

import { usePagedQuery } from '@src/hooks/use-paged-query'
import { setOffline } from '@src/state/connectivity-store'
import { changeAppState } from '@test/support/app-state'
import { createWrapper } from '@test/support/render'

const PAGE_SIZE = 2

let rows: { id: number; status: string }[]

const fetchPage = jest.fn(async (cursor: string | undefined) => {
  const remaining = rows.filter(row => !cursor || row.id < Number(cursor))
  const items = remaining.slice(0, PAGE_SIZE)
  const hasMore = remaining.length > PAGE_SIZE
  return { items, nextCursor: hasMore ? String(items.at(-1)?.id) : null }
})

beforeEach(() => {
  jest.useFakeTimers()
  rows = [4, 3, 2, 1].map(id => ({ id, status: 'pending' }))
})

function settleAllRows() {
  rows = rows.map(row => ({ ...row, status: 'success' }))
}

const advanceTime = () => act(() => jest.advanceTimersByTimeAsync(1_000))

/** Opens the list and scrolls to its second page. `key` null closes it. */
async function renderTwoPages() {
  const { result, rerender } = renderHook(
    (key: string | null) => usePagedQuery(key, fetchPage),
    { wrapper: createWrapper(), initialProps: 'list' },
  )
  async function loadNextPage() {
    act(result.current.loadNextPage)
    await advanceTime()
  }
  async function reopen() {
    rerender(null)
    await advanceTime()
    rerender('list')
    await advanceTime()
  }

  await waitFor(() => expect(result.current.hasNextPage).toBe(true))
  await loadNextPage()
  fetchPage.mockClear()
  return { result, loadNextPage, reopen }
}

test('a reopened list requests and shows only its first page', async () => {
  const { result, reopen } = await renderTwoPages()

  await reopen()

  expect(fetchPage.mock.calls).toEqual([[undefined]])
  expect(result.current.data).toEqual(rows.slice(0, PAGE_SIZE))
})

test('a reopened list fetches a later page again', async () => {
  const { result, reopen, loadNextPage } = await renderTwoPages()
  settleAllRows()

  await reopen()
  await loadNextPage()

  expect(result.current.data).toEqual(rows)
})

test('a return to the foreground refreshes every loaded page once', async () => {
  const { result } = await renderTwoPages()
  settleAllRows()

  changeAppState('active')
  await advanceTime()

  expect(result.current.data).toEqual(rows)
  expect(fetchPage).toHaveBeenCalledTimes(2)
})

test('a reconnection refreshes every loaded page once', async () => {
  const { result } = await renderTwoPages()
  act(() => setOffline(true))
  settleAllRows()

  act(() => setOffline(false))
  await advanceTime()

  expect(result.current.data).toEqual(rows)
  expect(fetchPage).toHaveBeenCalledTimes(2)
})

test("a next page costs one request and keeps the first page's time", async () => {
  rows = [6, 5, 4, 3, 2, 1].map(id => ({ id, status: 'success' }))
  const { result, loadNextPage } = await renderTwoPages()
  const { updatedAt } = result.current

  await loadNextPage()

  expect(fetchPage.mock.calls).toEqual([['3']])
  expect(result.current.updatedAt).toBe(updatedAt)
})

test('a new first row neither skips nor doubles a later one', async () => {
  const { result, loadNextPage } = await renderTwoPages()
  rows.unshift({ id: 5, status: 'success' })

  await act(result.current.refresh)
  await loadNextPage()

  expect(result.current.data?.map(row => row.id)).toEqual([5, 4, 3, 2, 1])
})

test('a screen opened over a list shares its loaded pages', async () => {
  const { result, rerender } = renderHook(
    (detailKey: string | null) => ({
      list: usePagedQuery('list', fetchPage),
      detail: usePagedQuery(detailKey, fetchPage),
    }),
    { wrapper: createWrapper(), initialProps: null },
  )
  await advanceTime()
  act(result.current.list.loadNextPage)
  await advanceTime()

  rerender('list')
  await advanceTime()

  expect(result.current.detail.data).toEqual(rows)
})
