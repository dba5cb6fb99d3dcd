import { clsx } from 'clsx'
import PencilLine from 'lucide-react-native/icons/pencil-line'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'

import { Button } from '@src/components/button'
import { getFieldBoxClassName } from '@src/components/field'
import { Icon } from '@src/components/icon'
import { Sheet } from '@src/components/sheet'
import { Text } from '@src/components/text'
import { TextField } from '@src/components/text-field'
import { countCharacters } from '@src/lib/text'

const MAX_NOTE_LENGTH = 140

interface NoteFieldProps {
  note: string
  onChange: (note: string) => void
}

/** Edits the note in a sheet, so that the system keyboard and the keypad never share the screen. */
export function NoteField({ note, onChange }: NoteFieldProps) {
  const { t } = useTranslation(['pay', 'transactions', 'common'])
  const [isEditing, setIsEditing] = useState(false)
  const [text, setText] = useState(note)
  const label = t('transactions:detail.note')
  const isTooLong = countCharacters(text) > MAX_NOTE_LENGTH

  function closeSheet() {
    if (!isTooLong) onChange(text.trim())
    setIsEditing(false)
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}: ${note || t('amount.addNote')}`}
        className={clsx(getFieldBoxClassName(false), 'active:bg-gray-25')}
        onPress={() => setIsEditing(true)}
      >
        <Icon icon={PencilLine} tone="secondary" />
        <Text
          tone={note ? 'default' : 'secondary'}
          numberOfLines={1}
          className="flex-1"
        >
          {note || t('amount.addNote')}
        </Text>
      </Pressable>
      <Sheet
        isOpen={isEditing}
        title={t('amount.addNote')}
        onClose={closeSheet}
      >
        <TextField
          autoFocus
          isLabelHidden
          label={label}
          placeholder={t('amount.notePlaceholder')}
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
