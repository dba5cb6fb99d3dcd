import { useTranslation } from 'react-i18next'

import {
  type City,
  type Province,
  searchCities,
  searchProvinces,
} from '@src/lib/provinces'
import { matchesSearch } from '@src/lib/search'

import {
  type RegionChoiceProps,
  type RegionSection,
  RegionSheet,
} from './region-sheet'

/** Offers the 63 cities, grouped under their 34 provinces. */
export function CitySheet(props: RegionChoiceProps) {
  const { t } = useTranslation('map')

  function formatProvince({ name, fullName }: Province) {
    return fullName.startsWith('Tỉnh')
      ? t('province.provinceName', { name })
      : t('province.municipalityName', { name })
  }

  function describeCity({ name, formerProvinceName, province }: City) {
    return formerProvinceName === province.name ||
      matchesSearch(formerProvinceName, name)
      ? undefined
      : t('province.formerName', { name: formerProvinceName })
  }

  function getSections(query: string): RegionSection[] {
    const cities = searchCities(query)
    return searchProvinces(query).map(province => ({
      title: formatProvince(province),
      data: cities
        .filter(city => city.province === province)
        .map(city => ({
          code: city.code,
          title: city.name,
          subtitle: describeCity(city),
        })),
    }))
  }

  return <RegionSheet {...props} getSections={getSections} />
}
