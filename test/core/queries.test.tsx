import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, renderHook, waitFor } from '@testing-library/react-native'

import { createGate } from '@dev/fake-api/http'
import { NoResponseError } from '@src/api/errors'
import { usePagedQuery } from '@src/hooks/use-paged-query'
import { useQuery, useRefreshQueries } from '@src/hooks/use-query'
import { setOffline } from '@src/state/connectivity-store'
import {
  loadQueryCache,
  MAX_STORED_QUERIES,
  useQueryCacheStore,
  writeCacheEntry,
} from '@src/state/query-cache-store'
import { useSessionStore } from '@src/state/session-store'
import { createFakeAdapters } from '@test/fakes/adapters'
import { createWrapper } from '@test/support/render'

const PAGES: Record<string, { items: number[]; nextCursor: string | null }> = {
  first: { items: [1, 2], nextCursor: 'second' },
  second: { items: [3], nextCursor: null },
}

const fetchPage = async (cursor = 'first') => PAGES[cursor]
const neverAnswer = () => new Promise<never>(() => {})

function renderQuery<Result extends { data: unknown }>(useHook: () => Result) {
  return renderHook(useHook, { wrapper: createWrapper() })
}

async function renderLoadedQuery<Result extends { data: unknown }>(
  useHook: () => Result,
) {
  const view = renderQuery(useHook)
  await waitFor(() => expect(view.result.current.data).toBeDefined())
  return view
}

async function reloadCacheFromDisk() {
  useQueryCacheStore.setState({}, true)
  await loadQueryCache()
}

beforeEach(() => jest.useFakeTimers())

describe('useQuery', () => {
  test('returns the stored response and its time before the server answers', async () => {
    const firstRun = await renderLoadedQuery(() =>
      useQuery('key', async () => 'stored'),
    )
    const { updatedAt } = firstRun.result.current
    firstRun.unmount()
    await reloadCacheFromDisk()

    const { result } = renderQuery(() => useQuery('key', neverAnswer))

    expect(updatedAt).toEqual(expect.any(Number))
    expect(result.current).toMatchObject({ data: 'stored', updatedAt })
  })

  test("does not return another user's stored response", async () => {
    const { result } = await renderLoadedQuery(() =>
      useQuery('key', () =>
        useSessionStore.getState().session?.userId === 'other'
          ? neverAnswer()
          : Promise.resolve('private'),
      ),
    )

    act(() =>
      useSessionStore.setState({
        session: { token: 'other-token', userId: 'other' },
      }),
    )

    expect(result.current.data).toBeUndefined()
  })

  test('does not return a response that an earlier app version stored', async () => {
    const firstRun = await renderLoadedQuery(() =>
      useQuery('key', async () => 'old shape'),
    )
    firstRun.unmount()
    const adapters = createFakeAdapters()
    adapters.appInfo.version = '2.0.0'

    const { result } = renderHook(() => useQuery('key', neverAnswer), {
      wrapper: createWrapper(adapters),
    })

    expect(result.current.data).toBeUndefined()
  })

  test('writes nothing to the disk when isPersisted is false', async () => {
    await renderLoadedQuery(() =>
      useQuery('key', async () => 'secret', { isPersisted: false }),
    )

    expect(await AsyncStorage.getAllKeys()).toEqual(['language'])
  })

  test('does not store a response that arrives after sign-out', async () => {
    const gate = createGate()
    renderQuery(() => useQuery('key', () => gate.opened.then(() => 'late')))

    act(() => useSessionStore.setState({ session: null }))
    await act(async () => gate.open())

    expect(useQueryCacheStore.getState()).toEqual({})
  })

  test('keeps its data beside the error when a refresh fails', async () => {
    const fetchData = jest
      .fn()
      .mockResolvedValueOnce('loaded')
      .mockRejectedValue(new NoResponseError('No answer'))
    const { result } = await renderLoadedQuery(() => useQuery('key', fetchData))

    await act(result.current.refresh)

    expect(result.current).toMatchObject({
      data: 'loaded',
      errorMessage: 'No answer',
    })
  })

  test('refetches when the app comes back online', async () => {
    const fetchData = jest
      .fn()
      .mockResolvedValueOnce('old')
      .mockResolvedValue('new')
    const { result } = await renderLoadedQuery(() => useQuery('key', fetchData))
    act(() => setOffline(true))
    await act(() => jest.advanceTimersByTimeAsync(5_000))

    act(() => setOffline(false))

    await waitFor(() => expect(result.current.data).toBe('new'))
  })
})

describe('usePagedQuery', () => {
  test('appends pages until the cursor is null', async () => {
    const { result } = await renderLoadedQuery(() =>
      usePagedQuery('list', fetchPage),
    )

    act(result.current.loadNextPage)

    await waitFor(() => expect(result.current.data).toEqual([1, 2, 3]))
    expect(result.current).toMatchObject({
      hasNextPage: false,
      isLoadingNextPage: false,
    })
  })

  test('stores only the first page for the next launch', async () => {
    const firstRun = await renderLoadedQuery(() =>
      usePagedQuery('list', fetchPage),
    )
    act(firstRun.result.current.loadNextPage)
    await waitFor(() => expect(firstRun.result.current.data).toHaveLength(3))
    firstRun.unmount()
    await reloadCacheFromDisk()

    const { result } = renderQuery(() => usePagedQuery('list', neverAnswer))

    expect(result.current.data).toEqual([1, 2])
  })
})

test('useRefreshQueries refetches queries and lists', async () => {
  let version = 1
  const { result } = renderHook(
    () => ({
      value: useQuery('key', async () => version).data,
      list: usePagedQuery('list', async () => ({ items: [version] })).data,
      refreshQueries: useRefreshQueries(),
    }),
    { wrapper: createWrapper() },
  )
  await waitFor(() =>
    expect(result.current).toMatchObject({ value: 1, list: [1] }),
  )

  version = 2
  await act(result.current.refreshQueries)

  expect(result.current).toMatchObject({ value: 2, list: [2] })
})

test('a launch evicts the oldest stored responses beyond the limit', async () => {
  for (let index = 0; index <= MAX_STORED_QUERIES; index++) {
    writeCacheEntry(`key-${index}`, index)
    await jest.advanceTimersByTimeAsync(1)
  }

  await reloadCacheFromDisk()

  expect(Object.keys(useQueryCacheStore.getState())).toHaveLength(
    MAX_STORED_QUERIES,
  )
  expect(await AsyncStorage.getItem('query-cache:key-0')).toBeNull()
})
