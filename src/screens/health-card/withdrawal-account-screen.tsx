import { useTranslation } from 'react-i18next'

import {
  BankAccountFields,
  type BankAccountFieldsProps,
} from '@src/components/banks/bank-account-fields'
import { Button } from '@src/components/button'
import { Footnote } from '@src/components/message'
import {
  type DisplayedSource,
  SourceCard,
} from '@src/components/money/source-card'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'

interface WithdrawalAccountScreenProps {
  source: DisplayedSource | undefined
  fieldsProps: BankAccountFieldsProps
  isSubmitting: boolean
  blockedReason: string | undefined
  onSubmit: () => void
  onBack: () => void
}

export function WithdrawalAccountScreen({
  source,
  fieldsProps,
  isSubmitting,
  blockedReason,
  onSubmit,
  onBack,
}: WithdrawalAccountScreenProps) {
  const { t } = useTranslation(['healthCard', 'common'])
  const footer = (
    <>
      <Footnote message={blockedReason} />
      <Button
        label={t('common:continue')}
        isLoading={isSubmitting}
        isDisabled={blockedReason !== undefined}
        onPress={onSubmit}
      />
    </>
  )
  return (
    <Screen
      title={t('movement.withdraw.title')}
      footer={footer}
      onBack={onBack}
    >
      {source && <SourceCard source={source} />}
      <BankAccountFields {...fieldsProps} />
      <Notice fill="neutral" message={t('movement.withdrawalHelp')} />
    </Screen>
  )
}
