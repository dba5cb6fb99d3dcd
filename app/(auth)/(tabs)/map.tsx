import { router } from 'expo-router'

import { useNearbyPharmacies } from '@src/hooks/use-nearby'
import { useSearchArea } from '@src/hooks/use-search-area'
import { MapScreen } from '@src/screens/map/map-screen'

export default function MapRoute() {
  const area = useSearchArea()
  const query = useNearbyPharmacies(area.center, area.radiusKm)
  return (
    <MapScreen
      area={area}
      query={query}
      totalCount={query.firstPage?.totalCount}
      onPharmacyPress={({ code, distanceKm }) =>
        router.navigate({
          pathname: '/pharmacy-details/[code]',
          params: {
            code,
            distanceKm,
            ...(area.mode === 'province' && { cityCode: area.city.code }),
          },
        })
      }
    />
  )
}
