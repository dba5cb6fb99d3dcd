import { useTranslation } from 'react-i18next'

import { TextField } from '@src/components/text-field'
import { formatNumberInput } from '@src/lib/destinations'

import type { DestinationFormState } from './destination-form-state'

interface DestinationNumberFieldProps {
  form: DestinationFormState
  placeholder?: string
  autoFocus?: boolean
  isReadOnly?: boolean
  hasLetterKeyboard?: boolean
}

export function DestinationNumberField({
  form,
  isReadOnly = false,
  hasLetterKeyboard = false,
  ...inputProps
}: DestinationNumberFieldProps) {
  const { t } = useTranslation('transfer')
  return (
    <TextField
      label={t(`destinations.${form.input.type}.field`)}
      value={formatNumberInput(form.input)}
      errorMessage={form.numberError}
      editable={!isReadOnly}
      canPaste={!isReadOnly}
      inputMode={hasLetterKeyboard ? 'text' : 'numeric'}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      returnKeyType="done"
      onChangeText={form.changeNumber}
      onBlur={form.leaveNumber}
      {...inputProps}
    />
  )
}
