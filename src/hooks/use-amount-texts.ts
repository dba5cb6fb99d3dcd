import { useTranslation } from 'react-i18next'

import { useFormatters } from '@src/hooks/use-formatters'
import type { AmountViolation } from '@src/lib/amount-limits'

export function useAmountTexts() {
  const { t } = useTranslation('pay')
  const { formatMoney } = useFormatters()
  return {
    describeViolation: (violation: AmountViolation | undefined) =>
      violation &&
      t(`violation.${violation.kind}`, { limit: formatMoney(violation.limit) }),
    describeBalance: (balance: number | undefined) =>
      balance === undefined
        ? undefined
        : t('amount.available', { amount: formatMoney(balance) }),
  }
}
