import Lock from 'lucide-react-native/icons/lock'
import Plus from 'lucide-react-native/icons/plus'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { type DetailRow, DetailRows } from '@src/components/detail-rows'
import { ErrorMessage, Footnote } from '@src/components/message'
import { AmountWithWords } from '@src/components/money/amount-with-words'
import { type Payee, PayeeHeading } from '@src/components/money/payee'
import {
  type DisplayedSource,
  SourceCard,
} from '@src/components/money/source-card'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { useAmountTexts } from '@src/hooks/use-amount-texts'
import { useFormatters } from '@src/hooks/use-formatters'
import { findAmountViolation } from '@src/lib/amount-limits'
import type { FundingSource } from '@src/lib/funding-source'

interface ReviewScreenProps {
  title: string
  payee: Payee
  amount: number
  note?: string | null
  source: DisplayedSource & Pick<FundingSource, 'unavailableReason'>
  /** Replaces "From" above the source. */
  sourceHeading?: string
  /** Replaces the source's balance after the debit. */
  balanceAfter?: number
  /** Shown before the note, the fee and the balance. */
  rows?: DetailRow[]
  isDuplicate?: boolean
  /** Says why the amount cannot be edited. */
  footnote?: string
  submitLabel: string
  errorMessage?: string
  blockedReason?: string
  /** Notices, shown under the amount. */
  children?: ReactNode
  onChangeSource?: () => void
  /** Offered in place of the submit button when only the balance is short. */
  onTopUp?: (shortfall: number) => void
  onSubmit: () => void
  onBack: () => void
}

export function ReviewScreen({
  title,
  payee,
  amount,
  note,
  source,
  sourceHeading,
  balanceAfter,
  rows = [],
  isDuplicate = false,
  footnote,
  submitLabel,
  errorMessage,
  blockedReason,
  children,
  onChangeSource,
  onTopUp,
  onSubmit,
  onBack,
}: ReviewScreenProps) {
  const { t } = useTranslation(['pay', 'transactions'])
  const { formatMoney } = useFormatters()
  const { describeViolation } = useAmountTexts()
  const { balance } = source.limits
  const violation = findAmountViolation(amount, source.limits)
  const refusal = source.unavailableReason ?? describeViolation(violation)
  const shortfall =
    !source.unavailableReason && violation?.kind === 'balance'
      ? amount - violation.limit
      : 0
  const shownBalance =
    balanceAfter ?? (balance === undefined ? undefined : balance - amount)

  const footer =
    onTopUp && shortfall > 0 && !blockedReason ? (
      <>
        <ErrorMessage
          message={t('review.shortfall', { amount: formatMoney(shortfall) })}
          isCentered
        />
        <Button
          icon={Plus}
          label={t('review.topUp')}
          onPress={() => onTopUp(shortfall)}
        />
      </>
    ) : (
      <>
        <ErrorMessage message={refusal ?? errorMessage} isCentered />
        {blockedReason ? (
          <Footnote message={blockedReason} />
        ) : (
          <Footnote icon={Lock} message={footnote} />
        )}
        <Button
          label={submitLabel}
          isDisabled={Boolean(refusal ?? blockedReason)}
          onPress={onSubmit}
        />
      </>
    )

  return (
    <Screen title={title} onBack={onBack} footer={footer}>
      <PayeeHeading payee={payee} />
      <AmountWithWords amount={amount} />
      {isDuplicate && (
        <Notice
          fill="pending"
          title={t('review.duplicateTitle')}
          message={t('review.duplicate')}
        />
      )}
      {children}
      <View className="gap-1.5">
        <SourceCard
          heading={sourceHeading}
          source={source}
          onChange={onChangeSource}
        />
        <DetailRows
          isPlain
          rows={[
            ...rows,
            { label: t('transactions:detail.note'), value: note },
            {
              label: t('transactions:detail.fee'),
              value: t('transactions:detail.free'),
            },
            {
              label: t('review.balanceAfter'),
              value:
                shownBalance === undefined || refusal
                  ? undefined
                  : formatMoney(shownBalance),
            },
          ]}
        />
      </View>
    </Screen>
  )
}
