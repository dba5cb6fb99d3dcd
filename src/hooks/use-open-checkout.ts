import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { Schemas } from '@src/api/types'
import { showToast } from '@src/components/toast'

import { useAction } from './use-action'
import { useRefreshQueries } from './use-query'

/** Returns a function that opens the payment's checkout page. It never rejects. */
export function useOpenCheckout() {
  const { t } = useTranslation('bankCard')
  const { inAppBrowser } = useAdapters()
  const refreshQueries = useRefreshQueries()

  // The library rejects a second session while one is open, so a double tap must not start one.
  return useAction(async ({ checkout }: Schemas['BankCardPayment']) => {
    if (!checkout) return
    try {
      await inAppBrowser.open(checkout.url, checkout.returnUrl)
    } catch {
      showToast(t('checkout.openFailed'), 'error')
    }
    // The browser's return proves nothing: only the server knows the outcome.
    void refreshQueries()
  }).run
}
