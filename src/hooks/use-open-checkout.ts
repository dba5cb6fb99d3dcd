import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { Schemas } from '@src/api/types'
import { showToast } from '@src/components/toast'

import { useRefreshQueries } from './use-query'

/** Returns a function that opens the payment's checkout page. It never rejects. */
export function useOpenCheckout() {
  const { t } = useTranslation('bankCard')
  const { inAppBrowser } = useAdapters()
  const refreshQueries = useRefreshQueries()

  return async ({ checkout }: Schemas['BankCardPayment']): Promise<void> => {
    if (!checkout) return
    try {
      await inAppBrowser.open(checkout.url, checkout.returnUrl)
    } catch {
      showToast(t('checkout.openFailed'), 'error')
    }
    // The browser's return proves nothing: only the server knows the outcome.
    void refreshQueries()
  }
}
