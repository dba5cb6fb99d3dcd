import Check from 'lucide-react-native/icons/check'
import Clock from 'lucide-react-native/icons/clock'
import CreditCard from 'lucide-react-native/icons/credit-card'
import Hand from 'lucide-react-native/icons/hand'
import Nfc from 'lucide-react-native/icons/nfc'
import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import Smartphone from 'lucide-react-native/icons/smartphone'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { IconCircle } from '@src/components/icon'
import { Sheet } from '@src/components/sheet'
import { Text } from '@src/components/text'
import { useAnnouncement } from '@src/hooks/use-announcement'
import type { TapStatus } from '@src/lib/health-card/tap-failure'

import { TapIllustration } from './tap-illustration'

const OUTCOME_ICONS = {
  done: { icon: Check, fill: 'solid' },
  removed: { icon: Hand, fill: 'pending' },
  wrongCard: { icon: CreditCard, fill: 'pending' },
  notVerified: { icon: ShieldAlert, fill: 'error' },
  timeout: { icon: Clock, fill: 'pending' },
  unreachable: { icon: WifiOff, fill: 'pending' },
  disabled: { icon: Nfc, fill: 'pending' },
  unsupported: { icon: Smartphone, fill: 'neutral' },
} as const

export interface TapSheetProps {
  /** Null closes the sheet. */
  status: TapStatus | null
  onRetry: () => void
  onOpenSettings: () => void
  onCancel: () => void
}

export function TapSheet({ status, ...actions }: TapSheetProps) {
  if (!status) return null
  return <OpenTapSheet status={status} {...actions} />
}

function OpenTapSheet({
  status,
  onRetry,
  onOpenSettings,
  onCancel,
}: TapSheetProps & { status: TapStatus }) {
  const { t } = useTranslation(['healthCard', 'common'])
  const isInProgress = status === 'waiting' || status === 'reading'
  const canCancel = status !== 'reading' && status !== 'done'
  const canRetry = canCancel && status !== 'waiting' && status !== 'unsupported'
  const title = t(`tap.${status}.title`)
  const message = t(`tap.${status}.message`)
  useAnnouncement(`${title}. ${message}`)

  return (
    <Sheet isOpen isDismissible={canCancel} onClose={onCancel}>
      <View className="items-center gap-2 pb-2 pt-3">
        <View className="mb-2 h-40 justify-center">
          {isInProgress ? (
            <TapIllustration isReading={status === 'reading'} />
          ) : (
            <IconCircle {...OUTCOME_ICONS[status]} size={112} />
          )}
        </View>
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="min-h-11 max-w-[320px] text-center">
          {message}
        </Text>
      </View>
      <View className="min-h-12 gap-2">
        {status === 'disabled' && (
          <Button label={t('common:openSettings')} onPress={onOpenSettings} />
        )}
        {canRetry && (
          <Button
            variant={status === 'disabled' ? 'secondary' : 'primary'}
            label={t('tap.retry')}
            onPress={onRetry}
          />
        )}
        {canCancel && (
          <Button
            variant="secondary"
            label={t('common:cancel')}
            onPress={onCancel}
          />
        )}
      </View>
    </Sheet>
  )
}
