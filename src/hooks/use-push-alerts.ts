import { useEffect, useEffectEvent } from 'react'

import { useAdapters } from '@src/adapters/context'
import { i18n } from '@src/i18n'
import { useSessionStore } from '@src/state/session-store'

import { useOpenNotification } from './use-open-notification'

/** Raises a local alert for each new notification while a user is signed in. */
export function usePushAlerts(): void {
  const { pushChannel, localAlerts } = useAdapters()
  const userId = useSessionStore(state => state.session?.userId)
  const openNotification = useEffectEvent(useOpenNotification())

  useEffect(() => {
    if (!userId) return
    const enabled = localAlerts.enable(i18n.t('notifications:title'))
    const cleanups = [
      localAlerts.onPress(message => openNotification(message)),
      pushChannel.onMessage(
        message => void enabled.then(() => localAlerts.show(message)),
      ),
      pushChannel.register(userId),
    ]
    return () => {
      cleanups.forEach(cleanup => cleanup())
      // Alerts name amounts and payees, which the phone's next user must not see.
      void localAlerts.dismissAll()
    }
  }, [userId, pushChannel, localAlerts])
}
