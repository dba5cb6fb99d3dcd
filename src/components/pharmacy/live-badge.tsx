import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Text } from '@src/components/text'

export function LiveBadge({ isLive }: { isLive: boolean }) {
  const { t } = useTranslation('pharmacy')
  return (
    <View
      className={clsx(
        'flex-row items-center gap-1.5 rounded-full px-2.5 py-1',
        isLive ? 'bg-white' : 'bg-pending-50',
      )}
    >
      <View
        className={clsx(
          'h-2 w-2 rounded-full',
          isLive ? 'bg-success-600' : 'border border-pending-600',
        )}
      />
      <Text
        variant="caption"
        weight="semibold"
        tone={isLive ? 'success' : 'pending'}
      >
        {t(isLive ? 'payments.live' : 'payments.notLive')}
      </Text>
    </View>
  )
}
