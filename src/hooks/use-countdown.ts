import { useSyncExternalStore } from 'react'

const TICK_INTERVAL_MS = 250

function subscribeToTicks(onTick: () => void): () => void {
  const interval = setInterval(onTick, TICK_INTERVAL_MS)
  return () => clearInterval(interval)
}

function ignoreTicks(): () => void {
  return () => {}
}

/** Whole seconds until `deadlineMs` on the phone's clock; 0 once it has passed or is undefined. */
export function useCountdown(deadlineMs: number | undefined): number {
  const subscribe = deadlineMs === undefined ? ignoreTicks : subscribeToTicks
  return useSyncExternalStore(subscribe, () =>
    Math.max(0, Math.ceil(((deadlineMs ?? 0) - Date.now()) / 1000)),
  )
}
