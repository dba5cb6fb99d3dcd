import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { Pressable, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'

import { Icon } from './icon'
import { Text } from './text'

export interface TabBarItem {
  name: string
  label: string
  icon: LucideIcon
}

interface TabBarProps {
  items: TabBarItem[]
  selectedName: string | undefined
  onSelect: (name: string) => void
}

export function TabBar({ items, selectedName, onSelect }: TabBarProps) {
  const insets = useSafeAreaInsets()
  return (
    <View
      role="tablist"
      className="flex-row border-t border-gray-100 bg-white"
      style={{ paddingBottom: insets.bottom }}
    >
      {items.map(({ name, label, icon }) => {
        const isSelected = name === selectedName
        const tone = isSelected ? 'primary' : 'secondary'
        return (
          <Pressable
            key={name}
            role="tab"
            aria-label={label}
            aria-selected={isSelected}
            onPress={() => onSelect(name)}
            className="flex-1 items-center gap-0.5 py-1.5 active:opacity-60"
          >
            {/* Android drops the radius when a view gains its first background, so both states have one. */}
            <View
              className={clsx(
                'h-[30px] w-14 items-center justify-center rounded-full',
                isSelected ? 'bg-primary-100' : 'bg-white',
              )}
            >
              <Icon icon={icon} size={22} tone={tone} />
            </View>
            <Text
              variant="caption"
              weight={isSelected ? 'semibold' : 'medium'}
              tone={tone}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
            >
              {label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
