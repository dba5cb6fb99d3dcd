import {
  deferPaymentLink,
  getPaymentLinkRoute,
} from '@src/state/deferred-payment-link'
import { useSessionStore } from '@src/state/session-store'

const PAYMENT_LINK = /^medivi:\/\/pay\/?\?/i
const CHECKOUT_RETURN_LINK =
  /^medivi:\/\/bank-card\/return\?transactionId=([\w-]+)$/

/** Maps a link that opened the app to a route. Null keeps the current screen. */
export function redirectSystemPath({
  path,
  initial,
}: {
  path: string
  initial: boolean
}): string | null {
  if (PAYMENT_LINK.test(path)) {
    if (useSessionStore.getState().session) return getPaymentLinkRoute(path)
    // The user is signed out, or the app is launching and has not restored the session yet.
    deferPaymentLink(path)
    return initial ? '/' : null
  }

  // A running app already shows the bank card payment's result; after a restart its detail opens.
  const transactionId = CHECKOUT_RETURN_LINK.exec(path)?.[1]
  if (transactionId) return initial ? `/transactions/${transactionId}` : null

  return path
}
