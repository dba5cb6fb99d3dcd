import { useTranslation } from 'react-i18next'

import { getErrorMessage, isApiError } from '@src/api/errors'
import { getServerTimeMs } from '@src/api/server-clock'
import { getCurrentTokenDevice, type TokenStatus } from '@src/api/token-devices'
import { useQuery } from '@src/hooks/use-query'
import { useServerCountdown } from '@src/hooks/use-server-countdown'

const EMPTY_STATUS: TokenStatus = {
  deviceId: null,
  lockedUntil: null,
  restrictedUntil: null,
}

/** The server's view of the user's token: its device, lock and restriction. */
export function useTokenDevice() {
  const { t } = useTranslation('token')
  const query = useQuery('/token-devices/current', getCurrentTokenDevice)
  const lockSeconds = useServerCountdown(query.data?.lockedUntil)
  const restrictedUntil = query.data?.restrictedUntil
  // A cached status can outlive its restriction.
  const isRestricted = restrictedUntil
    ? Date.parse(restrictedUntil) > getServerTimeMs()
    : false

  function updateStatus(changes: Partial<TokenStatus>) {
    return query.setData({ ...EMPTY_STATUS, ...query.data, ...changes })
  }

  /** Returns the text to show under the PIN dots, and records a lock that `error` reports. */
  function handlePinError(error: unknown): string | undefined {
    if (isApiError(error, 'token_locked')) {
      void updateStatus({ lockedUntil: error.details.lockedUntil })
      return undefined
    }
    return isApiError(error, 'invalid_pin')
      ? t('wrongPin', { count: error.details.remainingAttempts ?? 0 })
      : getErrorMessage(error)
  }

  return { ...query, lockSeconds, isRestricted, updateStatus, handlePinError }
}
