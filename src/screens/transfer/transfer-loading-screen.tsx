import { useTranslation } from 'react-i18next'

import { QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'

/** Stands in for a step until `query` has data, and offers Retry if it fails. */
export function TransferLoadingScreen({
  query,
  onBack,
}: {
  query: QueryState<unknown>
  onBack: () => void
}) {
  const { t } = useTranslation('transfer')
  return (
    <Screen title={t('title')} onBack={onBack}>
      <QueryPlaceholder query={query} skeleton={<DetailSkeleton />} />
    </Screen>
  )
}
