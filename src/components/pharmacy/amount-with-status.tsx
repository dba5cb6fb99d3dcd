import { View } from 'react-native'

import type { PharmacyPayout } from '@src/api/pharmacy'
import { Badge, STATUS_FILLS } from '@src/components/badge'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'

interface AmountWithStatusProps {
  amount: number
  status: PharmacyPayout['status']
  statusLabel: string
  isIncoming?: boolean
}

/** The end of a payment or payout row. Only money that has arrived is green and has a plus sign. */
export function AmountWithStatus({
  amount,
  status,
  statusLabel,
  isIncoming = false,
}: AmountWithStatusProps) {
  const { formatMoney, formatSignedMoney } = useFormatters()
  const isReceived = isIncoming && status === 'success'
  const isVoid = status === 'failed' || status === 'reversed'
  return (
    <View className="items-end gap-0.5">
      <Text
        isTabular
        weight="semibold"
        tone={isReceived ? 'success' : 'default'}
        className={isVoid ? 'line-through' : undefined}
      >
        {isReceived ? formatSignedMoney(amount) : formatMoney(amount)}
      </Text>
      <Badge fill={STATUS_FILLS[status]} label={statusLabel} />
    </View>
  )
}
