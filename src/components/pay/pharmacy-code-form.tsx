import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { Button } from '@src/components/button'
import { TextField } from '@src/components/text-field'
import { extractDigits } from '@src/lib/identifiers'

const PHARMACY_CODE_LENGTH = 8

export interface PharmacyCodeFormProps {
  autoFocus?: boolean
  isSubmitting: boolean
  /** The server's refusal of the last submitted code. */
  errorMessage: string | undefined
  onSubmit: (code: string) => void
}

export function PharmacyCodeForm({
  autoFocus,
  isSubmitting,
  errorMessage,
  onSubmit,
}: PharmacyCodeFormProps) {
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
    <>
      <TextField
        canPaste
        autoFocus={autoFocus}
        label={t('scan.codeLabel')}
        hint={t('scan.codeHint')}
        keyboardType="number-pad"
        value={text}
        errorMessage={text === submittedText ? message : undefined}
        onChangeText={setText}
        onSubmitEditing={submitCode}
      />
      <Button
        label={t('common:continue')}
        isLoading={isSubmitting}
        onPress={submitCode}
      />
    </>
  )
}
