import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { useIsOffline } from '@src/state/connectivity-store'

/** Returns why money actions are disabled, as text for the user, or undefined when they are allowed. */
export function useMoneyBlockedReason(): string | undefined {
  const { t } = useTranslation('system')
  const { deviceIntegrity } = useAdapters()
  const isOffline = useIsOffline()

  if (deviceIntegrity.isRooted()) return t('moneyBlocked.rooted')
  return isOffline ? t('moneyBlocked.offline') : undefined
}
