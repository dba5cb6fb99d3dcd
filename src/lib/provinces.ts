import provinces from '@src/assets/map/provinces.json'

import type { Coordinates } from './map/coordinates'
import { matchesSearch } from './search'

/** One of the 34 provinces and cities in force since 1 July 2025. */
export type Province = (typeof provinces)[number]

/** The capital of one of the 63 former provinces. */
export interface City extends Coordinates {
  /** The former province's code. */
  code: string
  name: string
  formerProvinceName: string
  province: Province
}

/** Everyday names, by the code of the former province. */
const ALIASES: Partial<Record<string, string[]>> = {
  '46': ['Thừa Thiên Huế'],
  '66': ['Đắc Lắc', 'Ban Mê Thuột'],
  '79': ['Sài Gòn', 'HCM', 'Ho Chi Minh City'],
}

const ADMINISTRATIVE_PREFIX = /^\s*(tp\.?|(th[àa]nh ph[ốo]|t[ỉi]nh)\s)/i

// The order of the codes is north to south, as in every official list.
const cities: City[] = provinces.flatMap(province =>
  province.formerProvinces.map(({ code, name, capital, lat, lng }) => ({
    code,
    name: capital,
    formerProvinceName: name,
    province,
    lat,
    lng,
  })),
)

export const DEFAULT_CITY = cities[0]

export function getProvince(code: string | null): Province | undefined {
  return provinces.find(province => province.code === code)
}

export function getProvinceCenter(province: Province): Coordinates {
  return { lat: province.centreLat, lng: province.centreLng }
}

export function isMerged(province: Province): boolean {
  return province.formerProvinces.length > 1
}

export function getCity(code: string | null): City | undefined {
  return cities.find(city => city.code === code)
}

/** Finds cities by their own name or their former or current province's name. */
export function searchCities(query: string): City[] {
  const name = query.normalize('NFC').replace(ADMINISTRATIVE_PREFIX, '')
  return cities.filter(city =>
    matchesSearch(
      name,
      city.name,
      city.formerProvinceName,
      city.province.name,
      ...(ALIASES[city.code] ?? []),
    ),
  )
}

/** Finds provinces by the name of any city or former province within them. */
export function searchProvinces(query: string): Province[] {
  return [...new Set(searchCities(query).map(city => city.province))]
}
