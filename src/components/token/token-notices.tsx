import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { IconCircle } from '@src/components/icon'
import { Notice } from '@src/components/notice'
import { Text } from '@src/components/text'
import { useAnnouncement } from '@src/hooks/use-announcement'
import { useFormatters } from '@src/hooks/use-formatters'
import { formatCountdown } from '@src/lib/dates'

export function TokenLockedPanel({ lockSeconds }: { lockSeconds: number }) {
  const { t } = useTranslation('token')
  useAnnouncement(t('locked.title'))
  return (
    <View className="items-center pt-2">
      <IconCircle icon={LockKeyhole} size={64} fill="error" />
      <Text role="heading" variant="heading" className="mt-4 text-center">
        {t('locked.title')}
      </Text>
      <Text tone="secondary" className="mt-1 text-center">
        {t('locked.message')}
      </Text>
      <View className="mt-5 items-center self-stretch rounded-card bg-gray-25 py-4">
        <Text variant="small" tone="secondary">
          {t('locked.countdown')}
        </Text>
        <Text role="timer" variant="amount" isTabular>
          {formatCountdown(lockSeconds)}
        </Text>
      </View>
    </View>
  )
}

/** Explains the limits that follow a PIN reset. Renders nothing without `restrictedUntil`. */
export function TokenRestrictionNotice({
  restrictedUntil,
}: {
  restrictedUntil?: string | null
}) {
  const { t } = useTranslation('token')
  const { formatDateTime } = useFormatters()
  if (!restrictedUntil) return null
  return (
    <Notice
      fill="pending"
      title={t('restriction.title', { time: formatDateTime(restrictedUntil) })}
      message={t('restriction.message')}
    />
  )
}
