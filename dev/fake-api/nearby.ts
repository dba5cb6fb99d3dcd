import type { NearbyPharmacy } from '@src/api/nearby'

import { http, replyWithError } from './http'

export function buildNearbyPharmacy(
  overrides: Partial<NearbyPharmacy> = {},
): NearbyPharmacy {
  return {
    id: '9a3e5c71-2b4d-4e6f-8a01-b2c3d4e5f621',
    code: '10000008',
    name: 'Nhà thuốc Hồng Phúc',
    address: '42 Hàng Bông, Hoàn Kiếm, Hà Nội',
    lat: 21.0303,
    lng: 105.8475,
    distanceKm: 0.53,
    ...overrides,
  }
}

/** Serves those of `pharmacies` whose `distanceKm` is within the requested radius. */
export function createNearbyHandlers(pharmacies: NearbyPharmacy[] = []) {
  return [
    http.get('/pharmacies', ({ query, response }) => {
      const items = pharmacies.filter(
        pharmacy => pharmacy.distanceKm <= Number(query.get('radiusKm')),
      )
      return response(200).json({
        items,
        totalCount: items.length,
        nextCursor: null,
      })
    }),
    http.get('/pharmacy-listings/{code}', ({ params, response }) => {
      const pharmacy = pharmacies.find(({ code }) => code === params.code)
      if (!pharmacy)
        return replyWithError(404, {
          code: 'not_found',
          message: "We couldn't find this item.",
        })
      return response(200).json({
        ...pharmacy,
        contactPhone: '+84912000111',
        openingHours: '07:00–22:00',
        acceptedMethods: ['wallet', 'card', 'bankCard'],
      })
    }),
  ]
}
