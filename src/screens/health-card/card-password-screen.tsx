import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { View } from 'react-native'

import { IconCircle } from '@src/components/icon'
import { PinEntry } from '@src/components/keypad/pin-entry'
import { Screen } from '@src/components/screen'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'

interface CardPasswordScreenProps {
  title: string
  prompt: string
  hint: string
  errorMessage: string | undefined
  /** True while a sheet covers the keypad. */
  isDisabled: boolean
  onPassword: (password: string) => void
  onBack: () => void
}

export function CardPasswordScreen({
  title,
  prompt,
  hint,
  errorMessage,
  isDisabled,
  onPassword,
  onBack,
}: CardPasswordScreenProps) {
  const isShortScreen = useIsShortScreen()
  return (
    <Screen title={title} onBack={onBack}>
      <View className="max-h-48 grow items-center justify-end">
        {!isShortScreen && <IconCircle icon={HeartPulse} size={56} />}
      </View>
      <PinEntry
        title={prompt}
        subtitle={hint}
        errorMessage={errorMessage}
        isDisabled={isDisabled}
        onComplete={onPassword}
      />
    </Screen>
  )
}
