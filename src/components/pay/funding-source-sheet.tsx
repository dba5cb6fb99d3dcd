import { useTranslation } from 'react-i18next'

import { OptionSheet } from '@src/components/option-sheet'
import { useAmountTexts } from '@src/hooks/use-amount-texts'
import type { FundingSource } from '@src/lib/funding-source'

interface FundingSourceSheetProps {
  isOpen: boolean
  sources: FundingSource[]
  selectedId: string
  onSelect: (id: string) => void
  onClose: () => void
}

export function FundingSourceSheet({
  isOpen,
  sources,
  selectedId,
  onSelect,
  onClose,
}: FundingSourceSheetProps) {
  const { t } = useTranslation('pay')
  const { describeBalance } = useAmountTexts()
  const options = sources.map(source => ({
    value: source.id,
    icon: source.icon,
    label: source.label,
    description:
      source.unavailableReason ??
      describeBalance(source.limits.balance) ??
      source.description,
    isDisabled: source.unavailableReason !== undefined,
  }))
  return (
    <OptionSheet
      isOpen={isOpen}
      title={t('review.payWith')}
      options={options}
      value={selectedId}
      onChange={onSelect}
      onClose={onClose}
    />
  )
}
