import { router, useLocalSearchParams } from 'expo-router'

import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { usePharmacyListing } from '@src/hooks/use-nearby'
import { getCity } from '@src/lib/provinces'
import { PharmacyDetailsScreen } from '@src/screens/map/pharmacy-details-screen'

export default function PharmacyDetailsRoute() {
  const { code, distanceKm, cityCode } = useLocalSearchParams<{
    code: string
    distanceKm?: string
    cityCode?: string
  }>()
  const parsedDistanceKm = Number(distanceKm)
  return (
    <PharmacyDetailsScreen
      query={usePharmacyListing(code)}
      distanceKm={parsedDistanceKm >= 0 ? parsedDistanceKm : undefined}
      cityName={getCity(cityCode ?? null)?.name}
      payBlockedReason={useMoneyBlockedReason()}
      onPay={() =>
        router.navigate({ pathname: '/pay', params: { pharmacyCode: code } })
      }
      onBack={router.back}
    />
  )
}
