import MessageSquareLock from 'lucide-react-native/icons/message-square-lock'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { ErrorMessage } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { StepIntro } from '@src/components/token/step-intro'

interface ResetIntroScreenProps {
  isSending: boolean
  errorMessage: string | undefined
  onSend: () => void
  onBack: () => void
}

export function ResetIntroScreen({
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
      <Notice
        fill="pending"
        title={t('reset.warningTitle')}
        message={t('reset.warning')}
      />
    </Screen>
  )
}
