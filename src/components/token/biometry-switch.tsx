import { useTranslation } from 'react-i18next'

import type { BiometryType } from '@src/adapters/biometry'
import { IconCircle } from '@src/components/icon'
import { SwitchRow } from '@src/components/list-row'

import { BIOMETRY_ICONS } from './biometry-icons'

export interface BiometrySwitchProps {
  type: BiometryType | null
  isEnabled: boolean
  onChange: (isEnabled: boolean) => void
}

/** Renders nothing on a phone without biometry. */
export function BiometrySwitch({
  type,
  isEnabled,
  onChange,
}: BiometrySwitchProps) {
  const { t } = useTranslation('token')
  if (!type) return null
  return (
    <SwitchRow
      leading={<IconCircle icon={BIOMETRY_ICONS[type]} />}
      title={t(`biometry.${type}`)}
      subtitle={t('biometry.hint')}
      value={isEnabled}
      onChange={onChange}
    />
  )
}
