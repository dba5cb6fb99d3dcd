import { clsx } from 'clsx'
import { Pressable, View } from 'react-native'

import { Text } from './text'

interface TabsProps<Value extends string> {
  options: { value: Value; label: string }[]
  value: Value
  onChange: (value: Value) => void
}

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-[10px] bg-gray-100">
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className="min-h-11 flex-1 p-[3px] active:opacity-70"
          >
            <View
              className={clsx(
                'grow justify-center rounded-control px-2 py-1',
                isSelected ? 'bg-white' : 'bg-gray-100',
              )}
            >
              <Text
                variant="small"
                weight={isSelected ? 'semibold' : 'medium'}
                tone={isSelected ? 'default' : 'secondary'}
                className="text-center"
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}

/** Underlined tabs below a title. They span the screen and bring their own gutter. */
export function TopTabs<Value extends string>({
  options,
  value,
  onChange,
}: TabsProps<Value>) {
  return (
    <View
      role="tablist"
      className="flex-row gap-6 border-b border-gray-100 px-4"
    >
      {options.map(option => {
        const isSelected = option.value === value
        return (
          <Pressable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            className={clsx(
              '-mb-px min-h-11 min-w-11 shrink items-center justify-center border-b-2 active:opacity-70',
              isSelected ? 'border-primary-500' : 'border-transparent',
            )}
          >
            <Text
              weight={isSelected ? 'semibold' : 'medium'}
              tone={isSelected ? 'primary' : 'secondary'}
            >
              {option.label}
            </Text>
          </Pressable>
        )
      })}
    </View>
  )
}
