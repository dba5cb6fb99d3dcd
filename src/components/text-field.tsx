import { BottomSheetTextInput } from '@gorhom/bottom-sheet'
import { clsx } from 'clsx'
import type { LucideIcon } from 'lucide-react-native'
import Search from 'lucide-react-native/icons/search'
import X from 'lucide-react-native/icons/x'
import { type ReactNode, use, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, TextInput, type TextInputProps, View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import { countCharacters } from '@src/lib/text'
import { colors } from '@src/theme/colors'

import { IconButton, LinkButton } from './button'
import { Field, type FieldProps, getFieldBoxClassName } from './field'
import { Icon } from './icon'
import { IsInSheetContext } from './sheet'
import { MAX_FONT_SCALE } from './text'
import { showToast } from './toast'

// BottomSheetTextInput takes no className, so both inputs share a style sheet.
const styles = StyleSheet.create({
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 12,
    fontFamily: 'Inter_400Regular',
    fontSize: 16,
    color: colors.gray[900],
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 132, textAlignVertical: 'top' },
})

interface TextFieldProps
  extends FieldProps, Omit<TextInputProps, 'style' | 'className'> {
  value: string
  onChangeText: (text: string) => void
  icon?: LucideIcon
  trailing?: ReactNode
  /** Adds a Paste action, which passes the clipboard's text to `onChangeText`. */
  canPaste?: boolean
  /** Shows `length/characterLimit`. Unlike `maxLength`, it never truncates pasted text. */
  characterLimit?: number
}

export function TextField({
  label,
  isLabelHidden,
  hint,
  errorMessage,
  icon,
  trailing,
  canPaste = false,
  characterLimit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const { t } = useTranslation()
  const { clipboard } = useAdapters()
  const [isFocused, setIsFocused] = useState(false)
  const Input = use(IsInSheetContext) ? BottomSheetTextInput : TextInput

  async function pasteClipboard() {
    const text = (await clipboard.paste()).trim()
    if (text) inputProps.onChangeText(text)
    else showToast(t('clipboardEmpty'), 'error')
  }

  return (
    <Field
      label={label}
      isLabelHidden={isLabelHidden}
      hint={hint}
      errorMessage={errorMessage}
      counter={
        characterLimit
          ? `${countCharacters(inputProps.value)}/${characterLimit}`
          : undefined
      }
    >
      <View
        className={clsx(
          getFieldBoxClassName(Boolean(errorMessage), isFocused),
          inputProps.editable === false && 'bg-gray-25',
        )}
      >
        {icon && <Icon icon={icon} tone="secondary" />}
        <Input
          aria-label={label}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          placeholderTextColor={colors.gray[600]}
          selectionColor={colors.primary[500]}
          style={[styles.input, inputProps.multiline && styles.multiline]}
          onFocus={event => {
            setIsFocused(true)
            onFocus?.(event)
          }}
          onBlur={event => {
            setIsFocused(false)
            onBlur?.(event)
          }}
          {...inputProps}
        />
        {canPaste && <LinkButton label={t('paste')} onPress={pasteClipboard} />}
        {trailing}
      </View>
    </Field>
  )
}

type SearchFieldProps = Pick<
  TextFieldProps,
  'label' | 'value' | 'onChangeText' | 'autoFocus'
>

/** `label` is also the placeholder. */
export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation()
  return (
    <TextField
      isLabelHidden
      icon={Search}
      placeholder={props.label}
      autoCorrect={false}
      autoCapitalize="none"
      returnKeyType="search"
      trailing={
        props.value !== '' && (
          <IconButton
            icon={X}
            size={18}
            tone="secondary"
            label={t('clear')}
            className="-mr-3"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  )
}
