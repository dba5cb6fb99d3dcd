import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PharmacyPayment } from '@src/api/pharmacy'
import { Button, LinkButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { PaymentPickerSheet } from '@src/components/complaints/payment-picker-sheet'
import { Field, SelectField } from '@src/components/field'
import { ErrorMessage, Footnote } from '@src/components/message'
import { PaymentRow } from '@src/components/pharmacy/payment-row'
import type { PagedQueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import { TextField } from '@src/components/text-field'
import {
  PhotoField,
  type PhotoFieldState,
} from '@src/components/uploads/photo-field'

export const MAX_COMPLAINT_LENGTH = 1000

interface ComplaintFormScreenProps {
  text: string
  textError: string | undefined
  payment: PharmacyPayment | undefined
  payments: PagedQueryState<PharmacyPayment>
  photo: PhotoFieldState
  blockedReason: string | undefined
  errorMessage: string | undefined
  isSubmitting: boolean
  onChangeText: (text: string) => void
  onChangePayment: (transactionId: string | undefined) => void
  onSubmit: () => void
  onClose: () => void
}

export function ComplaintFormScreen({
  text,
  textError,
  payment,
  payments,
  photo,
  blockedReason,
  errorMessage,
  isSubmitting,
  onChangeText,
  onChangePayment,
  onSubmit,
  onClose,
}: ComplaintFormScreenProps) {
  const { t } = useTranslation('complaints')
  const [isPickerOpen, setIsPickerOpen] = useState(false)
  const footer = (
    <>
      <ErrorMessage isCentered message={errorMessage} />
      <Footnote message={blockedReason} />
      <Button
        label={t('form.submit')}
        isLoading={isSubmitting}
        isDisabled={blockedReason !== undefined}
        onPress={onSubmit}
      />
    </>
  )

  return (
    <Screen title={t('newComplaint')} footer={footer} onClose={onClose}>
      <View className="gap-1">
        <Text role="heading" variant="title">
          {t('form.heading')}
        </Text>
        <Text tone="secondary">{t('form.hint')}</Text>
      </View>
      <TextField
        multiline
        label={t('form.text')}
        placeholder={t('form.textPlaceholder')}
        characterLimit={MAX_COMPLAINT_LENGTH}
        value={text}
        errorMessage={textError}
        onChangeText={onChangeText}
      />
      {payment ? (
        <Field label={t('form.payment')}>
          <Card hasRows>
            <PaymentRow hasDate payment={payment} />
            <LinkButton
              icon={X}
              tone="secondary"
              label={t('form.removePayment')}
              onPress={() => onChangePayment(undefined)}
            />
          </Card>
        </Field>
      ) : (
        <SelectField
          label={t('form.payment')}
          value={undefined}
          placeholder={t('form.choosePayment')}
          onPress={() => setIsPickerOpen(true)}
        />
      )}
      <PhotoField label={t('form.photo')} {...photo} />
      <PaymentPickerSheet
        isOpen={isPickerOpen}
        payments={payments}
        onSelect={selectedPayment => {
          setIsPickerOpen(false)
          onChangePayment(selectedPayment.id)
        }}
        onClose={() => setIsPickerOpen(false)}
      />
    </Screen>
  )
}
