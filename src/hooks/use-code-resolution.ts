import { useFocusEffect, useNavigation, useRouter } from 'expo-router'
import { useCallback, useRef, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { getErrorMessage, isApiError } from '@src/api/errors'
import { resolveQrPayload } from '@src/api/payments'
import { deferPaymentLink } from '@src/state/deferred-payment-link'
import { getRouteAfterPharmacy, usePayFlow } from '@src/state/pay-flow'
import { useScannedTransferStore } from '@src/state/scanned-transfer'
import { useSessionStore } from '@src/state/session-store'

const RESCAN_DELAY_MS = 3_000

interface CodeInput {
  payload: string
  /** `link` is a code from another screen or app, whose route is replaced by the next step. */
  origin: 'camera' | 'keyboard' | 'link'
  /** An editable amount, used when the code has none. */
  initialAmount?: number
}

interface CodeFailure {
  input: CodeInput
  message: string
  isUnsupported: boolean
}

/** Has the server resolve a scanned, typed or linked code, and opens the next step. */
export function useCodeResolution() {
  const router = useRouter()
  const navigation = useNavigation()
  const { haptics } = useAdapters()
  const { setDraft } = usePayFlow()
  const [isResolving, setIsResolving] = useState(false)
  const [failure, setFailure] = useState<CodeFailure>()
  // The camera reports a code on every frame, faster than state updates.
  const isLocked = useRef(false)
  const failedScan = useRef<{ payload: string; retryAtMs: number }>(undefined)

  useFocusEffect(
    useCallback(() => {
      isLocked.current = false
    }, []),
  )

  async function openNextStep({
    payload,
    origin,
    initialAmount = 0,
  }: CodeInput) {
    const resolution = await resolveQrPayload(payload)
    if (!navigation.isFocused()) return
    haptics.tap()
    if (resolution.kind !== 'pharmacy') {
      useScannedTransferStore.getState().setScannedCode({ payload, resolution })
      return router.replace('/transfer')
    }
    const draft = {
      branches: resolution.pharmacies,
      pharmacy: resolution.pharmacies[0],
      amount: resolution.amount ?? initialAmount,
      isAmountFixed: Boolean(resolution.amount),
      note: resolution.note ?? '',
      qrPayload: payload,
    }
    setDraft(draft)
    const route =
      draft.branches.length > 1 ? '/pay/branch' : getRouteAfterPharmacy(draft)
    if (origin === 'link') router.replace(route)
    else router.navigate(route)
  }

  async function resolveCode(input: CodeInput): Promise<void> {
    const isRepeatedFrame =
      input.origin === 'camera' &&
      input.payload === failedScan.current?.payload &&
      Date.now() < failedScan.current.retryAtMs
    if (isLocked.current || isRepeatedFrame) return
    isLocked.current = true
    failedScan.current = undefined
    setFailure(undefined)
    setIsResolving(true)
    try {
      await openNextStep(input)
    } catch (error) {
      haptics.notify('error')
      if (input.origin === 'link' && useSessionStore.getState().hasExpired)
        deferPaymentLink(input.payload)
      if (input.origin === 'camera') {
        // A refusal would only be repeated.
        const delayMs = isApiError(error) ? Infinity : RESCAN_DELAY_MS
        failedScan.current = {
          payload: input.payload,
          retryAtMs: Date.now() + delayMs,
        }
      }
      setFailure({
        input,
        message: getErrorMessage(error),
        isUnsupported: isApiError(error, 'unsupported_qr_payload'),
      })
      isLocked.current = false
    }
    setIsResolving(false)
  }

  return { resolveCode, isResolving, failure }
}
