import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import type { ReactNode } from 'react'
import { Pressable, Switch, View } from 'react-native'

import { colors } from '@src/theme/colors'
import type { Tone } from '@src/theme/tones'

import { Icon } from './icon'
import { Text } from './text'

interface RowTextProps {
  title: string
  subtitle?: string
  /** Truncates a long subtitle. */
  subtitleLineCount?: number
  tone?: Tone
}

export function RowText({
  title,
  subtitle,
  subtitleLineCount,
  tone,
}: RowTextProps) {
  return (
    <View className="flex-1">
      <Text weight="medium" tone={tone} numberOfLines={2}>
        {title}
      </Text>
      {subtitle ? (
        <Text
          variant="small"
          tone="secondary"
          numberOfLines={subtitleLineCount}
        >
          {subtitle}
        </Text>
      ) : null}
    </View>
  )
}

interface ListRowProps extends RowTextProps {
  /** A bare icon, as in a menu. For an `IconCircle` or an `Avatar` use `leading`. */
  icon?: LucideIcon
  leading?: ReactNode
  /** Secondary text at the end of the row. */
  value?: string
  trailing?: ReactNode
  /** Defaults to true for a row with `onPress`. */
  hasChevron?: boolean
  isDisabled?: boolean
  isSelected?: boolean
  accessibilityLabel?: string
  onPress?: () => void
}

/** Its pressed highlight extends over the 16-point gutter of the screen, sheet or card around it. */
export function ListRow({
  icon,
  leading,
  value,
  trailing,
  onPress,
  hasChevron = onPress !== undefined,
  isDisabled = false,
  isSelected,
  accessibilityLabel,
  ...textProps
}: ListRowProps) {
  const className = '-mx-4 min-h-[52px] flex-row items-center gap-3 px-4 py-2'
  // The subtitle often says why the row is disabled, so it keeps its contrast.
  const tone = isDisabled ? 'secondary' : textProps.tone
  const content = (
    <>
      {icon && <Icon icon={icon} size={22} tone={tone} />}
      {leading}
      <RowText {...textProps} tone={tone} />
      {value ? (
        <Text
          variant="small"
          tone="secondary"
          className="max-w-[50%] text-right"
        >
          {value}
        </Text>
      ) : null}
      {trailing}
      {hasChevron && !isDisabled && (
        <Icon icon={ChevronRight} size={18} tone="disabled" />
      )}
    </>
  )
  if (!onPress) return <View className={className}>{content}</View>
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      aria-selected={isSelected}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={clsx(className, 'active:bg-black/5')}
    >
      {content}
    </Pressable>
  )
}

interface SwitchRowProps extends Pick<
  ListRowProps,
  'title' | 'subtitle' | 'icon' | 'leading' | 'isDisabled'
> {
  value: boolean
  onChange: (value: boolean) => void
}

export function SwitchRow({
  value,
  onChange,
  isDisabled,
  ...rowProps
}: SwitchRowProps) {
  return (
    <ListRow
      {...rowProps}
      trailing={
        <Switch
          aria-label={rowProps.title}
          value={value}
          disabled={isDisabled}
          trackColor={{ false: colors.gray[400], true: colors.primary[500] }}
          thumbColor={colors.white}
          onValueChange={onChange}
        />
      }
    />
  )
}
