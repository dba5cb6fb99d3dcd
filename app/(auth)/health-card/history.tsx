import { useLocalSearchParams, useRouter } from 'expo-router'

import { useCardEvents } from '@src/hooks/use-health-card'
import { CardHistoryScreen } from '@src/screens/health-card/card-history-screen'

export default function CardHistoryRoute() {
  const router = useRouter()
  const params = useLocalSearchParams<{ kind?: string }>()
  const kind = params.kind === 'nonFinancial' ? 'nonFinancial' : 'financial'
  const query = useCardEvents(kind)
  return (
    <CardHistoryScreen
      kind={kind}
      query={query}
      onOpenTransaction={id => router.navigate(`/transactions/${id}`)}
      onBack={router.back}
    />
  )
}
