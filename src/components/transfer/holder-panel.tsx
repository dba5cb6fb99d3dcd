import CircleCheck from 'lucide-react-native/icons/circle-check'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator, View } from 'react-native'

import { Icon } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useAnnouncement } from '@src/hooks/use-announcement'
import { toneColors } from '@src/theme/tones'

import type { DestinationFormState } from './destination-form-state'

/** The name that the lookup found, or its progress. */
export function HolderPanel({
  label,
  form,
}: {
  label: string
  form: DestinationFormState
}) {
  const { t } = useTranslation('transfer')
  const name = form.recipient?.name
  useAnnouncement(name ? `${label}: ${name}` : undefined)

  if (form.isChecking) {
    return (
      <View className="min-h-16 flex-row items-center gap-3 rounded-card bg-gray-25 p-3">
        <ActivityIndicator aria-hidden color={toneColors.secondary} />
        <Text tone="secondary">{t('recipient.checking')}</Text>
      </View>
    )
  }
  if (!name) return null
  return (
    <View className="min-h-16 flex-row items-center gap-3 rounded-card bg-success-50 p-3">
      <Icon icon={CircleCheck} tone="success" />
      <View className="flex-1">
        <Text variant="small" tone="secondary">
          {label}
        </Text>
        <Text weight="semibold">{name}</Text>
      </View>
    </View>
  )
}
