import { act, fireEvent, screen } from '@testing-library/react-native'

import { PagedList } from '@src/components/paged-list'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Text } from '@src/components/text'
import { renderWithProviders } from '@test/support/render'

function buildQuery<Data>(
  overrides: Partial<QueryState<Data>>,
): QueryState<Data> {
  return {
    data: undefined,
    errorMessage: undefined,
    isOffline: false,
    updatedAt: undefined,
    refresh: jest.fn(),
    ...overrides,
  }
}

function renderContent(overrides: Partial<QueryState<string>>) {
  const query = buildQuery(overrides)
  renderWithProviders(
    <QueryContent query={query}>{data => <Text>{data}</Text>}</QueryContent>,
  )
  return query
}

test('a skeleton stands in for data that is loading', () => {
  renderContent({})

  expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen()
})

test('a failed query offers Retry', () => {
  const query = renderContent({ errorMessage: 'Try again later.' })

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }))

  expect(query.refresh).toHaveBeenCalledTimes(1)
})

test('offline without a cache shows the offline state, not a skeleton', () => {
  renderContent({ isOffline: true })

  expect(screen.getByText("You're offline")).toBeOnTheScreen()
  expect(screen.queryByRole('progressbar')).not.toBeOnTheScreen()
})

test('a cache from an earlier day is shown with its date', () => {
  renderContent({
    data: 'Cached',
    isOffline: true,
    updatedAt: Date.parse('2025-03-07T02:14:00Z'),
  })

  expect(screen.getByText('Cached')).toBeOnTheScreen()
  expect(screen.getByText(/Last updated 7 Mar 2025, 09:14/)).toBeOnTheScreen()
})

test('a failed refresh keeps the data and shows the error', () => {
  renderContent({ data: 'Cached', errorMessage: 'Try again later.' })

  expect(screen.getByText('Cached')).toBeOnTheScreen()
  expect(screen.getByText('Try again later.')).toBeOnTheScreen()
})

test('a list of 10,000 items mounts only the rows near the screen', async () => {
  jest.useFakeTimers()
  const data = Array.from({ length: 10_000 }, (_, id) => ({ id }))
  renderWithProviders(
    <PagedList
      query={{
        ...buildQuery({ data }),
        hasNextPage: false,
        isLoadingNextPage: false,
        loadNextPage: jest.fn(),
      }}
      renderItem={({ id }) => <Text>{`Row ${id}`}</Text>}
      emptyState={<Text>Empty</Text>}
    />,
  )

  // FlashList finishes loading in an animation frame.
  await act(() => jest.advanceTimersByTimeAsync(100))

  expect(screen.getAllByText(/^Row/).length).toBeLessThan(50)
})
