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
  // A Medivi code that the phone's own camera read goes to the server as if the app had scanned it.
  if (PAYMENT_LINK.test(path)) {
    // The router decodes a parameter when it parses the path, and again in useLocalSearchParams.
    return `/pay?payload=${encodeURIComponent(encodeURIComponent(path))}`
  }

  // A running app already shows the bank card payment's result; after a restart its detail opens.
  const transactionId = CHECKOUT_RETURN_LINK.exec(path)?.[1]
  if (transactionId) return initial ? `/transactions/${transactionId}` : null

  return path
}
