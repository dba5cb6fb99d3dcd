import { BottomSheetFlatList } from '@gorhom/bottom-sheet'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { EmptyState } from '@src/components/empty-state'
import { PaymentRow } from '@src/components/pharmacy/payment-row'
import { QueryPlaceholder } from '@src/components/query-content'
import type { PagedQueryState } from '@src/components/query-state'
import { Sheet } from '@src/components/sheet'

interface PaymentPickerSheetProps {
  isOpen: boolean
  payments: PagedQueryState<PharmacyPayment>
  onSelect: (payment: PharmacyPayment) => void
  onClose: () => void
}

export function PaymentPickerSheet({
  isOpen,
  payments,
  onSelect,
  onClose,
}: PaymentPickerSheetProps) {
  const { t } = useTranslation(['complaints', 'pharmacy'])
  return (
    <Sheet
      isTall
      isOpen={isOpen}
      title={t('form.choosePayment')}
      onClose={onClose}
    >
      <BottomSheetFlatList<PharmacyPayment>
        data={payments.data}
        keyExtractor={payment => payment.id}
        contentContainerStyle={{ paddingHorizontal: 16 }}
        renderItem={({ item }) => (
          <PaymentRow hasDate payment={item} onPress={onSelect} />
        )}
        ListEmptyComponent={
          payments.data ? (
            <EmptyState
              icon={ReceiptText}
              title={t('form.noPayments')}
              hint={t('pharmacy:payments.emptyHint')}
            />
          ) : (
            <QueryPlaceholder query={payments} />
          )
        }
        onEndReached={() => {
          if (payments.hasNextPage && !payments.isLoadingNextPage)
            payments.loadNextPage()
        }}
      />
    </Sheet>
  )
}
