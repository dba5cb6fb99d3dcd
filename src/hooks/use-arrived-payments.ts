import { useEffect, useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import type { PharmacyPayment } from '@src/api/pharmacy'
import { getServerTimeMs } from '@src/api/server-clock'

const BANNER_DURATION_MS = 8000
// The server's clock is known to the second.
const CLOCK_TOLERANCE_MS = 1000

/**
 * The payments to announce, newest first. Those from before the component mounted never count,
 * so that a cached response cannot present an old payment as new.
 */
export function useArrivedPayments(
  recentPayments: PharmacyPayment[] = [],
): PharmacyPayment[] {
  const [announcedUntilMs, setAnnouncedUntilMs] = useState(
    () => getServerTimeMs() - CLOCK_TOLERANCE_MS,
  )
  const arrivedPayments = recentPayments.filter(
    payment => Date.parse(payment.createdAt) > announcedUntilMs,
  )
  const newestTime = arrivedPayments.at(0)?.createdAt

  useEffect(() => {
    if (!newestTime) return
    const timeout = setTimeout(
      () => setAnnouncedUntilMs(Date.parse(newestTime)),
      BANNER_DURATION_MS,
    )
    return () => clearTimeout(timeout)
  }, [newestTime])

  return arrivedPayments
}

export function useArrivalHaptic(arrivedPayments: PharmacyPayment[]): void {
  const { haptics } = useAdapters()
  const newestId = arrivedPayments.at(0)?.id
  useEffect(() => {
    if (newestId) haptics.notify('success')
  }, [newestId, haptics])
}
