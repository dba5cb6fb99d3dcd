import { useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { QueryPlaceholder } from '@src/components/query-content'
import { Screen } from '@src/components/screen'
import { useIsLive } from '@src/hooks/use-live-updates'
import { usePaymentRequest } from '@src/hooks/use-payment-request'
import { usePharmacySummary } from '@src/hooks/use-pharmacy-queries'
import { AmountScreen } from '@src/screens/money/amount-screen'
import { PaymentRequestScreen } from '@src/screens/pharmacy/payment-request-screen'

export default function PaymentRequestRoute() {
  const { t } = useTranslation('pharmacy')
  const router = useRouter()
  const { pharmacyId } = useLocalSearchParams<{ pharmacyId: string }>()
  const summary = usePharmacySummary(pharmacyId)
  const isLive = useIsLive()
  const {
    request,
    remainingSeconds,
    isOffline,
    isCreating,
    createRequest,
    clearRequest,
  } = usePaymentRequest(pharmacyId)

  if (request) {
    return (
      <PaymentRequestScreen
        request={request}
        remainingSeconds={remainingSeconds}
        isLive={isLive}
        isOffline={isOffline}
        isRenewing={isCreating}
        onRenew={() =>
          createRequest({ amount: request.amount, note: request.note })
        }
        onNewRequest={clearRequest}
        onClose={router.back}
      />
    )
  }

  if (!summary.data) {
    return (
      <Screen title={t('request.title')} onBack={router.back}>
        <QueryPlaceholder query={summary} />
      </Screen>
    )
  }

  const busyReason = isCreating ? t('request.creating') : undefined
  return (
    <AmountScreen
      hasNote
      title={t('request.title')}
      limits={{
        minimum: summary.data.minimumAmount,
        perTransaction: summary.data.maximumAmount,
      }}
      submitLabel={t('request.create')}
      blockedReason={isOffline ? t('offlineReason') : busyReason}
      onSubmit={createRequest}
      onBack={router.back}
    />
  )
}
