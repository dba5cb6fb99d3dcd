import { FlashList, type FlashListRef } from '@shopify/flash-list'
import type { ReactElement, ReactNode, Ref } from 'react'
import { View } from 'react-native'

import { useFormatters } from '@src/hooks/use-formatters'
import { usePullToRefresh } from '@src/hooks/use-pull-to-refresh'
import { getVietnamDate, type Instant } from '@src/lib/dates'

import { QueryPlaceholder, StaleDataBanner } from './query-content'
import type { PagedQueryState } from './query-state'
import { GroupLabel } from './section'
import { ListSkeleton } from './skeleton'

interface PagedListProps<Item> {
  query: PagedQueryState<Item>
  renderItem: (item: Item) => ReactElement
  /** Groups the items, which must be in time order, under a header for each day in Vietnam. */
  getTimestamp?: (item: Item) => Instant
  /** Scrolls with the list and stays in every state. */
  header?: ReactNode
  emptyState: ReactElement
  skeleton?: ReactNode

  ref?: Ref<FlashListRef<Item>>
}

/** A virtualised list with pull to refresh and every query state. It brings its own gutter. */
export function PagedList<Item extends { id: string | number }>({
  query,
  renderItem,
  getTimestamp,
  header,
  emptyState,
  skeleton,

  ref,
}: PagedListProps<Item>) {
  const { formatDayHeader } = useFormatters()
  const refreshControl = usePullToRefresh(query.refresh)
  const hasFailed = query.isOffline || query.errorMessage !== undefined

  function renderDayHeader(item: Item, index: number) {
    if (!getTimestamp) return null
    const date = getVietnamDate(getTimestamp(item))
    const previousItem = query.data?.[index - 1]
    if (previousItem && getVietnamDate(getTimestamp(previousItem)) === date)
      return null
    return (
      <View className={previousItem ? 'pt-4' : 'pt-1'}>
        <GroupLabel title={formatDayHeader(date)} />
      </View>
    )
  }

  return (
    <FlashList
      ref={ref}

      data={query.data}
      keyExtractor={item => String(item.id)}
      renderItem={({ item, index }) => (
        <View className="px-4">
          {renderDayHeader(item, index)}
          {renderItem(item)}
        </View>
      )}
      ListHeaderComponent={
        <View className="gap-3 px-4 pb-2 pt-1">
          {query.data && <StaleDataBanner query={query} />}
          {header}
        </View>
      }
      ListEmptyComponent={
        <View className="px-4">
          {query.data ? (
            emptyState
          ) : (
            <QueryPlaceholder query={query} skeleton={skeleton} />
          )}
        </View>
      }
      ListFooterComponent={
        <View className="px-4 pb-4">
          {query.isLoadingNextPage && !hasFailed && (
            <ListSkeleton rowCount={2} />
          )}
          {query.hasNextPage && hasFailed && <StaleDataBanner query={query} />}
        </View>
      }
      // New items arrive at the top and must come into view, not push the scroll position down.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      refreshControl={refreshControl}
      onEndReachedThreshold={1}
      onEndReached={() => {
        if (query.hasNextPage && !query.isLoadingNextPage) query.loadNextPage()
      }}
    />
  )
}
