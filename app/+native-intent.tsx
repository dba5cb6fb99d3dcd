const PAYMENT_LINK = /^medivi:\/\/pay\/?\?/i

/** A Medivi QR code that the phone's own camera opened goes to the server as if the app had scanned it. */
export function redirectSystemPath({ path }: { path: string }): string {
  return PAYMENT_LINK.test(path)
    ? `/pay?payload=${encodeURIComponent(path)}`
    : path
}
