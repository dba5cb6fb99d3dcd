import { useLocalSearchParams, useRouter } from 'expo-router'
import { useRef } from 'react'
import type { View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import { getErrorMessage } from '@src/api/errors'
import { showToast } from '@src/components/toast'
import { useArrivedPayments } from '@src/hooks/use-arrived-payments'
import {
  usePharmacyProfile,
  usePharmacySummary,
} from '@src/hooks/use-pharmacy-queries'
import { QrCodeScreen } from '@src/screens/pharmacy/qr-code-screen'

export default function QrCodeRoute() {
  const router = useRouter()
  const { sharing } = useAdapters()
  const { pharmacyId } = useLocalSearchParams<{ pharmacyId: string }>()
  const profile = usePharmacyProfile(pharmacyId)
  const summary = usePharmacySummary(pharmacyId)
  const arrivedPayments = useArrivedPayments(summary.data?.recentPayments)
  const posterRef = useRef<View>(null)

  function sharePoster() {
    sharing
      .shareView(posterRef, `medivi-${profile.data?.code}`)
      .catch(error => showToast(getErrorMessage(error), 'error'))
  }

  return (
    <QrCodeScreen
      query={profile}
      posterRef={posterRef}
      arrivedPayments={arrivedPayments}
      onOpenPayment={({ id }) =>
        router.navigate(`/pharmacy-staff/${pharmacyId}/payments/${id}`)
      }
      onShare={sharePoster}
      onBack={router.back}
    />
  )
}
