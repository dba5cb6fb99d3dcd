import { TOTP } from 'otpauth'

export const TOTP_STEP_MS = 30_000

export function getTotpStep(timeMs: number): number {
  return Math.floor(timeMs / TOTP_STEP_MS)
}

/** Returns the 6-digit SHA-1 code of the base32 `secret` for a time step. */
export function generateTotpCode(secret: string, step: number): string {
  return new TOTP({ secret }).generate({ timestamp: step * TOTP_STEP_MS })
}

/** The server accepts each step once, so a spent step is skipped. */
export function getUnspentStep(timeMs: number, lastSpentStep = 0): number {
  return Math.max(getTotpStep(timeMs), lastSpentStep + 1)
}

/**
 * Returns when the step after `lastSpentStep` enters the server's window,
 * which reaches one step ahead of its clock.
 */
export function getNextCodeTimeMs(lastSpentStep = 0): number {
  return lastSpentStep * TOTP_STEP_MS
}
