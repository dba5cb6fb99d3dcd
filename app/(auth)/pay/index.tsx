import { useIsFocused, useLocalSearchParams, useRouter } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import { useEffect, useEffectEvent } from 'react'

import { useAdapters } from '@src/adapters/context'
import { useCodeResolution } from '@src/hooks/use-code-resolution'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useRefreshQueries } from '@src/hooks/use-query'
import { parseAmount } from '@src/lib/amount-input'
import { PayStatusScreen } from '@src/screens/pay/pay-status-screen'
import { PharmacyCodeScreen } from '@src/screens/pay/pharmacy-code-screen'
import { ScanScreen } from '@src/screens/pay/scan-screen'
import { useIsOffline } from '@src/state/connectivity-store'

/** `payload` or `pharmacyCode` skips the scanner; `amount` prefills the amount step. */
export default function PayRoute() {
  const router = useRouter()
  const params = useLocalSearchParams<{
    payload?: string
    pharmacyCode?: string
    amount?: string
  }>()
  const payload = params.payload ?? params.pharmacyCode
  const blockedReason = useMoneyBlockedReason()
  const isOffline = useIsOffline()
  const refreshQueries = useRefreshQueries()

  if (blockedReason) {
    return (
      <PayStatusScreen
        reason={blockedReason}
        isOffline={isOffline}
        onRetry={isOffline ? refreshQueries : undefined}
        onClose={router.back}
      />
    )
  }
  return payload ? (
    <LinkedCode
      key={payload}
      payload={payload}
      initialAmount={parseAmount(params.amount)}
    />
  ) : (
    <Scanner />
  )
}

function LinkedCode({
  payload,
  initialAmount,
}: {
  payload: string
  initialAmount?: number
}) {
  const router = useRouter()
  const { resolveCode, failure } = useCodeResolution()

  const resolveLink = useEffectEvent(() =>
    resolveCode({ payload, initialAmount, origin: 'link' }),
  )
  useEffect(() => void resolveLink(), [])

  return (
    <PayStatusScreen
      reason={failure?.message}
      onRetry={failure && (() => resolveCode(failure.input))}
      onClose={router.back}
    />
  )
}

function Scanner() {
  const router = useRouter()
  const isFocused = useIsFocused()
  const { scanner, openSettings } = useAdapters()
  const permission = scanner.usePermission()
  const { resolveCode, isResolving, failure } = useCodeResolution()

  if (permission.status === 'denied') {
    return (
      <PharmacyCodeScreen
        isSubmitting={isResolving}
        errorMessage={failure?.message}
        onSubmit={payload => resolveCode({ payload, origin: 'keyboard' })}
        onOpenSettings={openSettings}
        onBack={router.back}
      />
    )
  }
  return (
    <>
      {isFocused && <StatusBar style="light" />}
      <ScanScreen
        renderCamera={isTorchOn =>
          isFocused &&
          permission.status === 'granted' && (
            <scanner.View
              isTorchOn={isTorchOn}
              onScan={payload => resolveCode({ payload, origin: 'camera' })}
            />
          )
        }
        isResolving={isResolving}
        failure={failure}
        onEnterCode={() => router.navigate('/pay/code')}
        onClose={router.back}
      />
    </>
  )
}
