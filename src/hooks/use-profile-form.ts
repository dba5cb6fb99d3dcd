import { standardSchemaResolver } from '@hookform/resolvers/standard-schema'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  getDocumentImage,
  type PharmacyProfile,
  type ProfileChange,
} from '@src/api/pharmacy'
import type { ProfileFieldsProps } from '@src/components/pharmacy/profile-fields'
import {
  createProfileSchema,
  getProfileFormValues,
  type ProfileFormValues,
  type ProfileSection,
} from '@src/lib/pharmacy-profile-form'
import { useIsOffline } from '@src/state/connectivity-store'

import { useBankAccountForm } from './use-bank-account-form'
import { usePhotoUpload } from './use-photo-upload'

function useDocumentUpload(
  profile: PharmacyProfile | undefined,
  document: keyof PharmacyProfile['documents'],
) {
  const uploadId = profile?.documents[document]
  return usePhotoUpload(
    uploadId ? { uploadId, image: getDocumentImage(profile.id, uploadId) } : {},
  )
}

/** The state of every profile field, with `section` on screen. Registration has no `profile` yet. */
export function useProfileForm(
  section: ProfileSection,
  profile?: PharmacyProfile,
) {
  const { t } = useTranslation('pharmacy')
  const { t: tUploads } = useTranslation('uploads')
  const isOffline = useIsOffline()
  const { control, formState, getValues, trigger } = useForm<ProfileFormValues>(
    {
      defaultValues: getProfileFormValues(profile),
      resolver: standardSchemaResolver(createProfileSchema(t)),
      mode: 'onChange',
    },
  )
  const bankAccount = useBankAccountForm(profile?.receivingAccount)
  const bizRegImage = useDocumentUpload(profile, 'bizRegImageId')
  const licenceImage = useDocumentUpload(profile, 'licenceImageId')
  const [areDocumentsChecked, setAreDocumentsChecked] = useState(false)

  /** Returns the section as the API takes it, or undefined after showing its errors. */
  async function validateSection(): Promise<ProfileChange | undefined> {
    switch (section) {
      case 'details':
        return (await trigger('details'))
          ? { details: getValues('details') }
          : undefined
      case 'location': {
        const isValid = await trigger('location')
        const { address, provinceCode, coordinates } = getValues('location')
        return isValid && provinceCode && coordinates
          ? { location: { address, provinceCode, ...coordinates } }
          : undefined
      }
      case 'receivingAccount': {
        const account = await bankAccount.verify()
        return (
          account && {
            receivingAccount: {
              bankBin: account.bankBin,
              accountNo: account.accountNo,
            },
          }
        )
      }
      case 'documents':
        setAreDocumentsChecked(true)
        return bizRegImage.uploadId && licenceImage.uploadId
          ? {
              documents: {
                bizRegImageId: bizRegImage.uploadId,
                licenceImageId: licenceImage.uploadId,
              },
            }
          : undefined
    }
  }

  function getDocumentProps({ fieldProps }: typeof bizRegImage) {
    const isMissing = areDocumentsChecked && !fieldProps.image
    return {
      ...fieldProps,
      errorMessage: isMissing ? t('form.errors.photo') : undefined,
    }
  }

  function getBlockedReason(): string | undefined {
    if (isOffline) return t('offlineReason')
    const isUploading = bizRegImage.isUploading || licenceImage.isUploading
    return section === 'documents' && isUploading
      ? tUploads('waitForUpload')
      : undefined
  }

  const fields: ProfileFieldsProps = {
    section,
    control,
    bankAccount: bankAccount.fieldsProps,
    bizRegImage: getDocumentProps(bizRegImage),
    licenceImage: getDocumentProps(licenceImage),
  }

  return {
    fields,
    validateSection,
    blockedReason: getBlockedReason(),
    isDirty: [formState, bankAccount, bizRegImage, licenceImage].some(
      part => part.isDirty,
    ),
  }
}
