import type { Schemas } from '@src/api/types'

import { http } from './http'

export const TOKEN_DEVICE_ID = '2d7c4e90-6a1f-4b3e-8c52-9f0e1d2a3b04'
export const TOKEN_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'

/** A token that is enrolled, unlocked and unrestricted. */
export function buildTokenStatus(
  overrides: Partial<Schemas['TokenStatus']> = {},
): Schemas['TokenStatus'] {
  return {
    deviceId: TOKEN_DEVICE_ID,
    lockedUntil: null,
    restrictedUntil: null,
    resetRestriction: { hours: 24, amount: 1_000_000 },
    ...overrides,
  }
}

export const tokenHandlers = [
  http.get('/token-devices/current', ({ response }) =>
    response(200).json(buildTokenStatus()),
  ),
]
