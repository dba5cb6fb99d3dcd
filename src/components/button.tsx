import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import { ActivityIndicator, Pressable } from 'react-native'

import { type Tone, toneColors } from '@src/theme/tones'

import { Icon } from './icon'
import { Text } from './text'

const VARIANTS = {
  primary: {
    className: 'bg-primary-500 active:bg-primary-600',
    tone: 'inverse',
  },
  secondary: { className: 'bg-gray-50 active:bg-gray-100', tone: 'default' },
  ghost: { className: 'active:bg-primary-50', tone: 'primary' },
  danger: { className: 'bg-error-600 active:opacity-80', tone: 'inverse' },
  overlay: { className: 'bg-white/20 active:bg-white/30', tone: 'inverse' },
} as const

interface ActionProps {
  label: string
  onPress: () => void
  icon?: LucideIcon
  isDisabled?: boolean
  className?: string
}

interface ButtonProps extends ActionProps {
  variant?: keyof typeof VARIANTS
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  isDisabled = false,
  isLoading = false,
  className,
}: ButtonProps) {
  const tone = isDisabled ? 'secondary' : VARIANTS[variant].tone
  const disabledClassName = variant !== 'ghost' && 'bg-gray-100'
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={clsx(
        'min-h-12 flex-row items-center justify-center gap-2 rounded-control px-4 py-2',
        isDisabled ? disabledClassName : VARIANTS[variant].className,
        className,
      )}
    >
      {isLoading && <ActivityIndicator color={toneColors[tone]} />}
      {!isLoading && icon && <Icon icon={icon} tone={tone} />}
      <Text weight="semibold" tone={tone} className="shrink text-center">
        {label}
      </Text>
    </Pressable>
  )
}

interface LinkButtonProps extends ActionProps {
  tone?: Tone
  /** Replaces `label` for screen readers when the label alone is ambiguous. */
  accessibilityLabel?: string
}

/** A small text action, such as Paste, Change or Retry. */
export function LinkButton({
  label,
  onPress,
  icon,
  tone = 'primary',
  isDisabled = false,
  accessibilityLabel = label,
  className,
}: LinkButtonProps) {
  const currentTone = isDisabled ? 'secondary' : tone
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 active:opacity-60',
        className,
      )}
    >
      {icon && <Icon icon={icon} size={16} tone={currentTone} />}
      <Text
        variant="small"
        weight="semibold"
        tone={currentTone}
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}

interface IconButtonProps extends ActionProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

/** An icon in a 44-point target. `label` is only announced. */
export function IconButton({
  label,
  onPress,
  icon,
  tone = 'default',
  size = 24,
  isDisabled = false,
  className,
}: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(
        'h-11 w-11 items-center justify-center rounded-full active:bg-black/10',
        className,
      )}
    >
      <Icon icon={icon} size={size} tone={isDisabled ? 'disabled' : tone} />
    </Pressable>
  )
}
