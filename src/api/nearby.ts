import type { Coordinates } from '@src/lib/map/coordinates'

import { api } from './client'
import type { Schemas } from './types'

export type NearbyPharmacy = Schemas['NearbyPharmacy']
export type PharmacyListing = Schemas['PharmacyListing']

export function fetchNearbyPharmacies(
  query: Coordinates & { radiusKm: number; cursor?: string },
): Promise<Schemas['NearbyPharmacyPage']> {
  return api.get('/pharmacies', { query })
}

export function fetchPharmacyListing(code: string): Promise<PharmacyListing> {
  return api.get('/pharmacy-listings/{code}', { path: { code } })
}
