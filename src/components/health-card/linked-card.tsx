import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import Gauge from 'lucide-react-native/icons/gauge'
import KeyRound from 'lucide-react-native/icons/key-round'
import Landmark from 'lucide-react-native/icons/landmark'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Nfc from 'lucide-react-native/icons/nfc'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import Unlink from 'lucide-react-native/icons/unlink'
import Wallet from 'lucide-react-native/icons/wallet'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HealthCard } from '@src/api/health-cards'
import { CopyRow } from '@src/components/detail-rows'
import { ListRow } from '@src/components/list-row'
import { QuickAction } from '@src/components/quick-action'
import { Divider } from '@src/components/section'
import { useFormatters } from '@src/hooks/use-formatters'
import type { NfcState } from '@src/hooks/use-nfc-availability'
import { groupDigits } from '@src/lib/identifiers'

import { CardFace } from './card-face'
import { LockedCardNotice, NfcNotice } from './card-notices'

const TAP_ACTIONS = [
  { action: 'read', icon: Nfc },
  { action: 'load', icon: ArrowDownToLine },
  { action: 'withdraw', icon: Landmark },
  { action: 'toWallet', icon: Wallet },
] as const

export type CardAction =
  | (typeof TAP_ACTIONS)[number]['action']
  | 'link'
  | 'financialHistory'
  | 'nonFinancialHistory'
  | 'limits'
  | 'changePassword'
  | 'unlink'
  | 'contact'
  | 'transfer'

export interface CardActionsProps {
  nfc: NfcState
  /** True while offline or on a rooted phone. */
  isBlocked: boolean
  onAction: (action: CardAction) => void
}

export function LinkedCard({
  card,
  nfc,
  isBlocked,
  onAction,
}: CardActionsProps & { card: HealthCard }) {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const isLocked = card.status === 'locked'
  const hasNfc = nfc.availability !== 'unsupported'
  const isTapDisabled = isLocked || isBlocked || nfc.availability !== 'enabled'

  const getRowProps = (
    action: Exclude<CardAction, 'contact' | 'transfer'>,
  ) => ({
    title: t(`actions.${action}`),
    onPress: () => onAction(action),
  })

  return (
    <>
      <CardFace {...card} isLocked={isLocked} />
      {isLocked ? (
        <LockedCardNotice onContact={() => onAction('contact')} />
      ) : (
        <NfcNotice {...nfc} onTransfer={() => onAction('transfer')} />
      )}
      {hasNfc ? (
        <View className="flex-row">
          {TAP_ACTIONS.map(({ action, icon }) => (
            <QuickAction
              key={action}
              icon={icon}
              fill="primary"
              label={t(`actions.${action}`)}
              isDisabled={isTapDisabled}
              onPress={() => onAction(action)}
            />
          ))}
        </View>
      ) : (
        <CopyRow
          label={t('details.cardNo')}
          value={groupDigits(card.cardNo)}
          copyValue={card.cardNo}
        />
      )}
      <View>
        <Divider />
        <ListRow icon={ReceiptText} {...getRowProps('financialHistory')} />
        <ListRow icon={ListChecks} {...getRowProps('nonFinancialHistory')} />
        <ListRow
          icon={Gauge}
          value={t('actions.limitsValue', {
            amount: formatMoney(card.dailyLimit),
          })}
          {...getRowProps('limits')}
        />
        {hasNfc && (
          <ListRow
            icon={KeyRound}
            isDisabled={isTapDisabled}
            {...getRowProps('changePassword')}
          />
        )}
        <ListRow
          icon={Unlink}
          isDisabled={isBlocked}
          {...getRowProps('unlink')}
        />
      </View>
    </>
  )
}
