import CameraOff from 'lucide-react-native/icons/camera-off'
import Store from 'lucide-react-native/icons/store'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { EmptyState } from '@src/components/empty-state'
import { Screen } from '@src/components/screen'
import { TextField } from '@src/components/text-field'
import { extractDigits } from '@src/lib/identifiers'

const PHARMACY_CODE_LENGTH = 8

interface PharmacyCodeScreenProps {
  isSubmitting: boolean
  /** The server's refusal of the last submitted code. */
  errorMessage: string | undefined
  /** Set when this screen replaces the scanner because the camera is denied. */
  onOpenSettings?: () => void
  onSubmit: (code: string) => void
  onBack: () => void
}

export function PharmacyCodeScreen({
  isSubmitting,
  errorMessage,
  onOpenSettings,
  onSubmit,
  onBack,
}: PharmacyCodeScreenProps) {
  const { t } = useTranslation(['pay', 'common'])
  const [text, setText] = useState('')
  const [submittedText, setSubmittedText] = useState<string>()
  const code = extractDigits(text)
  const isComplete = code.length === PHARMACY_CODE_LENGTH
  const message = isComplete ? errorMessage : t('scan.codeInvalid')

  function submitCode() {
    setSubmittedText(text)
    if (isComplete) onSubmit(code)
  }

  return (
    <Screen
      title={t(onOpenSettings ? 'title' : 'scan.enterCode')}
      onBack={onBack}
      footer={
        <Button
          label={t('common:continue')}
          isLoading={isSubmitting}
          onPress={submitCode}
        />
      }
    >
      {onOpenSettings ? (
        <EmptyState
          icon={CameraOff}
          fill="pending"
          title={t('scan.deniedTitle')}
          hint={t('scan.deniedHint')}
          action={{ label: t('common:openSettings'), onPress: onOpenSettings }}
        />
      ) : (
        <EmptyState icon={Store} title={t('scan.askForCode')} />
      )}
      <TextField
        canPaste
        autoFocus={!onOpenSettings}
        label={t('scan.codeLabel')}
        hint={t('scan.codeHint')}
        keyboardType="number-pad"
        value={text}
        errorMessage={text === submittedText ? message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
    </Screen>
  )
}
