import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { type Control, useController, useFormState } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { ErrorMessage, Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { TextField } from '@src/components/text-field'
import {
  PhotoField,
  type PhotoFieldState,
} from '@src/components/uploads/photo-field'
import { removeSeparators } from '@src/lib/destinations'
import { groupDigits } from '@src/lib/identifiers'

export interface VerifyIdValues {
  fullName: string
  nationalId: string
}

interface VerifyIdScreenProps {
  control: Control<VerifyIdValues>
  photoField: PhotoFieldState
  hasPhoto: boolean
  isUploading: boolean
  onSubmit: () => void
  onBack: () => void
}

export function VerifyIdScreen({
  control,
  photoField,
  hasPhoto,
  isUploading,
  onSubmit,
  onBack,
}: VerifyIdScreenProps) {
  const { t } = useTranslation(['profile', 'transfer', 'uploads'])
  const { errors, isSubmitted, isSubmitting } = useFormState({ control })
  const { field: name } = useController({
    control,
    name: 'fullName',
    rules: { required: t('name.required') },
  })
  const { field: number } = useController({
    control,
    name: 'nationalId',
    rules: { required: t('submission.numberRequired') },
  })
  const isPhotoMissing = isSubmitted && !hasPhoto && !isUploading

  return (
    <Screen
      title={t('submission.title')}
      onBack={onBack}
      footer={
        <>
          <ErrorMessage isCentered message={errors.root?.message} />
          <Footnote
            message={isUploading ? t('uploads:waitForUpload') : undefined}
          />
          <Button
            label={t('submission.submit')}
            isLoading={isSubmitting}
            isDisabled={isUploading}
            onPress={onSubmit}
          />
        </>
      }
    >
      <Notice icon={ShieldCheck} message={t('submission.intro')} />
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        value={name.value}
        errorMessage={errors.fullName?.message}
        autoCapitalize="words"
        autoComplete="name"
        onChangeText={name.onChange}
      />
      <TextField
        canPaste
        label={t('identity.number')}
        placeholder={t('transfer:nationalId.placeholder')}
        value={groupDigits(number.value)}
        errorMessage={errors.nationalId?.message}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={text => number.onChange(removeSeparators(text))}
      />
      <PhotoField
        label={t('submission.photo')}
        hint={t('submission.photoHint')}
        errorMessage={
          isPhotoMissing ? t('submission.photoRequired') : undefined
        }
        {...photoField}
      />
    </Screen>
  )
}
