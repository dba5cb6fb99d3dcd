import { create } from 'zustand'

/** A payment link that arrived without a session. It is kept in memory only. */
export const useDeferredPaymentLinkStore = create<{ payload?: string }>(
  () => ({}),
)

export function deferPaymentLink(payload: string): void {
  useDeferredPaymentLinkStore.setState({ payload })
}

/** The route that has the server resolve `payload` as if the app had scanned it. */
export function getPaymentLinkRoute(payload: string): string {
  // The router decodes a parameter when it parses the path, and again in useLocalSearchParams.
  return `/pay?payload=${encodeURIComponent(encodeURIComponent(payload))}`
}
