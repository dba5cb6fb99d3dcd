import { getServerTimeMs } from '@src/api/server-clock'
import { useCountdown } from '@src/hooks/use-countdown'
import type { Instant } from '@src/lib/dates'

function toPhoneTimeMs(serverTime: Instant): number {
  return new Date(serverTime).getTime() - getServerTimeMs() + Date.now()
}

/** Whole seconds until `deadline` on the server's clock; 0 once it has passed or is absent. */
export function useServerCountdown(
  deadline: Instant | null | undefined,
): number {
  return useCountdown(deadline ? toPhoneTimeMs(deadline) : undefined)
}
