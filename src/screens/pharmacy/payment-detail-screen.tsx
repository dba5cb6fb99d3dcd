import MessageSquareWarning from 'lucide-react-native/icons/message-square-warning'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { AmountText } from '@src/components/amount-text'
import { Button } from '@src/components/button'
import { IconCircle } from '@src/components/icon'
import { Notice } from '@src/components/notice'
import { PaymentDetails } from '@src/components/pharmacy/payment-details'
import {
  PaymentStatusBadge,
  SOURCE_ICONS,
} from '@src/components/pharmacy/payment-row'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'

interface PaymentDetailScreenProps {
  query: QueryState<PharmacyPayment>
  onReport: () => void
  onBack: () => void
}

export function PaymentDetailScreen({
  query,
  onReport,
  onBack,
}: PaymentDetailScreenProps) {
  const { t } = useTranslation('pharmacy')
  const footer = query.data && (
    <Button
      variant="secondary"
      icon={MessageSquareWarning}
      label={t('payments.report')}
      onPress={onReport}
    />
  )
  return (
    <Screen
      title={t('payments.detailTitle')}
      footer={footer}
      onRefresh={query.refresh}
      onBack={onBack}
    >
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {payment => (
          <>
            <View className="items-center gap-2 py-2">
              <IconCircle icon={SOURCE_ICONS[payment.source]} size={56} />
              <Text variant="heading" className="text-center">
                {payment.payerName}
              </Text>
              <AmountText
                amount={payment.amount}
                sign={payment.status === 'success' ? '+' : ''}
                tone={payment.status === 'success' ? 'success' : 'secondary'}
              />
              <PaymentStatusBadge status={payment.status} />
            </View>
            {payment.status === 'reversed' && (
              <Notice message={t('payments.reversedHint')} />
            )}
            <PaymentDetails payment={payment} />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
