import { useRouter } from 'expo-router'
import Unlink from 'lucide-react-native/icons/unlink'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { readCard, unlinkCard } from '@src/api/health-cards'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import type { CardAction } from '@src/components/health-card/linked-card'
import { TapSheet } from '@src/components/health-card/tap-sheet'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useAction } from '@src/hooks/use-action'
import { useCardTap } from '@src/hooks/use-card-tap'
import { useFormatters } from '@src/hooks/use-formatters'
import { useHealthCard } from '@src/hooks/use-health-card'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useNfcAvailability } from '@src/hooks/use-nfc-availability'
import { useTokenConfirmation } from '@src/hooks/use-token-confirmation'
import { maskNumber } from '@src/lib/identifiers'
import { CardTabScreen } from '@src/screens/health-card/card-tab-screen'
import { handOverTappedCard } from '@src/state/health-card-flow'

const ACTION_ROUTES = {
  link: '/health-card/link',
  load: '/health-card/amount?operation=load',
  toWallet: '/health-card/amount?operation=toWallet',
  withdraw: '/health-card/withdraw',
  financialHistory: '/health-card/history?kind=financial',
  nonFinancialHistory: '/health-card/history?kind=nonFinancial',
  limits: '/health-card/limits',
  changePassword: '/health-card/change-password',
  contact: '/feedback',
  transfer: '/transfer',
}

export default function CardTabRoute() {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const router = useRouter()
  const cardQuery = useHealthCard()
  const nfc = useNfcAvailability()
  const blockedReason = useMoneyBlockedReason()
  const tap = useCardTap()
  const token = useTokenConfirmation()
  const [lastAction, setLastAction] = useState<CardAction>()
  const [isConfirmingUnlink, setIsConfirmingUnlink] = useState(false)
  const card = cardQuery.data

  const reading = useAction(async () => {
    const completedTap = await tap.runTap({
      operation: 'read',
      execute: readCard,
    })
    if (!completedTap?.contents) return
    const { contents, response } = completedTap
    handOverTappedCard({ contents, linkState: response.linkState })
    router.navigate('/health-card/details')
  })

  function handleAction(action: CardAction) {
    setLastAction(action)
    if (action === 'read') void reading.run()
    else if (action === 'unlink') setIsConfirmingUnlink(true)
    else router.navigate(ACTION_ROUTES[action])
  }

  function confirmUnlink(cardNo: string) {
    setIsConfirmingUnlink(false)
    token.confirm({
      summary: t('unlink.summary', { number: maskNumber(cardNo) }),
      async action(getConfirmation) {
        await unlinkCard(getConfirmation())
        await cardQuery.setData(null)
      },
    })
  }

  const errorMessages: Partial<Record<CardAction, string>> = {
    read: reading.errorMessage,
    unlink: token.errorMessage,
  }

  return (
    <>
      <CardTabScreen
        query={cardQuery}
        nfc={nfc}
        blockedReason={blockedReason}
        errorMessage={lastAction && errorMessages[lastAction]}
        onAction={handleAction}
      />
      {card && (
        <ConfirmSheet
          isOpen={isConfirmingUnlink}
          isDestructive
          icon={Unlink}
          title={t('unlink.title')}
          message={t('unlink.message', { balance: formatMoney(card.balance) })}
          confirmLabel={t('unlink.confirm')}
          cancelLabel={t('unlink.cancel')}
          onConfirm={() => confirmUnlink(card.cardNo)}
          onClose={() => setIsConfirmingUnlink(false)}
        />
      )}
      <TokenSheet {...token.sheetProps} />
      <TapSheet {...tap.sheetProps} />
    </>
  )
}
