import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useFormatters } from '@src/hooks/use-formatters'

import { LinkButton } from './button'
import { Card } from './card'
import { ProgressBar } from './progress-bar'
import { Text } from './text'

interface LimitCardProps {
  label: string
  limit: number
  /** How much of a periodic limit is spent. */
  usage?: { label: string; amount: number }
  /** Adds a Change action. */
  onChange?: () => void
}

export function LimitCard({ label, limit, usage, onChange }: LimitCardProps) {
  const { t } = useTranslation(['wallet', 'common'])
  const { formatMoney } = useFormatters()
  return (
    <Card className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="flex-1 flex-row flex-wrap justify-between gap-x-3">
          <Text weight="medium">{label}</Text>
          <Text weight="semibold">{formatMoney(limit)}</Text>
        </View>
        {onChange && (
          <LinkButton
            label={t('common:change')}
            accessibilityLabel={`${t('common:change')}: ${label}`}
            className="-my-3"
            onPress={onChange}
          />
        )}
      </View>
      {usage && (
        <>
          <ProgressBar
            value={usage.amount}
            maximum={limit}
            label={usage.label}
          />
          <View className="flex-row justify-between gap-3">
            <View className="shrink">
              <Text variant="small" tone="secondary">
                {usage.label}
              </Text>
              <Text variant="small" weight="medium">
                {formatMoney(usage.amount)}
              </Text>
            </View>
            <View className="items-end">
              <Text variant="small" tone="secondary">
                {t('info.remaining')}
              </Text>
              <Text variant="small" weight="medium">
                {formatMoney(Math.max(0, limit - usage.amount))}
              </Text>
            </View>
          </View>
        </>
      )}
    </Card>
  )
}
