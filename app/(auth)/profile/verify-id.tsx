import { router } from 'expo-router'
import { useForm } from 'react-hook-form'

import { getErrorMessage, isApiError } from '@src/api/errors'
import { submitNationalId } from '@src/api/national-id'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { useFormExit } from '@src/hooks/use-form-exit'
import { useNationalIdStatus } from '@src/hooks/use-national-id'
import { usePhotoUpload } from '@src/hooks/use-photo-upload'
import { useUser } from '@src/hooks/use-user'
import {
  VerifyIdScreen,
  type VerifyIdValues,
} from '@src/screens/profile/verify-id-screen'

export default function VerifyIdRoute() {
  const user = useUser()
  const verification = useNationalIdStatus()
  const photo = usePhotoUpload()
  const { control, formState, handleSubmit, setError } =
    useForm<VerifyIdValues>({
      // The name can arrive after the form opens, and must not replace typed text.
      values: { fullName: user.data?.fullName ?? '', nationalId: '' },
      resetOptions: { keepDirtyValues: true },
    })
  const { discardSheetProps, exit } = useFormExit(
    formState.isDirty || photo.isDirty,
    router.back,
  )

  async function submit(values: VerifyIdValues) {
    if (!photo.uploadId) return
    try {
      await verification.setData(
        await submitNationalId({ ...values, photoId: photo.uploadId }),
      )
      void user.refresh()
      exit()
    } catch (error) {
      const field = isApiError(error) ? error.details.field : undefined
      const isFormField = field === 'fullName' || field === 'nationalId'
      setError(isFormField ? field : 'root', {
        message: getErrorMessage(error),
      })
    }
  }

  return (
    <>
      <VerifyIdScreen
        control={control}
        photoField={photo.fieldProps}
        hasPhoto={photo.uploadId !== undefined}
        isUploading={photo.isUploading}
        onSubmit={handleSubmit(submit)}
        onBack={router.back}
      />
      <ConfirmSheet {...discardSheetProps} />
    </>
  )
}
