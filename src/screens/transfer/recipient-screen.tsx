import { useTranslation } from 'react-i18next'

import type { DestinationType, Recipient } from '@src/api/transfers'
import { BankAccountFields } from '@src/components/banks/bank-account-fields'
import type { Bank } from '@src/components/banks/bank-picker'
import { Button } from '@src/components/button'
import { Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import type { DestinationFormState } from '@src/components/transfer/destination-form-state'
import { DestinationNumberField } from '@src/components/transfer/destination-number-field'
import { HolderPanel } from '@src/components/transfer/holder-panel'
import { NotPharmacyNotice } from '@src/components/transfer/not-pharmacy-notice'

interface RecipientScreenProps {
  type: Exclude<DestinationType, 'nationalId'>
  form: DestinationFormState
  banks: QueryState<Bank[]>
  /** A scanned code fixes the destination. */
  isScanned: boolean
  blockedReason: string | undefined
  onNext: (recipient: Recipient) => void
  onBack: () => void
}

export function RecipientScreen({
  type,
  form,
  banks,
  isScanned,
  blockedReason,
  onNext,
  onBack,
}: RecipientScreenProps) {
  const { t } = useTranslation(['transfer', 'common'])
  const { recipient } = form

  return (
    <Screen
      title={t(`destinations.${type}.title`)}
      onBack={onBack}
      footer={
        <>
          <Footnote message={blockedReason} />
          <Button
            label={recipient ? t('common:continue') : t('recipient.check')}
            isDisabled={form.isChecking || blockedReason !== undefined}
            onPress={recipient ? () => onNext(recipient) : form.verify}
          />
        </>
      }
    >
      {isScanned && <NotPharmacyNotice />}
      {type === 'bankAccount' ? (
        <BankAccountFields form={form} banks={banks} isReadOnly={isScanned} />
      ) : (
        <>
          <DestinationNumberField
            form={form}
            isReadOnly={isScanned}
            autoFocus={form.input.number === ''}
          />
          <HolderPanel label={t(`destinations.${type}.holder`)} form={form} />
        </>
      )}
      <Notice fill="neutral" message={t(`destinations.${type}.help`)} />
    </Screen>
  )
}
