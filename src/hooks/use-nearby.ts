import { fetchNearbyPharmacies, fetchPharmacyListing } from '@src/api/nearby'
import type { Coordinates } from '@src/lib/map/coordinates'

import { usePagedQuery } from './use-paged-query'
import { useQuery } from './use-query'

/** The approved pharmacies within `radiusKm`, nearest first. It waits for a `center`. */
export function useNearbyPharmacies(
  center: Coordinates | undefined,
  radiusKm: number,
) {
  const { lat = 0, lng = 0 } = center ?? {}
  return usePagedQuery(
    center ? ['/pharmacies', lat, lng, radiusKm] : null,
    cursor => fetchNearbyPharmacies({ lat, lng, radiusKm, cursor }),
  )
}

export function usePharmacyListing(code: string) {
  return useQuery(['/pharmacy-listings', code], () =>
    fetchPharmacyListing(code),
  )
}
