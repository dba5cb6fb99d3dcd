import { useRouter } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { verifyConfirmation } from '@src/api/token-devices'
import { TokenSheet } from '@src/components/token/token-sheet'
import { useBiometricConfirmation } from '@src/hooks/use-biometric-confirmation'
import { useTokenCode, useTokenCredential } from '@src/hooks/use-token-code'
import { useTokenConfirmation } from '@src/hooks/use-token-confirmation'
import { useTokenDevice } from '@src/hooks/use-token-device'
import { TokenIntroScreen } from '@src/screens/token/token-intro-screen'
import { TokenLockedScreen } from '@src/screens/token/token-locked-screen'
import { TokenScreen } from '@src/screens/token/token-screen'

export default function TokenRoute() {
  const router = useRouter()
  const device = useTokenDevice()
  const credential = useTokenCredential()

  if (device.lockSeconds > 0)
    return (
      <TokenLockedScreen
        lockSeconds={device.lockSeconds}
        onBack={router.back}
      />
    )
  // Offline and without a cached status, the credential is taken to be the enrolled one.
  if (
    credential &&
    (!device.data || device.data.deviceId === credential.deviceId)
  ) {
    return <EnrolledToken secret={credential.secret} />
  }
  return (
    <TokenIntroScreen
      device={
        credential === undefined ? { ...device, data: undefined } : device
      }
      onStart={mode => router.navigate(`/token/enrol?mode=${mode}`)}
      onBack={router.back}
    />
  )
}

function EnrolledToken({ secret }: { secret: string }) {
  const { t } = useTranslation('token')
  const router = useRouter()
  const device = useTokenDevice()
  const currentCode = useTokenCode(secret)
  const biometry = useBiometricConfirmation()
  const token = useTokenConfirmation()

  function enableBiometry() {
    token.confirm({
      summary: t('biometry.enableSummary'),
      async action(getConfirmation) {
        const confirmation = getConfirmation()
        await verifyConfirmation(confirmation)
        await biometry.enable(confirmation.pin)
      },
    })
  }

  return (
    <>
      <TokenScreen
        currentCode={currentCode}
        tokenStatus={device.data}
        biometry={{
          ...biometry,
          onChange: isEnabled =>
            isEnabled ? enableBiometry() : biometry.disable(),
        }}
        errorMessage={token.errorMessage}
        onChangePin={() => router.navigate('/token/enrol?mode=change')}
        onForgotPin={() => router.navigate('/token/enrol?mode=reset')}
        onBack={router.back}
      />
      <TokenSheet {...token.sheetProps} />
    </>
  )
}
