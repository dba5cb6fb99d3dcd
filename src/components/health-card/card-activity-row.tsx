import type { LucideIcon } from 'lucide-react-native'
import ArrowDownLeft from 'lucide-react-native/icons/arrow-down-left'
import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import Gauge from 'lucide-react-native/icons/gauge'
import KeyRound from 'lucide-react-native/icons/key-round'
import Landmark from 'lucide-react-native/icons/landmark'
import Link from 'lucide-react-native/icons/link'
import Lock from 'lucide-react-native/icons/lock'
import LockOpen from 'lucide-react-native/icons/lock-open'
import Nfc from 'lucide-react-native/icons/nfc'
import Pill from 'lucide-react-native/icons/pill'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import Undo2 from 'lucide-react-native/icons/undo-2'
import Unlink from 'lucide-react-native/icons/unlink'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'

import type { CardEvent } from '@src/api/health-cards'
import type { Schemas } from '@src/api/types'
import { AmountRow } from '@src/components/amount-row'
import { StatusBadge } from '@src/components/badge'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { useFormatters } from '@src/hooks/use-formatters'
import type { CardRecordType } from '@src/lib/health-card/pages'

type ActivityType = CardEvent['type'] | CardRecordType
type TransactionStatus = Schemas['Transaction']['status']

const ICONS: Record<ActivityType, LucideIcon> = {
  load: ArrowDownToLine,
  withdraw: Landmark,
  pay: Pill,
  toWallet: Wallet,
  transferIn: ArrowDownLeft,
  reversal: Undo2,
  read: Nfc,
  link: Link,
  unlink: Unlink,
  pwdChange: KeyRound,
  pwdReset: KeyRound,
  limitChange: Gauge,
  lock: Lock,
  unlock: LockOpen,
  replace: RefreshCw,
}

interface CardActivityRowProps {
  type: ActivityType
  time: string
  counterpartyName?: string | null
  signedAmount?: number | null
  status?: TransactionStatus | null
  onPress?: () => void
}

/** A card event from the server, or a record that was read from the card. */
export function CardActivityRow({
  type,
  time,
  counterpartyName,
  signedAmount,
  status,
  onPress,
}: CardActivityRowProps) {
  const { t } = useTranslation('healthCard')
  const { formatSignedMoney } = useFormatters()
  const typeLabel = t(`event.${type}`)
  // The other side of a load or a move to the wallet is usually the user.
  const name =
    type === 'load' || type === 'toWallet' ? undefined : counterpartyName
  const rowProps = {
    title: name ?? typeLabel,
    subtitle: name ? `${typeLabel} · ${time}` : time,
    leading: (
      <IconCircle
        icon={ICONS[type]}
        fill={type === 'pay' ? 'primary' : 'neutral'}
      />
    ),
  }
  if (!signedAmount) return <ListRow {...rowProps} />

  const isVoid = status === 'failed' || status === 'reversed'
  const settledTone = signedAmount > 0 ? 'success' : 'default'
  return (
    <AmountRow
      {...rowProps}
      amountText={formatSignedMoney(signedAmount)}
      tone={isVoid ? 'secondary' : settledTone}
      isVoid={isVoid}
      badge={status && status !== 'success' && <StatusBadge status={status} />}
      onPress={onPress}
    />
  )
}
