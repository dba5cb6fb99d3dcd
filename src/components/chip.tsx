import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import { Pressable, View } from 'react-native'

import { Icon } from './icon'
import { Text } from './text'

interface ChipProps {
  label: string
  icon?: LucideIcon
  isSelected?: boolean
  /** Adds a chevron, for a chip that opens a sheet. */
  hasMenu?: boolean
  accessibilityLabel?: string
  onPress: () => void
}

export function Chip({
  label,
  icon,
  isSelected = false,
  hasMenu = false,
  accessibilityLabel = label,
  onPress,
}: ChipProps) {
  const tone = isSelected ? 'inverse' : 'default'
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      className="py-1 active:opacity-70"
    >
      <View
        className={clsx(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          isSelected
            ? 'border-primary-500 bg-primary-500'
            : 'border-gray-200 bg-white',
        )}
      >
        {icon && <Icon icon={icon} size={16} tone={tone} />}
        <Text variant="small" weight="medium" tone={tone}>
          {label}
        </Text>
        {hasMenu && <Icon icon={ChevronDown} size={16} tone={tone} />}
      </View>
    </Pressable>
  )
}
