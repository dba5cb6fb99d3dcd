import BadgeCheck from 'lucide-react-native/icons/badge-check'
import Clock from 'lucide-react-native/icons/clock'
import Undo2 from 'lucide-react-native/icons/undo-2'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Recipient } from '@src/api/transfers'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { Footnote } from '@src/components/message'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { TextField } from '@src/components/text-field'
import type { DestinationFormState } from '@src/components/transfer/destination-form-state'
import { DestinationNumberField } from '@src/components/transfer/destination-number-field'
import { removeSeparators } from '@src/lib/destinations'
import { groupDigits } from '@src/lib/identifiers'

const STEPS = [
  { key: 'hold', icon: Clock },
  { key: 'claim', icon: BadgeCheck },
  { key: 'refund', icon: Undo2 },
] as const

interface NationalIdScreenProps {
  form: DestinationFormState
  blockedReason: string | undefined
  onNext: (recipient: Recipient) => void
  onBack: () => void
}

/** A national ID has neither a check digit nor a name lookup, so it is typed twice. */
export function NationalIdScreen({
  form,
  blockedReason,
  onNext,
  onBack,
}: NationalIdScreenProps) {
  const { t } = useTranslation(['transfer', 'common'])
  const number = removeSeparators(form.input.number)
  const [repeatedNumber, setRepeatedNumber] = useState(number)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const isMatch = repeatedNumber === number

  function getRepeatError(): string | undefined {
    if (isMatch || !form.recipient) return undefined
    if (repeatedNumber === '')
      return isSubmitted ? t('nationalId.repeatRequired') : undefined
    return isSubmitted || repeatedNumber.length >= number.length
      ? t('nationalId.mismatch')
      : undefined
  }

  async function submit() {
    setIsSubmitted(true)
    const recipient = await form.verify()
    if (recipient && isMatch) onNext(recipient)
  }

  return (
    <Screen
      title={t('destinations.nationalId.title')}
      onBack={onBack}
      footer={
        <>
          <Footnote message={blockedReason} />
          <Button
            label={t('common:continue')}
            isLoading={form.isChecking}
            isDisabled={blockedReason !== undefined}
            onPress={submit}
          />
        </>
      }
    >
      <DestinationNumberField
        form={form}
        placeholder={t('nationalId.placeholder')}
        autoFocus={number === ''}
      />
      <TextField
        canPaste
        label={t('nationalId.repeat')}
        hint={t('nationalId.noLookup')}
        value={groupDigits(repeatedNumber)}
        errorMessage={getRepeatError()}
        inputMode="numeric"
        autoComplete="off"
        returnKeyType="done"
        onChangeText={text => setRepeatedNumber(removeSeparators(text))}
      />
      <Card variant="muted" className="gap-3">
        <Text role="heading" weight="semibold">
          {t('nationalId.stepsTitle')}
        </Text>
        {STEPS.map(({ key, icon }) => (
          <View key={key} className="flex-row items-center gap-3">
            <IconCircle icon={icon} />
            <Text variant="small" className="flex-1">
              {t(`nationalId.steps.${key}`)}
            </Text>
          </View>
        ))}
      </Card>
    </Screen>
  )
}
