import Copy from 'lucide-react-native/icons/copy'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import type { Tone } from '@src/theme/tones'

import { IconButton, LinkButton } from './button'
import { Card } from './card'
import { Text } from './text'
import { showToast } from './toast'

export interface DetailRow {
  label: string
  /** A row without a value is left out. */
  value: string | null | undefined
  tone?: Tone
  /** Adds a button that copies this text. */
  copyValue?: string
}

function useCopyText(): (text: string) => Promise<void> {
  const { t } = useTranslation()
  const { clipboard } = useAdapters()
  return async text => {
    await clipboard.copy(text)
    showToast(t('copied'))
  }
}

interface DetailRowsProps {
  rows: DetailRow[]
  /** Leaves out the grey panel. */
  isPlain?: boolean
}

/** Labels on the left, values on the right. A value that does not fit moves to the next line. */
export function DetailRows({ rows, isPlain = false }: DetailRowsProps) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  const content = rows
    .filter(row => row.value)
    .map(({ label, value, tone, copyValue }) => (
      <View key={label} className="flex-row flex-wrap gap-x-3 py-2">
        <Text tone="secondary">{label}</Text>
        <View className="max-w-full grow flex-row items-center justify-end">
          <Text weight="medium" tone={tone} className="shrink text-right">
            {value}
          </Text>
          {copyValue !== undefined && (
            <IconButton
              icon={Copy}
              size={18}
              tone="primary"
              label={t('copyLabel', { label })}
              className="-my-[11px] -ml-1 -mr-3"
              onPress={() => copyText(copyValue)}
            />
          )}
        </View>
      </View>
    ))
  if (isPlain) return <View>{content}</View>
  return (
    <Card variant="muted" hasRows>
      {content}
    </Card>
  )
}

interface CopyRowProps {
  label: string
  value: string
  /** The text to copy when `value` is formatted for reading. */
  copyValue?: string
}

/** A value that the user will type somewhere else, with a Copy button. */
export function CopyRow({ label, value, copyValue = value }: CopyRowProps) {
  const { t } = useTranslation()
  const copyText = useCopyText()
  return (
    <View className="flex-row items-center gap-3 py-2">
      <View className="flex-1">
        <Text variant="small" tone="secondary">
          {label}
        </Text>
        <Text weight="semibold" selectable>
          {value}
        </Text>
      </View>
      <LinkButton
        icon={Copy}
        label={t('copy')}
        accessibilityLabel={t('copyLabel', { label })}
        onPress={() => copyText(copyValue)}
      />
    </View>
  )
}
