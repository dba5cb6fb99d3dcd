import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { SelectField } from '@src/components/field'
import { Icon } from '@src/components/icon'
import { Sheet } from '@src/components/sheet'
import { TextField } from '@src/components/text-field'

const MAX_NOTE_LENGTH = 140

interface NoteFieldProps {
  note: string
  onChange: (note: string) => void
}

/** Edits the note in a sheet, so that the system keyboard and the keypad never share the screen. */
export function NoteField({ note, onChange }: NoteFieldProps) {
  const { t } = useTranslation(['pay', 'common'])
  const [isEditing, setIsEditing] = useState(false)
  const [text, setText] = useState(note)
  const isTooLong = text.length > MAX_NOTE_LENGTH

  function closeSheet() {
    if (!isTooLong) onChange(text.trim())
    setIsEditing(false)
  }

  return (
    <>
      <SelectField
        isLabelHidden
        label={t('review.note')}
        placeholder={t('amount.addNote')}
        value={note || undefined}
        leading={<Icon icon={PencilLine} tone="secondary" />}
        onPress={() => setIsEditing(true)}
      />
      <Sheet
        isOpen={isEditing}
        title={t('amount.addNote')}
        onClose={closeSheet}
      >
        <TextField
          autoFocus
          isLabelHidden
          label={t('review.note')}
          value={text}
          characterLimit={MAX_NOTE_LENGTH}
          errorMessage={
            isTooLong
              ? t('amount.noteTooLong', { limit: MAX_NOTE_LENGTH })
              : undefined
          }
          returnKeyType="done"
          onChangeText={setText}
          onSubmitEditing={isTooLong ? undefined : closeSheet}
        />
        <Button
          label={t('common:done')}
          isDisabled={isTooLong}
          onPress={closeSheet}
        />
      </Sheet>
    </>
  )
}
