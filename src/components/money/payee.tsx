import type { LucideIcon } from 'lucide-react-native'
import BadgeCheck from 'lucide-react-native/icons/badge-check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Avatar } from '@src/components/avatar'
import { Card } from '@src/components/card'
import { Icon, IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Text } from '@src/components/text'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'

export interface Payee {
  name: string
  detail?: string
  /** Without it, the initials of `name` are shown. */
  icon?: LucideIcon
  /** Marks an approved pharmacy. */
  isVerified?: boolean
}

function PayeeAvatar({ payee, size }: { payee: Payee; size: number }) {
  return payee.icon ? (
    <IconCircle icon={payee.icon} size={size} />
  ) : (
    <Avatar name={payee.name} size={size} />
  )
}

export function PayeeCard({ payee }: { payee: Payee }) {
  return (
    <Card hasRows>
      <ListRow
        leading={<PayeeAvatar payee={payee} size={40} />}
        title={payee.name}
        subtitle={payee.detail}
      />
    </Card>
  )
}

export function PayeeHeading({ payee }: { payee: Payee }) {
  const { t } = useTranslation('pay')
  const isShortScreen = useIsShortScreen()
  return (
    <View className="items-center">
      {!isShortScreen && (
        <View className="mb-2">
          <PayeeAvatar payee={payee} size={56} />
        </View>
      )}
      <View className="flex-row items-center gap-1.5">
        <Text variant="heading" className="shrink text-center">
          {payee.name}
        </Text>
        {payee.isVerified && (
          <View accessible role="img" aria-label={t('review.verified')}>
            <Icon icon={BadgeCheck} size={18} tone="primary" />
          </View>
        )}
      </View>
      {payee.detail ? (
        <Text variant="small" tone="secondary" className="text-center">
          {payee.detail}
        </Text>
      ) : null}
    </View>
  )
}
