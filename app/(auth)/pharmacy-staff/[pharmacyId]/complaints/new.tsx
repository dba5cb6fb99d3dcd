import { useLocalSearchParams, useRouter } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { api } from '@src/api/client'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { showToast } from '@src/components/toast'
import { useAction } from '@src/hooks/use-action'
import { useFormExit } from '@src/hooks/use-form-exit'
import {
  usePharmacyPayment,
  usePharmacyPayments,
} from '@src/hooks/use-pharmacy-queries'
import { usePhotoUpload } from '@src/hooks/use-photo-upload'
import { useRefreshQueries } from '@src/hooks/use-query'
import { countCharacters } from '@src/lib/text'
import {
  ComplaintFormScreen,
  MAX_COMPLAINT_LENGTH,
} from '@src/screens/complaints/complaint-form-screen'

export default function NewComplaintRoute() {
  const { t } = useTranslation(['complaints', 'pharmacy', 'uploads'])
  const router = useRouter()
  const { pharmacyId, ...params } = useLocalSearchParams<{
    pharmacyId: string
    transactionId?: string
  }>()
  const [text, setText] = useState('')
  const [textError, setTextError] = useState<string>()
  const [transactionId, setTransactionId] = useState(params.transactionId)
  const payment = usePharmacyPayment(pharmacyId, transactionId)
  const payments = usePharmacyPayments(pharmacyId)
  const photo = usePhotoUpload()
  const refreshQueries = useRefreshQueries()
  const { discardSheetProps, exit } = useFormExit(
    text !== '' || photo.isDirty,
    router.back,
  )

  const submission = useAction(async () => {
    if (text.trim() === '') return setTextError(t('form.textRequired'))
    if (countCharacters(text.trim()) > MAX_COMPLAINT_LENGTH) {
      return setTextError(
        t('form.textTooLong', { limit: MAX_COMPLAINT_LENGTH }),
      )
    }
    await api.post('/pharmacies/{pharmacyId}/complaints', {
      path: { pharmacyId },
      body: { text, transactionId, photoId: photo.uploadId },
    })
    await refreshQueries()
    showToast(t('form.sent'))
    exit()
  })

  function getBlockedReason(): string | undefined {
    if (payments.isOffline) return t('pharmacy:offlineReason')
    if (photo.isUploading) return t('uploads:waitForUpload')
    return photo.isDirty && !photo.uploadId ? t('form.photoFailed') : undefined
  }

  return (
    <>
      <ComplaintFormScreen
        text={text}
        textError={textError}
        payment={
          payment.data ?? payments.data?.find(({ id }) => id === transactionId)
        }
        payments={payments}
        photo={photo.fieldProps}
        blockedReason={getBlockedReason()}
        errorMessage={submission.errorMessage}
        isSubmitting={submission.isRunning}
        onChangeText={newText => {
          setText(newText)
          setTextError(undefined)
        }}
        onChangePayment={setTransactionId}
        onSubmit={submission.run}
        onClose={router.back}
      />
      <ConfirmSheet {...discardSheetProps} />
    </>
  )
}
