import { useLocalSearchParams, useRouter } from 'expo-router'

import { getComplaintPhoto } from '@src/api/complaints'
import {
  useComplaint,
  usePharmacyPayment,
} from '@src/hooks/use-pharmacy-queries'
import { ComplaintDetailScreen } from '@src/screens/complaints/complaint-detail-screen'

export default function ComplaintDetailRoute() {
  const router = useRouter()
  const { pharmacyId, complaintId } = useLocalSearchParams<{
    pharmacyId: string
    complaintId: string
  }>()
  const complaint = useComplaint({ pharmacyId, complaintId })
  const payment = usePharmacyPayment(pharmacyId, complaint.data?.transactionId)

  return (
    <ComplaintDetailScreen
      query={complaint}
      payment={payment.data}
      photo={getComplaintPhoto(pharmacyId, complaintId)}
      onOpenPayment={({ id }) =>
        router.navigate(`/pharmacy-staff/${pharmacyId}/payments/${id}`)
      }
      onBack={router.back}
    />
  )
}
