import { QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'

interface CardLoadingScreenProps {
  title: string
  query: QueryState<unknown>
  onBack: () => void
}

/** Stands in for a step of a flow until `query` has data. */
export function CardLoadingScreen({
  title,
  query,
  onBack,
}: CardLoadingScreenProps) {
  return (
    <Screen title={title} onBack={onBack}>
      <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  )
}
