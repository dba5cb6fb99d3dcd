import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable, View } from 'react-native'

import { fills } from '@src/theme/tones'

import { Icon } from './icon'
import { Text } from './text'

interface QuickActionProps {
  icon: LucideIcon
  label: string
  fill?: 'solid' | 'primary'
  isDisabled?: boolean
  onPress: () => void
}

/** A round action with its label below. Several share a row equally. */
export function QuickAction({
  icon,
  label,
  fill = 'solid',
  isDisabled = false,
  onPress,
}: QuickActionProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className="flex-1 items-center gap-2 active:opacity-70"
    >
      <View
        className={clsx(
          'h-[52px] w-[52px] items-center justify-center rounded-full',
          isDisabled ? 'bg-black/10' : fills[fill].className,
        )}
      >
        <Icon
          icon={icon}
          size={24}
          tone={isDisabled ? 'secondary' : fills[fill].tone}
        />
      </View>
      <Text
        variant="small"
        weight="medium"
        tone={isDisabled ? 'secondary' : 'default'}
        className="text-center"
      >
        {label}
      </Text>
    </Pressable>
  )
}
