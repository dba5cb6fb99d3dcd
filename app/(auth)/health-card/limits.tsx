import { Redirect, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { type HealthCard, setCardLimits } from '@src/api/health-cards'
import { showToast } from '@src/components/toast'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useFormatters } from '@src/hooks/use-formatters'
import { useHealthCard } from '@src/hooks/use-health-card'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useTokenConfirmation } from '@src/hooks/use-token-confirmation'
import {
  CardLimitsScreen,
  type LimitName,
} from '@src/screens/health-card/card-limits-screen'

export default function CardLimitsRoute() {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const router = useRouter()
  const cardQuery = useHealthCard()
  const blockedReason = useMoneyBlockedReason()
  const token = useTokenConfirmation()
  if (cardQuery.data === null) return <Redirect href="/card" />

  function changeLimit(card: HealthCard, name: LimitName, limit: number) {
    if (card[name] === limit) return
    const limits = {
      perTxLimit: card.perTxLimit,
      dailyLimit: card.dailyLimit,
      [name]: limit,
    }
    token.confirm({
      summary: t('limits.summary', {
        name: t(`limits.${name}`),
        amount: formatMoney(limit),
      }),
      async action(getConfirmation) {
        await cardQuery.setData(
          await setCardLimits({ ...limits, confirmation: getConfirmation() }),
        )
        showToast(t('limits.saved'))
      },
    })
  }

  return (
    <>
      <CardLimitsScreen
        query={cardQuery}
        errorMessage={token.errorMessage}
        blockedReason={blockedReason}
        onChange={changeLimit}
        onBack={router.back}
      />
      <TokenSheet {...token.sheetProps} />
    </>
  )
}
