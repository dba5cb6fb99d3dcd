import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { View } from 'react-native'

import { IconCircle } from '@src/components/icon'
import { PinEntry } from '@src/components/keypad/pin-entry'
import { Screen } from '@src/components/screen'

interface CardPasswordScreenProps {
  title: string
  prompt: string
  hint: string
  errorMessage: string | undefined
  onPassword: (password: string) => void
  onBack: () => void
}

export function CardPasswordScreen({
  title,
  prompt,
  hint,
  errorMessage,
  onPassword,
  onBack,
}: CardPasswordScreenProps) {
  return (
    <Screen title={title} onBack={onBack}>
      <View className="max-h-48 grow items-center justify-end">
        <IconCircle icon={HeartPulse} size={56} />
      </View>
      <PinEntry
        title={prompt}
        subtitle={hint}
        errorMessage={errorMessage}
        onComplete={onPassword}
      />
    </Screen>
  )
}
