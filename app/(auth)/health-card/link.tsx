import { useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { linkCard } from '@src/api/health-cards'
import { TapSheet } from '@src/components/health-card/tap-sheet'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useCardTap } from '@src/hooks/use-card-tap'
import { useHealthCard } from '@src/hooks/use-health-card'
import { useTokenConfirmation } from '@src/hooks/use-token-confirmation'
import { CardOutcomeScreen } from '@src/screens/health-card/card-outcome-screen'
import { CardPasswordScreen } from '@src/screens/health-card/card-password-screen'
import { useHealthCardFlow } from '@src/state/health-card-flow'

export default function LinkCardRoute() {
  const { t } = useTranslation('healthCard')
  const router = useRouter()
  const cardNo = useHealthCardFlow().tappedCard?.contents.cardNo
  const linkedCard = useHealthCard().data
  const token = useTokenConfirmation()
  const { runTap, sheetProps } = useCardTap()
  const [hasLinked, setHasLinked] = useState(false)
  const returnToTab = () => router.dismissTo('/card')

  function submitPassword(cardPassword: string) {
    token.confirm({
      summary: t('link.summary'),
      showsOwnProgress: true,
      async action(getConfirmation) {
        const completedTap = await runTap({
          operation: 'link',
          execute: tap =>
            linkCard({
              tap,
              cardNo,
              cardPassword,
              confirmation: getConfirmation(),
            }),
        })
        setHasLinked(completedTap !== null)
      },
    })
  }

  // `linkedCard` covers a link whose response was lost.
  if (hasLinked || linkedCard)
    return <CardOutcomeScreen outcome="linked" onDone={returnToTab} />
  if (token.error?.code === 'health_card_locked') {
    return <CardOutcomeScreen outcome="locked" onDone={returnToTab} />
  }
  return (
    <>
      <CardPasswordScreen
        title={t('link.title')}
        prompt={t('password.title')}
        hint={t('password.hint')}
        errorMessage={token.errorMessage}
        isDisabled={token.sheetProps.isOpen || token.sheetProps.isBusy}
        onPassword={submitPassword}
        onBack={router.back}
      />
      <TokenSheet {...token.sheetProps} />
      <TapSheet {...sheetProps} />
    </>
  )
}
