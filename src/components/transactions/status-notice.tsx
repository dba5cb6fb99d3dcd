import Clock from 'lucide-react-native/icons/clock'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useTranslation } from 'react-i18next'

import type { Transaction } from '@src/api/transactions'
import { Notice } from '@src/components/notice'
import { useFormatters } from '@src/hooks/use-formatters'
import { useTransactionLabels } from '@src/hooks/use-transaction-labels'

function getPendingCause({
  source,
  destType,
}: Transaction): 'gateway' | 'claim' | 'bank' {
  if (source === 'bankCard') return 'gateway'
  return destType === 'nationalId' ? 'claim' : 'bank'
}

/** Explains every status but success: what the transaction waits for, or where the money is. */
export function StatusNotice({ transaction }: { transaction: Transaction }) {
  const { t } = useTranslation('transactions')
  const { formatDateTime } = useFormatters()
  const { getFailureMessage } = useTransactionLabels()

  switch (transaction.status) {
    case 'success':
      return null
    case 'pending': {
      const cause = getPendingCause(transaction)
      const sentences: string[] = [t(`pending.${cause}`)]
      if (transaction.expiresAt) {
        sentences.push(
          t(`pending.${cause}Deadline`, {
            time: formatDateTime(transaction.expiresAt),
          }),
        )
      }
      return (
        <Notice
          fill="pending"
          icon={Clock}
          title={t(`pending.${cause}Title`)}
          message={sentences.join(' ')}
        />
      )
    }
    case 'failed':
      return (
        <Notice
          fill="error"

          message={getFailureMessage(transaction)}
        />
      )
    case 'reversed':
      return (
        <Notice
          icon={Undo2}
          title={t('reversedTitle')}
          message={t(
            transaction.direction === 'in' ? 'reversedIn' : 'reversedOut',
          )}
        />
      )
  }
}
