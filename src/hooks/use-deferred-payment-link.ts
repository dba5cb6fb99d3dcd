import { useRouter } from 'expo-router'
import { useEffect } from 'react'

import {
  getPaymentLinkRoute,
  useDeferredPaymentLinkStore,
} from '@src/state/deferred-payment-link'

/** Opens the deferred payment link, once, when the signed-in routes mount. */
export function useDeferredPaymentLink(): void {
  const router = useRouter()

  useEffect(() => {
    const { payload } = useDeferredPaymentLinkStore.getState()
    if (!payload) return
    useDeferredPaymentLinkStore.setState({ payload: undefined })
    router.navigate(getPaymentLinkRoute(payload))
  }, [router])
}
