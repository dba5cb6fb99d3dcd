import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button, LinkButton } from '@src/components/button'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { SmsCodeField } from '@src/components/sms-code-field'
import { Text } from '@src/components/text'
import { useCountdown } from '@src/hooks/use-countdown'
import { formatCountdown } from '@src/lib/dates'
import { formatPhone } from '@src/lib/identifiers'

interface CodeScreenProps {
  phone: string
  code: string
  /** When another code can be requested, in epoch milliseconds. */
  resendAtMs: number
  isSubmitting: boolean
  isResending: boolean
  errorMessage: string | undefined
  onChangeCode: (code: string) => void
  onSubmit: () => void
  onResend: () => void
  onBack: () => void
}

export function CodeScreen({
  phone,
  code,
  resendAtMs,
  isSubmitting,
  isResending,
  errorMessage,
  onChangeCode,
  onSubmit,
  onResend,
  onBack,
}: CodeScreenProps) {
  const { t } = useTranslation('signIn')
  const secondsUntilResend = useCountdown(resendAtMs)
  const unbreakablePhone = formatPhone(phone).replace(/ /g, '\u00A0')
  return (
    <Screen
      onBack={onBack}
      footer={
        <Button
          label={t('submit')}
          isLoading={isSubmitting}
          onPress={onSubmit}
        />
      }
    >
      <View className="gap-2 pb-2">
        <Text role="heading" variant="display">
          {t('codeTitle')}
        </Text>
        <Text tone="secondary">
          {t('codeSubtitle', { phone: unbreakablePhone })}
        </Text>
      </View>
      <SmsCodeField
        label={t('codeLabel')}
        value={code}
        errorMessage={errorMessage}
        onChange={onChangeCode}
      />
      <LinkButton
        label={
          secondsUntilResend > 0
            ? t('resendCountdown', {
                time: formatCountdown(secondsUntilResend),
              })
            : t('resend')
        }
        isDisabled={secondsUntilResend > 0 || isResending}
        className="-my-2 self-start"
        onPress={onResend}
      />
      <Notice fill="neutral" icon={ShieldCheck} message={t('codeWarning')} />
    </Screen>
  )
}
