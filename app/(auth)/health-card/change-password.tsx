import { Redirect, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { TapSheet } from '@src/components/health-card/tap-sheet'
import { useCardPasswordChange } from '@src/hooks/use-card-password-change'
import { useFlowCard } from '@src/hooks/use-flow-card'
import { CardOutcomeScreen } from '@src/screens/health-card/card-outcome-screen'
import { CardPasswordScreen } from '@src/screens/health-card/card-password-screen'

export default function ChangeCardPasswordRoute() {
  const card = useFlowCard()
  return card ? (
    <PasswordChange cardNo={card.cardNo} />
  ) : (
    <Redirect href="/card" />
  )
}

function PasswordChange({ cardNo }: { cardNo: string }) {
  const { t } = useTranslation('healthCard')
  const router = useRouter()
  const { step, errorMessage, enterPassword, sheetProps } =
    useCardPasswordChange(cardNo)

  if (step === 'done' || step === 'locked') {
    return (
      <CardOutcomeScreen
        outcome={step === 'done' ? 'passwordChanged' : 'locked'}
        onDone={() => router.dismissTo('/card')}
      />
    )
  }
  return (
    <>
      <CardPasswordScreen
        title={t('changePassword.title')}
        prompt={t(`changePassword.${step}`)}
        hint={t(`changePassword.${step}Hint`)}
        errorMessage={errorMessage}
        isDisabled={sheetProps.status !== null}
        onPassword={enterPassword}
        onBack={router.back}
      />
      <TapSheet {...sheetProps} />
    </>
  )
}
