import { useLocalSearchParams, useRouter } from 'expo-router'

import {
  usePharmacyPayouts,
  usePharmacyProfile,
  usePharmacySummary,
} from '@src/hooks/use-pharmacy-queries'
import { PayoutsScreen } from '@src/screens/pharmacy/payouts-screen'

export default function PayoutsRoute() {
  const router = useRouter()
  const { pharmacyId } = useLocalSearchParams<{ pharmacyId: string }>()
  const payouts = usePharmacyPayouts(pharmacyId)
  const profile = usePharmacyProfile(pharmacyId)
  const summary = usePharmacySummary(pharmacyId)

  return (
    <PayoutsScreen
      payouts={payouts}
      profile={profile.data}
      balance={summary.data?.balance}
      onOpenPayout={({ id }) => router.navigate(`/transactions/${id}`)}
      onBack={router.back}
    />
  )
}
