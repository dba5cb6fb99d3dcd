import MessageSquareLock from 'lucide-react-native/icons/message-square-lock'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'

import { LinkButton } from '@src/components/button'
import { Screen } from '@src/components/screen'
import { SMS_CODE_LENGTH, SmsCodeField } from '@src/components/sms-code-field'
import { StepIntro } from '@src/components/token/step-intro'
import { useCountdown } from '@src/hooks/use-countdown'
import { formatCountdown } from '@src/lib/dates'
import { formatPhone } from '@src/lib/identifiers'
import { colors } from '@src/theme/colors'

interface ResetCodeScreenProps {
  phone: string
  resendAtMs: number
  isBusy: boolean
  errorMessage: string | undefined
  onCode: (code: string) => Promise<void>
  onResend: () => void
  onBack: () => void
}

export function ResetCodeScreen({
  phone,
  resendAtMs,
  isBusy,
  errorMessage,
  onCode,
  onResend,
  onBack,
}: ResetCodeScreenProps) {
  const { t } = useTranslation(['signIn', 'token'])
  const [code, setCode] = useState('')
  const resendSeconds = useCountdown(resendAtMs)

  async function changeCode(newCode: string) {
    if (isBusy) return
    setCode(newCode)
    if (newCode.length < SMS_CODE_LENGTH) return
    await onCode(newCode)
    setCode('')
  }

  return (
    <Screen title={t('token:actions.forgotPin')} onBack={onBack}>
      <StepIntro
        icon={MessageSquareLock}
        title={t('codeTitle')}
        message={t('codeSubtitle', { phone: formatPhone(phone) })}
      />
      <SmsCodeField
        label={t('codeLabel')}
        value={code}
        errorMessage={errorMessage}
        onChange={changeCode}
      />
      {isBusy ? (
        <ActivityIndicator
          aria-label={t('token:keypad.checking')}
          color={colors.primary[500]}
        />
      ) : (
        <LinkButton
          label={
            resendSeconds > 0
              ? t('resendCountdown', { time: formatCountdown(resendSeconds) })
              : t('resend')
          }
          isDisabled={resendSeconds > 0}
          onPress={onResend}
        />
      )}
    </Screen>
  )
}
