import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import Delete from 'lucide-react-native/icons/delete'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import { Icon } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'
import type { Tone } from '@src/theme/tones'

const DIGIT_ROWS = ['123', '456', '789']

export interface KeypadKey {
  label: string
  /** Replaces `label`, which is then only announced. */
  icon?: LucideIcon
  tone?: Tone
  onPress: () => void
}

interface KeypadProps {
  /** The key left of zero. */
  cornerKey?: KeypadKey
  isDisabled?: boolean
  onDigit: (digit: string) => void
  onDelete: () => void
}

export function Keypad({
  cornerKey,
  isDisabled = false,
  onDigit,
  onDelete,
}: KeypadProps) {
  const { t } = useTranslation('token')
  const { haptics } = useAdapters()
  const isShortScreen = useIsShortScreen()

  function renderKey({ label, icon, tone, onPress }: KeypadKey) {
    return (
      <Pressable
        key={label}
        role="button"
        aria-label={label}
        disabled={isDisabled}
        onPress={() => {
          haptics.tap()
          onPress()
        }}
        className={clsx(
          'flex-1 items-center justify-center rounded-card active:bg-gray-100',
          isShortScreen ? 'h-11' : 'h-[60px]',
        )}
      >
        {icon ? (
          <Icon icon={icon} size={26} tone={tone} />
        ) : (
          <Text variant="title" weight="medium" maxFontSizeMultiplier={1.3}>
            {label}
          </Text>
        )}
      </Pressable>
    )
  }

  function renderDigitKey(digit: string) {
    return renderKey({ label: digit, onPress: () => onDigit(digit) })
  }

  return (
    <View className={clsx(isDisabled && 'opacity-40')}>
      {DIGIT_ROWS.map(row => (
        <View key={row} className="flex-row">
          {[...row].map(renderDigitKey)}
        </View>
      ))}
      <View className="flex-row">
        {cornerKey ? renderKey(cornerKey) : <View className="flex-1" />}
        {renderDigitKey('0')}
        {renderKey({
          label: t('keypad.delete'),
          icon: Delete,
          onPress: onDelete,
        })}
      </View>
    </View>
  )
}
