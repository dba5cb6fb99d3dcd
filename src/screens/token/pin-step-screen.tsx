import KeyRound from 'lucide-react-native/icons/key-round'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkButton } from '@src/components/button'
import { IconCircle } from '@src/components/icon'
import { PinEntry } from '@src/components/keypad/pin-entry'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'

interface PinStepScreenProps {
  title: string
  step: 'currentPin' | 'newPin' | 'repeatedPin'
  progress: { stepNumber: number; stepCount: number }
  errorMessage: string | undefined
  isBusy: boolean
  onPin: (pin: string) => void
  onForgotPin: () => void
  onBack: () => void
}

export function PinStepScreen({
  title,
  step,
  progress,
  errorMessage,
  isBusy,
  onPin,
  onForgotPin,
  onBack,
}: PinStepScreenProps) {
  const { t } = useTranslation('token')
  const isShortScreen = useIsShortScreen()
  return (
    <Screen title={title} onBack={isBusy ? undefined : onBack}>
      <View className="max-h-48 grow items-center justify-end gap-3">
        {!isShortScreen && <IconCircle icon={KeyRound} size={56} />}
        {progress.stepCount > 1 && (
          <Text variant="small" weight="semibold" tone="primary">
            {t('setup.step', progress)}
          </Text>
        )}
      </View>
      <PinEntry
        key={step}
        title={t(`setup.${step}`)}
        subtitle={t(`setup.${step}Hint`)}
        errorMessage={errorMessage}
        isBusy={isBusy}
        onComplete={onPin}
      >
        {step === 'currentPin' && (
          <LinkButton
            label={t('sheet.forgotPin')}
            isDisabled={isBusy}
            onPress={onForgotPin}
          />
        )}
      </PinEntry>
    </Screen>
  )
}
