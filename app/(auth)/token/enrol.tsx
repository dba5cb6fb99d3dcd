import { Redirect, useLocalSearchParams, useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { updateUser } from '@src/api/account'
import type { TokenStatus } from '@src/api/token-devices'
import { useAction } from '@src/hooks/use-action'
import { useBackButton } from '@src/hooks/use-back-button'
import { useBiometricConfirmation } from '@src/hooks/use-biometric-confirmation'
import { usePinResetCode } from '@src/hooks/use-pin-reset-code'
import { useRefreshQueries } from '@src/hooks/use-query'
import {
  type EnrolmentMode,
  isEnrolmentMode,
  useTokenEnrolment,
} from '@src/hooks/use-token-enrolment'
import { useUser } from '@src/hooks/use-user'
import { EnrolmentDoneScreen } from '@src/screens/token/enrolment-done-screen'
import { FullNameScreen } from '@src/screens/token/full-name-screen'
import { PinStepScreen } from '@src/screens/token/pin-step-screen'
import { ResetCodeScreen } from '@src/screens/token/reset-code-screen'
import { ResetIntroScreen } from '@src/screens/token/reset-intro-screen'
import { TokenLockedScreen } from '@src/screens/token/token-locked-screen'

const TITLE_KEYS = {
  first: 'setup.title',
  move: 'setup.title',
  change: 'actions.changePin',
  reset: 'actions.forgotPin',
} as const

export default function TokenEnrolRoute() {
  const { mode } = useLocalSearchParams<{ mode?: string }>()
  return isEnrolmentMode(mode) ? (
    <Enrolment key={mode} mode={mode} />
  ) : (
    <Redirect href="/token" />
  )
}

function Enrolment({ mode }: { mode: EnrolmentMode }) {
  const { t } = useTranslation('token')
  const router = useRouter()
  const enrolment = useTokenEnrolment(mode)
  const { sent, send } = usePinResetCode()
  const { step, enrolledPin, errorMessage, isBusy, submitAnswer } = enrolment
  useBackButton(
    enrolledPin || enrolment.lockSeconds > 0
      ? undefined
      : enrolment.returnToPreviousStep,
  )

  if (enrolledPin)
    return (
      <Done mode={mode} pin={enrolledPin} tokenStatus={enrolment.tokenStatus} />
    )
  if (enrolment.lockSeconds > 0)
    return (
      <TokenLockedScreen
        lockSeconds={enrolment.lockSeconds}
        onBack={router.back}
      />
    )
  if (step === 'fullName') return <FullName onSaved={submitAnswer} />
  if (step === 'otpCode') {
    return sent ? (
      <ResetCodeScreen
        {...sent}
        isBusy={isBusy || send.isRunning}
        errorMessage={send.errorMessage ?? errorMessage}
        onCode={submitAnswer}
        onResend={send.run}
        onBack={router.back}
      />
    ) : (
      <ResetIntroScreen
        tokenStatus={enrolment.tokenStatus}
        isSending={send.isRunning}
        errorMessage={send.errorMessage}
        onSend={send.run}
        onBack={router.back}
      />
    )
  }
  return (
    <PinStepScreen
      title={t(TITLE_KEYS[mode])}
      step={step}
      progress={enrolment.progress}
      errorMessage={errorMessage}
      isBusy={isBusy}
      onPin={submitAnswer}
      onForgotPin={() => router.setParams({ mode: 'reset' })}
      onBack={enrolment.returnToPreviousStep ?? router.back}
    />
  )
}

function FullName({ onSaved }: { onSaved: (fullName: string) => void }) {
  const router = useRouter()
  const user = useUser()
  const refreshQueries = useRefreshQueries()
  const save = useAction(async (fullName: string) => {
    await updateUser({ fullName })
    void refreshQueries()
    onSaved(fullName)
  })
  return (
    <FullNameScreen
      initialName={user.data?.fullName ?? ''}
      isSaving={save.isRunning}
      errorMessage={save.errorMessage}
      onSubmit={save.run}
      onBack={router.back}
    />
  )
}

function Done({
  mode,
  pin,
  tokenStatus,
}: {
  mode: EnrolmentMode
  pin: string
  tokenStatus: TokenStatus | undefined
}) {
  const router = useRouter()
  const biometry = useBiometricConfirmation()
  return (
    <EnrolmentDoneScreen
      isPinChange={mode === 'change' || mode === 'reset'}
      tokenStatus={tokenStatus}
      biometry={{
        ...biometry,
        onChange: isEnabled =>
          isEnabled ? biometry.enable(pin) : biometry.disable(),
      }}
      onDone={router.back}
    />
  )
}
