import { Redirect, useRouter } from 'expo-router'

import { useHealthCard } from '@src/hooks/use-health-card'
import { CardDetailsScreen } from '@src/screens/health-card/card-details-screen'
import { useHealthCardFlow } from '@src/state/health-card-flow'

export default function CardDetailsRoute() {
  const router = useRouter()
  const { tappedCard } = useHealthCardFlow()
  const linkedCard = useHealthCard().data
  if (!tappedCard) return <Redirect href="/card" />

  const canLink = tappedCard.linkState === 'none' && !linkedCard
  return (
    <CardDetailsScreen
      {...tappedCard}
      onLink={canLink ? () => router.navigate('/health-card/link') : undefined}
      onLoad={() => router.navigate('/health-card/amount?operation=load')}
      onChangePassword={() => router.navigate('/health-card/change-password')}
      onBack={router.back}
    />
  )
}
