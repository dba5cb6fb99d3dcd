import Smartphone from 'lucide-react-native/icons/smartphone'
import { useTranslation } from 'react-i18next'

import type { StaffRole } from '@src/api/pharmacy'
import { Button } from '@src/components/button'
import { Field } from '@src/components/field'
import { OptionList } from '@src/components/option-sheet'
import { Sheet } from '@src/components/sheet'
import { TextField } from '@src/components/text-field'

const ROLES: StaffRole[] = ['accountant', 'owner']

export interface AddStaffSheetProps {
  isOpen: boolean
  phone: string
  role: StaffRole
  errorMessage: string | undefined
  onChangePhone: (phone: string) => void
  onChangeRole: (role: StaffRole) => void
  onSubmit: () => void
  onClose: () => void
}

export function AddStaffSheet(props: AddStaffSheetProps) {
  const { t } = useTranslation(['pharmacy', 'common'])
  const options = ROLES.map(role => ({
    value: role,
    label: t(`staff.roles.${role}`),
    description: t(`staff.roleHints.${role}`),
  }))
  return (
    <Sheet isOpen={props.isOpen} title={t('staff.add')} onClose={props.onClose}>
      <TextField
        canPaste
        label={t('staff.phone')}
        icon={Smartphone}
        keyboardType="phone-pad"
        value={props.phone}
        errorMessage={props.errorMessage}
        onChangeText={props.onChangePhone}
      />
      <Field label={t('staff.role')}>
        <OptionList
          options={options}
          value={props.role}
          onChange={props.onChangeRole}
        />
      </Field>
      <Button label={t('common:continue')} onPress={props.onSubmit} />
    </Sheet>
  )
}
