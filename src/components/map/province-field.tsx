import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import {
  getProvince,
  isMerged,
  type Province,
  searchProvinces,
} from '@src/lib/provinces'

import { SelectField } from '../field'
import { RegionSheet } from './region-sheet'

interface ProvinceFieldProps {
  /** The code of one of the 34 provinces. */
  value: string | null
  onChange: (provinceCode: string) => void
  errorMessage?: string
  isDisabled?: boolean
}

export function ProvinceField({
  value,
  onChange,
  ...fieldProps
}: ProvinceFieldProps) {
  const { t } = useTranslation('map')
  const [isOpen, setIsOpen] = useState(false)

  function createOption(province: Province) {
    const { code, name, formerProvinces } = province
    const names = formerProvinces.map(former => former.name).join(', ')
    const subtitle = isMerged(province)
      ? t('province.mergedFrom', { names })
      : undefined
    return { code, title: name, subtitle }
  }

  return (
    <>
      <SelectField
        {...fieldProps}
        label={t('province.label')}
        placeholder={t('province.title')}
        value={getProvince(value)?.name}
        onPress={() => setIsOpen(true)}
      />
      <RegionSheet
        isOpen={isOpen}
        selectedCode={value}
        getSections={query => [
          { data: searchProvinces(query).map(createOption) },
        ]}
        onSelect={onChange}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}
