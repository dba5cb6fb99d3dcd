import type { TFunction } from 'i18next'
// Metro does not tree-shake, and the v4 entry bundles every locale.
import { z } from 'zod/v3'

import type { PharmacyProfile } from '@src/api/pharmacy'

import { extractDigits, formatPhone } from './identifiers'

export const PROFILE_SECTIONS = [
  'details',
  'location',
  'receivingAccount',
  'documents',
] as const

export type ProfileSection = (typeof PROFILE_SECTIONS)[number]

const MAX_NAME_LENGTH = 100
const MAX_OPENING_HOURS_LENGTH = 100
const MAX_ADDRESS_LENGTH = 200

/** The instant checks of the typed fields. The server repeats them and has the last word. */
export function createProfileSchema(t: TFunction<'pharmacy'>) {
  const createTextSchema = (limit: number) =>
    z.string().trim().max(limit, t('form.errors.tooLong', { limit }))

  return z.object({
    details: z.object({
      name: createTextSchema(MAX_NAME_LENGTH).min(1, t('form.errors.name')),
      contactPhone: z
        .string()
        .refine(
          phone =>
            phone.trim() === '' || /^\d{8,12}$/.test(extractDigits(phone)),
          t('form.errors.contactPhone'),
        ),
      openingHours: createTextSchema(MAX_OPENING_HOURS_LENGTH),
    }),
    location: z.object({
      address: createTextSchema(MAX_ADDRESS_LENGTH).min(
        1,
        t('form.errors.address'),
      ),
      provinceCode: z
        .string()
        .nullable()
        .refine(Boolean, t('form.errors.province')),
      coordinates: z
        .object({ lat: z.number(), lng: z.number() })
        .nullable()
        .refine(Boolean, t('form.errors.coordinates')),
    }),
  })
}

export type ProfileFormValues = z.infer<ReturnType<typeof createProfileSchema>>

export function getProfileFormValues(
  profile: PharmacyProfile | undefined,
): ProfileFormValues {
  const { details, location } = profile ?? {}
  return {
    details: {
      name: details?.name ?? '',
      contactPhone: formatPhone(details?.contactPhone ?? ''),
      openingHours: details?.openingHours ?? '',
    },
    location: {
      address: location?.address ?? '',
      provinceCode: location?.provinceCode ?? null,
      coordinates: location ? { lat: location.lat, lng: location.lng } : null,
    },
  }
}
