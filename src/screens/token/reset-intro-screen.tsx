import MessageSquareLock from 'lucide-react-native/icons/message-square-lock'
import { useTranslation } from 'react-i18next'

import type { TokenStatus } from '@src/api/token-devices'
import { Button } from '@src/components/button'
import { ErrorMessage } from '@src/components/message'
import { Screen } from '@src/components/screen'
import { StepIntro } from '@src/components/token/step-intro'
import { ResetWarningNotice } from '@src/components/token/token-notices'

interface ResetIntroScreenProps {
  tokenStatus: TokenStatus | undefined
  isSending: boolean
  errorMessage: string | undefined
  onSend: () => void
  onBack: () => void
}

export function ResetIntroScreen({
  tokenStatus,
  isSending,
  errorMessage,
  onSend,
  onBack,
}: ResetIntroScreenProps) {
  const { t } = useTranslation('token')
  return (
    <Screen
      title={t('actions.forgotPin')}
      onBack={onBack}
      footer={
        <>
          <ErrorMessage message={errorMessage} isCentered />
          <Button
            label={t('reset.sendCode')}
            isLoading={isSending}
            onPress={onSend}
          />
        </>
      }
    >
      <StepIntro
        icon={MessageSquareLock}
        title={t('reset.title')}
        message={t('reset.message')}
      />
      <ResetWarningNotice tokenStatus={tokenStatus} />
    </Screen>
  )
}
