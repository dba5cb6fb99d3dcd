import { useTranslation } from 'react-i18next'

import type { RecentRecipient } from '@src/api/transfers'
import { Avatar } from '@src/components/avatar'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { formatWalletNumber, maskNumber } from '@src/lib/identifiers'

import { DESTINATION_ICONS } from './destination-icons'

interface RecentRecipientRowProps {
  recipient: RecentRecipient
  isDisabled: boolean
  onPress: () => void
}

export function RecentRecipientRow({
  recipient,
  ...rowProps
}: RecentRecipientRowProps) {
  const { t } = useTranslation('transfer')
  const { destType, destRef, name, bankName } = recipient
  const typeName = t(`destinations.${destType}.name`)
  const number =
    destType === 'wallet' ? formatWalletNumber(destRef) : maskNumber(destRef)

  return (
    <ListRow
      title={name ?? `${typeName} ${number}`}
      subtitle={name ? `${bankName ?? typeName} · ${number}` : undefined}
      leading={
        name ? (
          <Avatar name={name} />
        ) : (
          <IconCircle icon={DESTINATION_ICONS[destType]} fill="neutral" />
        )
      }
      hasChevron={false}
      {...rowProps}
    />
  )
}
