import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'

import { ErrorState } from './empty-state'
import { Notice, OfflineBanner } from './notice'
import type { QueryState } from './query-state'
import { ListSkeleton } from './skeleton'

interface QueryProps<Data> {
  query: QueryState<Data>
  skeleton?: ReactNode
}

/** What stands in for data that has not arrived: a skeleton, or the failure with Retry. */
export function QueryPlaceholder<Data>({
  query,
  skeleton = <ListSkeleton />,
}: QueryProps<Data>) {
  if (!query.isOffline && query.errorMessage === undefined) return skeleton
  return (
    <ErrorState
      message={query.errorMessage}
      isOffline={query.isOffline}
      onRetry={query.refresh}
    />
  )
}

/** Says that the data on screen may be out of date, and why. */
export function StaleDataBanner<Data>({ query }: QueryProps<Data>) {
  const { t } = useTranslation()

  if (query.isOffline)
    return <OfflineBanner updatedAt={query.updatedAt} onRetry={query.refresh} />
  if (query.errorMessage === undefined) return null
  return (
    <Notice
      fill="error"
      message={query.errorMessage}
      action={{ label: t('retry'), onPress: query.refresh }}
    />
  )
}

/** Covers the loading, error and offline states, so that `children` handles only the data. */
export function QueryContent<Data>({
  query,
  skeleton,
  children,
}: QueryProps<Data> & { children: (data: Data) => ReactNode }) {
  if (query.data === undefined)
    return <QueryPlaceholder query={query} skeleton={skeleton} />
  return (
    <>
      <StaleDataBanner query={query} />
      {children(query.data)}
    </>
  )
}
