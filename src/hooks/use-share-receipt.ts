import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { Transaction } from '@src/api/transactions'
import { showToast } from '@src/components/toast'
import { useFormatters } from '@src/hooks/use-formatters'
import { useReceiptTexts } from '@src/hooks/use-receipt-texts'

/** Returns a function that opens the share sheet with a transaction's receipt as text. */
export function useShareReceipt(): (transaction: Transaction) => void {
  const { t } = useTranslation('pay')
  const { sharing } = useAdapters()
  const { formatMoney } = useFormatters()
  const getReceiptTexts = useReceiptTexts()

  return transaction => {
    const { title, counterparty, counterpartyDetail, rows } =
      getReceiptTexts(transaction)
    const paragraphs = [
      [t('result.receipt')],
      [
        title,
        `${formatMoney(transaction.amount)} ${counterparty}`,
        counterpartyDetail,
      ],
      rows.map(({ label, value }) => `${label}: ${value}`),
    ].map(lines => lines.filter(Boolean).join('\n'))
    sharing
      .shareText(paragraphs.join('\n\n'))
      .catch(() => showToast(t('result.shareFailed'), 'error'))
  }
}
