import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { EmptyState } from '@src/components/empty-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'

interface PayStatusScreenProps {
  /** Why the payment cannot continue. Without it the screen is loading. */
  reason?: string
  isOffline?: boolean
  onRetry?: () => void
  onClose: () => void
}

/** Replaces a step of the payment that is loading or cannot continue. */
export function PayStatusScreen({
  reason,
  isOffline = false,
  onRetry,
  onClose,
}: PayStatusScreenProps) {
  const { t } = useTranslation(['pay', 'common'])
  return (
    <Screen title={t('title')} onClose={onClose}>
      {reason === undefined ? (
        <DetailSkeleton />
      ) : (
        <View className="grow justify-center pb-14">
          <EmptyState
            icon={isOffline ? WifiOff : ShieldAlert}
            fill={isOffline ? 'pending' : 'error'}
            title={t('scan.blockedTitle')}
            hint={reason}
            action={onRetry && { label: t('common:retry'), onPress: onRetry }}
          />
        </View>
      )}
    </Screen>
  )
}
