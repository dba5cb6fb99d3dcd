import { Redirect, useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { useCardMovementParties } from '@src/hooks/use-card-movement-parties'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useWallet } from '@src/hooks/use-wallet'
import { CardLoadingScreen } from '@src/screens/health-card/card-loading-screen'
import { AmountScreen } from '@src/screens/money/amount-screen'
import {
  type CardMovement,
  useHealthCardFlow,
} from '@src/state/health-card-flow'

export default function CardAmountRoute() {
  const { t } = useTranslation('healthCard')
  const router = useRouter()
  const { operation } = useLocalSearchParams<{ operation?: string }>()
  const { draft, setDraft } = useHealthCardFlow()
  const walletQuery = useWallet()
  const blockedReason = useMoneyBlockedReason()
  // A withdrawal has no parameter: its previous step put the bank account in the draft.
  const movement: CardMovement | undefined =
    operation === 'load' || operation === 'toWallet' ? { operation } : draft
  const parties = useCardMovementParties(movement)
  if (!movement) return <Redirect href="/card" />

  const title = t(`movement.${movement.operation}.title`)
  if (movement.operation === 'load' && !walletQuery.data) {
    return (
      <CardLoadingScreen
        title={title}
        query={walletQuery}
        onBack={router.back}
      />
    )
  }
  if (!parties) return <Redirect href="/card" />

  return (
    <AmountScreen
      title={title}
      payee={parties.payee}
      limits={parties.source.limits}
      initialAmount={draft?.amount}
      suggestsBalance={movement.operation !== 'load'}
      blockedReason={blockedReason ?? parties.source.unavailableReason}
      onSubmit={({ amount }) => {
        setDraft({ ...movement, amount })
        router.navigate('/health-card/review')
      }}
      onBack={router.back}
    />
  )
}
