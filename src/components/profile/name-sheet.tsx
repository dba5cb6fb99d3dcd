import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { Sheet } from '@src/components/sheet'
import { TextField } from '@src/components/text-field'
import { useAction } from '@src/hooks/use-action'

interface NameSheetProps {
  initialName: string
  onSave: (fullName: string) => Promise<void>
  onClose: () => void
}

export function NameSheet({ initialName, onSave, onClose }: NameSheetProps) {
  const { t } = useTranslation(['profile', 'common'])
  const [fullName, setFullName] = useState(initialName)
  const saving = useAction(async () => {
    await onSave(fullName)
    onClose()
  })

  function submit() {
    if (fullName.trim()) void saving.run()
    else saving.setErrorMessage(t('name.required'))
  }

  return (
    <Sheet
      isOpen
      title={t('name.title')}
      isDismissible={!saving.isRunning}
      onClose={onClose}
    >
      <TextField
        label={t('name.label')}
        hint={t('name.hint')}
        value={fullName}
        errorMessage={saving.errorMessage}
        autoCapitalize="words"
        autoComplete="name"
        returnKeyType="done"
        onChangeText={setFullName}
        onSubmitEditing={submit}
      />
      <Button
        label={t('common:save')}
        isLoading={saving.isRunning}
        onPress={submit}
      />
    </Sheet>
  )
}
