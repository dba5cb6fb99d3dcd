import KeyboardIcon from 'lucide-react-native/icons/keyboard'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkButton } from '@src/components/button'
import type { QueryState } from '@src/components/query-state'
import type { DestinationFormState } from '@src/components/transfer/destination-form-state'
import { DestinationNumberField } from '@src/components/transfer/destination-number-field'
import { HolderPanel } from '@src/components/transfer/holder-panel'

import { type Bank, BankPicker } from './bank-picker'

export interface BankAccountFieldsProps {
  form: DestinationFormState
  banks: QueryState<Bank[]>
  isReadOnly?: boolean
}

/** The bank, the account number and the holder's name as the bank reports it. */
export function BankAccountFields({
  form,
  banks,
  isReadOnly = false,
}: BankAccountFieldsProps) {
  const { t } = useTranslation('transfer')
  const [hasLetterKeyboard, setHasLetterKeyboard] = useState(false)

  return (
    <View className="gap-4">
      <BankPicker
        banks={banks}
        value={form.input.bankBin}
        errorMessage={form.bankError}
        isDisabled={isReadOnly}
        onChange={form.changeBank}
      />
      <View>
        <DestinationNumberField
          form={form}
          isReadOnly={isReadOnly}
          hasLetterKeyboard={hasLetterKeyboard}
        />
        {!isReadOnly && !form.recipient && !form.isChecking && (
          <LinkButton
            icon={KeyboardIcon}
            label={t(hasLetterKeyboard ? 'bank.useDigits' : 'bank.useLetters')}
            className="self-start"
            onPress={() => setHasLetterKeyboard(!hasLetterKeyboard)}
          />
        )}
      </View>
      <HolderPanel label={t('destinations.bankAccount.holder')} form={form} />
    </View>
  )
}
