import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TokenStatus } from '@src/api/token-devices'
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

interface RestrictionNoticeProps {
  tokenStatus: TokenStatus | undefined
}

/** Explains the limits that follow a PIN reset. Renders nothing unless they apply. */
export function TokenRestrictionNotice({
  tokenStatus,
}: RestrictionNoticeProps) {
  const { t } = useTranslation('token')
  const { formatDateTime } = useFormatters()
  const limitText = useLimitText(tokenStatus)
  if (!tokenStatus?.restrictedUntil) return null
  return (
    <Notice
      fill="pending"
      title={t('restriction.title', {
        time: formatDateTime(tokenStatus.restrictedUntil),
      })}
      message={t('restriction.message', { limitText })}
    />
  )
}

/** Warns of those limits before the reset. */
export function ResetWarningNotice({ tokenStatus }: RestrictionNoticeProps) {
  const { t } = useTranslation('token')
  const limitText = useLimitText(tokenStatus)
  const hours = tokenStatus?.resetRestriction?.hours
  return (
    <Notice
      fill="pending"
      title={
        hours === undefined
          ? t('reset.warningTitleWithoutHours')
          : t('reset.warningTitle', { count: hours })
      }
      message={t('reset.warning', { limitText })}
    />
  )
}

function useLimitText(tokenStatus: TokenStatus | undefined): string {
  const { t } = useTranslation('token')
  const { formatMoney } = useFormatters()
  const amount = tokenStatus?.resetRestriction?.amount
  return amount === undefined
    ? t('restriction.limitWithoutAmount')
    : t('restriction.limit', { amount: formatMoney(amount) })
}
