import UserRound from 'lucide-react-native/icons/user-round'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { Screen } from '@src/components/screen'
import { TextField } from '@src/components/text-field'
import { StepIntro } from '@src/components/token/step-intro'

interface FullNameScreenProps {
  initialName: string
  isSaving: boolean
  errorMessage: string | undefined
  onSubmit: (fullName: string) => void
  onBack: () => void
}

export function FullNameScreen({
  initialName,
  isSaving,
  errorMessage,
  onSubmit,
  onBack,
}: FullNameScreenProps) {
  const { t } = useTranslation(['token', 'common'])
  const [typedName, setTypedName] = useState<string>()
  const [isSubmitted, setIsSubmitted] = useState(false)
  const name = typedName ?? initialName
  const isEmpty = name.trim() === ''

  function submitName() {
    setIsSubmitted(true)
    if (!isEmpty) onSubmit(name.trim())
  }

  return (
    <Screen
      title={t('setup.title')}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={isSaving}
          onPress={submitName}
        />
      }
    >
      <StepIntro
        icon={UserRound}
        title={t('setup.nameTitle')}
        message={t('setup.nameHint')}
      />
      <TextField
        label={t('setup.nameLabel')}
        placeholder={t('setup.namePlaceholder')}
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        value={name}
        errorMessage={
          isSubmitted && isEmpty ? t('setup.nameRequired') : errorMessage
        }
        onChangeText={setTypedName}
        onSubmitEditing={submitName}
      />
    </Screen>
  )
}
