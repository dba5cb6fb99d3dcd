// The Date header has whole seconds, so the true time is on average this much later.
const TRUNCATION_MS = 500

let offsetMs = 0

/** Records how far the phone's clock is from the server's, given a response's `Date` header. */
export function syncServerClock(dateHeader: string): void {
  const serverTimeMs = Date.parse(dateHeader)
  if (!Number.isNaN(serverTimeMs)) {
    offsetMs = serverTimeMs + TRUNCATION_MS - Date.now()
  }
}

/** Returns the server's time in epoch milliseconds, even when the phone's clock is wrong. */
export function getServerTimeMs(): number {
  return Date.now() + offsetMs
}
