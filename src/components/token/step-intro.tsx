import type { LucideIcon } from 'lucide-react-native'
import { View } from 'react-native'

import { IconCircle } from '@src/components/icon'
import { Text } from '@src/components/text'

interface StepIntroProps {
  icon: LucideIcon
  title: string
  message: string
}

export function StepIntro({ icon, title, message }: StepIntroProps) {
  return (
    <View className="items-center gap-2 py-4">
      <View className="mb-2 rounded-full bg-primary-50 p-4">
        <IconCircle icon={icon} size={64} fill="solid" />
      </View>
      <Text role="heading" variant="title" className="text-center">
        {title}
      </Text>
      <Text tone="secondary" className="text-center">
        {message}
      </Text>
    </View>
  )
}
