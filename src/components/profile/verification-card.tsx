import BadgeCheck from 'lucide-react-native/icons/badge-check'
import CircleX from 'lucide-react-native/icons/circle-x'
import Clock from 'lucide-react-native/icons/clock'
import IdCard from 'lucide-react-native/icons/id-card'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { NationalIdStatus } from '@src/api/national-id'
import { Card } from '@src/components/card'
import { DetailRows } from '@src/components/detail-rows'
import { IconCircle } from '@src/components/icon'
import { RowText } from '@src/components/list-row'
import { useFormatters } from '@src/hooks/use-formatters'
import { maskNumber } from '@src/lib/identifiers'

const STATUS_ICONS = {
  none: { icon: IdCard, fill: 'primary' },
  pending: { icon: Clock, fill: 'pending' },
  verified: { icon: BadgeCheck, fill: 'success' },
  rejected: { icon: CircleX, fill: 'error' },
} as const

export function VerificationCard({
  verification,
}: {
  verification: NationalIdStatus
}) {
  const { t } = useTranslation('profile')
  const { formatDateTime } = useFormatters()
  const { status, lastDigits, submittedAt, rejectionReason } = verification

  return (
    <Card className="gap-2">
      <View className="flex-row gap-3">
        <IconCircle {...STATUS_ICONS[status]} />
        <RowText
          title={t(`identity.${status}.title`)}
          subtitle={t(`identity.${status}.message`, {
            reason: rejectionReason,
          })}
        />
      </View>
      {lastDigits && submittedAt ? (
        <DetailRows
          isPlain
          rows={[
            { label: t('identity.number'), value: maskNumber(lastDigits) },
            {
              label: t('identity.submittedAt'),
              value: formatDateTime(submittedAt),
            },
          ]}
        />
      ) : null}
    </Card>
  )
}
