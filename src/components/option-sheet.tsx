import type { LucideIcon } from 'lucide-react-native'
import Circle from 'lucide-react-native/icons/circle'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import { Pressable, View } from 'react-native'

import { Icon, IconCircle } from './icon'
import { RowText } from './list-row'
import { Sheet } from './sheet'

export interface Option<Value extends string> {
  value: Value
  label: string
  description?: string
  icon?: LucideIcon
  isDisabled?: boolean
}

interface OptionListProps<Value extends string> {
  options: Option<Value>[]
  value: Value | undefined
  onChange: (value: Value) => void
}

/** A short single-choice list. */
export function OptionList<Value extends string>({
  options,
  value,
  onChange,
}: OptionListProps<Value>) {
  return (
    <View role="radiogroup">
      {options.map(option => {
        const isChecked = option.value === value
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-checked={isChecked}
            disabled={option.isDisabled}
            onPress={() => onChange(option.value)}
            className="-mx-4 min-h-[52px] flex-row items-center gap-3 px-4 py-2 active:bg-black/5"
          >
            {option.icon && (
              <IconCircle
                icon={option.icon}
                fill={option.isDisabled ? 'neutral' : 'primary'}
              />
            )}
            <RowText
              title={option.label}
              subtitle={option.description}
              tone={option.isDisabled ? 'secondary' : 'default'}
            />
            {!option.isDisabled && (
              <Icon
                icon={isChecked ? CircleCheck : Circle}
                size={22}
                tone={isChecked ? 'primary' : 'disabled'}
              />
            )}
          </Pressable>
        )
      })}
    </View>
  )
}

interface OptionSheetProps<
  Value extends string,
> extends OptionListProps<Value> {
  isOpen: boolean
  title: string
  onClose: () => void
}

/** Closes itself after a choice. */
export function OptionSheet<Value extends string>({
  isOpen,
  title,
  options,
  value,
  onChange,
  onClose,
}: OptionSheetProps<Value>) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <OptionList
        options={options}
        value={value}
        onChange={nextValue => {
          onClose()
          onChange(nextValue)
        }}
      />
    </Sheet>
  )
}
