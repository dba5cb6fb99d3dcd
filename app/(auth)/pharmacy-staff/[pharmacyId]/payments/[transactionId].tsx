import { useLocalSearchParams, useRouter } from 'expo-router'

import { usePharmacyPayment } from '@src/hooks/use-pharmacy-queries'
import { PaymentDetailScreen } from '@src/screens/pharmacy/payment-detail-screen'

export default function PaymentDetailRoute() {
  const router = useRouter()
  const { pharmacyId, transactionId } = useLocalSearchParams<{
    pharmacyId: string
    transactionId: string
  }>()
  const payment = usePharmacyPayment(pharmacyId, transactionId)

  return (
    <PaymentDetailScreen
      query={payment}
      onReport={() =>
        router.navigate(
          `/pharmacy-staff/${pharmacyId}/complaints/new?transactionId=${transactionId}`,
        )
      }
      onBack={router.back}
    />
  )
}
