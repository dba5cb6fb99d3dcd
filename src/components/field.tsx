import { clsx } from 'clsx'
import ChevronDown from 'lucide-react-native/icons/chevron-down'
import type { ReactNode } from 'react'
import { Pressable, View } from 'react-native'

import { Icon } from './icon'
import { ErrorMessage } from './message'
import { Text } from './text'

export interface FieldProps {
  label: string
  /** Keeps `label` for screen readers only. */
  isLabelHidden?: boolean
  hint?: string
  errorMessage?: string
}

/** The label above an input and the hint, error and counter below it. */
export function Field({
  label,
  isLabelHidden = false,
  hint,
  errorMessage,
  counter,
  children,
}: FieldProps & { counter?: string; children: ReactNode }) {
  return (
    <View className="gap-1.5">
      {!isLabelHidden && (
        <Text variant="small" weight="medium">
          {label}
        </Text>
      )}
      {children}
      {Boolean(errorMessage || hint || counter) && (
        <View className="flex-row gap-3">
          <View className="flex-1">
            <ErrorMessage message={errorMessage} />
            {!errorMessage && hint !== undefined && (
              <Text variant="small" tone="secondary">
                {hint}
              </Text>
            )}
          </View>
          {counter !== undefined && (
            <Text variant="caption" tone="secondary" isTabular>
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  )
}

export function getFieldBoxClassName(
  hasError: boolean,
  isFocused = false,
): string {
  const idleClassName = isFocused ? 'border-primary-500' : 'border-gray-200'
  return clsx(
    'min-h-12 flex-row items-center gap-2 rounded-control border px-3',
    hasError ? 'border-error-600' : idleClassName,
  )
}

interface SelectFieldProps extends FieldProps {
  value: string | undefined
  placeholder: string
  leading?: ReactNode
  isDisabled?: boolean
  onPress: () => void
}

/** A field whose value is chosen elsewhere, usually in a sheet. */
export function SelectField({
  value,
  placeholder,
  leading,
  isDisabled = false,
  onPress,
  ...fieldProps
}: SelectFieldProps) {
  return (
    <Field {...fieldProps}>
      <Pressable
        role="button"
        aria-label={`${fieldProps.label}: ${value ?? placeholder}`}
        disabled={isDisabled}
        onPress={() => onPress()}
        className={clsx(
          getFieldBoxClassName(Boolean(fieldProps.errorMessage)),
          'py-2 active:bg-gray-25',
          isDisabled && 'bg-gray-25',
        )}
      >
        {leading}
        <Text
          tone={value === undefined ? 'secondary' : 'default'}
          className="flex-1"
        >
          {value ?? placeholder}
        </Text>
        {!isDisabled && <Icon icon={ChevronDown} tone="secondary" />}
      </Pressable>
    </Field>
  )
}
