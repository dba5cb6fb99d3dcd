import Clock from 'lucide-react-native/icons/clock'
import Phone from 'lucide-react-native/icons/phone'
import type { ComponentProps } from 'react'
import {
  type Control,
  Controller,
  useController,
  useWatch,
} from 'react-hook-form'
import { useTranslation } from 'react-i18next'

import {
  BankAccountFields,
  type BankAccountFieldsProps,
} from '@src/components/banks/bank-account-fields'
import { CoordinateField } from '@src/components/map/coordinate-field'
import { ProvinceField } from '@src/components/map/province-field'
import { TextField } from '@src/components/text-field'
import {
  PhotoField,
  type PhotoFieldState,
} from '@src/components/uploads/photo-field'
import type {
  ProfileFormValues,
  ProfileSection,
} from '@src/lib/pharmacy-profile-form'

type DocumentFieldProps = PhotoFieldState & { errorMessage?: string }

export interface ProfileFieldsProps {
  section: ProfileSection
  control: Control<ProfileFormValues>
  bankAccount: BankAccountFieldsProps
  bizRegImage: DocumentFieldProps
  licenceImage: DocumentFieldProps
}

/** The fields of one section of a pharmacy's profile, for registration and for editing. */
export function ProfileFields({
  section,
  control,
  bankAccount,
  bizRegImage,
  licenceImage,
}: ProfileFieldsProps) {
  const { t } = useTranslation('pharmacy')
  switch (section) {
    case 'details':
      return <DetailsFields control={control} />
    case 'location':
      return <LocationFields control={control} />
    case 'receivingAccount':
      return <BankAccountFields {...bankAccount} />
    case 'documents':
      return (
        <>
          <PhotoField label={t('form.bizRegImage')} {...bizRegImage} />
          <PhotoField label={t('form.licenceImage')} {...licenceImage} />
        </>
      )
  }
}

type SectionFieldsProps = Pick<ProfileFieldsProps, 'control'>

function DetailsFields({ control }: SectionFieldsProps) {
  const { t } = useTranslation('pharmacy')
  return (
    <>
      <ProfileTextField
        control={control}
        name="details.name"
        label={t('form.name')}
        placeholder={t('form.namePlaceholder')}
        autoCapitalize="words"
      />
      <ProfileTextField
        control={control}
        name="details.contactPhone"
        label={t('form.contactPhone')}
        icon={Phone}
        keyboardType="phone-pad"
      />
      <ProfileTextField
        control={control}
        name="details.openingHours"
        label={t('form.openingHours')}
        icon={Clock}
        placeholder={t('form.openingHoursPlaceholder')}
      />
    </>
  )
}

function LocationFields({ control }: SectionFieldsProps) {
  const { t } = useTranslation('pharmacy')
  const provinceCode = useWatch({ control, name: 'location.provinceCode' })
  return (
    <>
      <ProfileTextField
        control={control}
        name="location.address"
        label={t('form.address')}
        placeholder={t('form.addressPlaceholder')}
        autoComplete="street-address"
        autoCapitalize="words"
      />
      <Controller
        control={control}
        name="location.provinceCode"
        render={({ field, fieldState }) => (
          <ProvinceField
            value={field.value}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
      <Controller
        control={control}
        name="location.coordinates"
        render={({ field, fieldState }) => (
          <CoordinateField
            value={field.value}
            provinceCode={provinceCode}
            errorMessage={fieldState.error?.message}
            onChange={field.onChange}
          />
        )}
      />
    </>
  )
}

interface ProfileTextFieldProps
  extends
    SectionFieldsProps,
    Omit<ComponentProps<typeof TextField>, 'value' | 'onChangeText'> {
  name: `details.${keyof ProfileFormValues['details']}` | 'location.address'
}

function ProfileTextField({
  control,
  name,
  ...fieldProps
}: ProfileTextFieldProps) {
  const { field, fieldState } = useController({ control, name })
  return (
    <TextField
      {...fieldProps}
      value={field.value}
      errorMessage={fieldState.error?.message}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
    />
  )
}
