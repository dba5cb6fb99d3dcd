import { useTranslation } from 'react-i18next'

import { QueryPlaceholder } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'

interface TopUpLoadingScreenProps {
  wallet: QueryState<unknown>
  onBack: () => void
}

/** Stands in for a top-up step until the wallet and its limits have loaded. */
export function TopUpLoadingScreen({
  wallet,
  onBack,
}: TopUpLoadingScreenProps) {
  const { t } = useTranslation('bankCard')
  return (
    <Screen title={t('topUp.title')} onBack={onBack}>
      <QueryPlaceholder query={wallet} skeleton={<DetailSkeleton />} />
    </Screen>
  )
}
