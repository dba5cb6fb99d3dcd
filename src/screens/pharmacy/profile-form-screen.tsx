import FileText from 'lucide-react-native/icons/file-text'
import Landmark from 'lucide-react-native/icons/landmark'
import MapPin from 'lucide-react-native/icons/map-pin'
import Store from 'lucide-react-native/icons/store'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { IconCircle } from '@src/components/icon'
import { ErrorMessage, Footnote } from '@src/components/message'
import {
  ProfileFields,
  type ProfileFieldsProps,
} from '@src/components/pharmacy/profile-fields'
import { ProgressBar } from '@src/components/progress-bar'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'

const SECTION_ICONS = {
  details: Store,
  location: MapPin,
  receivingAccount: Landmark,
  documents: FileText,
}

interface ProfileFormScreenProps {
  title: string
  fields: ProfileFieldsProps
  /** Shown during registration, which has a step for each section. */
  progress?: { step: number; stepCount: number }
  submitLabel: string
  footnote?: string
  blockedReason: string | undefined
  errorMessage: string | undefined
  isSubmitting: boolean
  onSubmit: () => void
  onBack: () => void
}

export function ProfileFormScreen({
  title,
  fields,
  progress,
  submitLabel,
  footnote,
  blockedReason,
  errorMessage,
  isSubmitting,
  onSubmit,
  onBack,
}: ProfileFormScreenProps) {
  const { t } = useTranslation('pharmacy')
  const { section } = fields
  const footer = (
    <>
      <ErrorMessage isCentered message={errorMessage} />
      <Footnote message={blockedReason ?? footnote} />
      <Button
        label={submitLabel}
        isLoading={isSubmitting}
        isDisabled={blockedReason !== undefined}
        onPress={onSubmit}
      />
    </>
  )

  return (
    <Screen title={title} footer={footer} onBack={onBack}>
      {progress && (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <ProgressBar
              value={progress.step}
              maximum={progress.stepCount}
              label={t('form.step', progress)}
            />
          </View>
          <Text variant="small" weight="medium" tone="secondary" isTabular>
            {t('form.step', progress)}
          </Text>
        </View>
      )}
      <View className="gap-1 pb-1">
        <IconCircle icon={SECTION_ICONS[section]} size={48} />
        <Text role="heading" variant="title" className="pt-2">
          {t(`form.headings.${section}`)}
        </Text>
        <Text tone="secondary">{t(`form.hints.${section}`)}</Text>
      </View>
      <ProfileFields {...fields} />
    </Screen>
  )
}
