import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@src/components/empty-state'

export function NoTransactions() {
  const { t } = useTranslation('transactions')
  return (
    <EmptyState
      icon={ReceiptText}
      title={t('emptyTitle')}
      hint={t('emptyHint')}
    />
  )
}
