import type { LucideIcon } from 'lucide-react-native'
import { Pressable, useWindowDimensions, View } from 'react-native'

import type { PharmacyPayout } from '@src/api/pharmacy'
import { Badge, STATUS_FILLS } from '@src/components/badge'
import { IconCircle } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'

const MIN_WIDTH_FOR_ICON = 350
const ROW_CLASS_NAME =
  '-mx-4 min-h-[60px] flex-row items-center gap-3 px-4 py-2'

interface MoneyRowProps {
  icon: LucideIcon
  title: string
  subtitle: string
  amount: number
  status: PharmacyPayout['status']
  statusLabel: string
  isIncoming?: boolean
  onPress?: () => void
}

/** A payment or a payout. Only money that has arrived is green and has a plus sign. */
export function MoneyRow({
  icon,
  title,
  subtitle,
  amount,
  status,
  statusLabel,
  isIncoming = false,
  onPress,
}: MoneyRowProps) {
  const { formatMoney, formatSignedMoney } = useFormatters()
  const { width, fontScale } = useWindowDimensions()
  const isReceived = isIncoming && status === 'success'
  const isVoid = status === 'failed' || status === 'reversed'

  const content = (
    <>
      {width / fontScale >= MIN_WIDTH_FOR_ICON && (
        <IconCircle icon={icon} fill="neutral" />
      )}
      <View className="flex-1 gap-0.5">
        <View className="flex-row gap-2">
          <Text weight="medium" className="flex-1">
            {title}
          </Text>
          <Text
            weight="semibold"
            tone={isReceived ? 'success' : 'default'}
            className={isVoid ? 'line-through' : undefined}
          >
            {isReceived ? formatSignedMoney(amount) : formatMoney(amount)}
          </Text>
        </View>
        <View className="flex-row items-start gap-2">
          <Text variant="small" tone="secondary" className="flex-1">
            {subtitle}
          </Text>
          <Badge fill={STATUS_FILLS[status]} label={statusLabel} />
        </View>
      </View>
    </>
  )
  if (!onPress) return <View className={ROW_CLASS_NAME}>{content}</View>
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`${ROW_CLASS_NAME} active:bg-black/5`}
    >
      {content}
    </Pressable>
  )
}
