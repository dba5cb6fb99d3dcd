import type { DateRange } from '@src/lib/date-ranges'

import { api } from './client'
import { getAuthorizedSource } from './transport'
import type { Schemas } from './types'

export type StaffPharmacy = Schemas['StaffPharmacy']
export type PharmacyProfile = Schemas['PharmacyProfile']
export type ProfileChange = Schemas['ProfileChange']
export type StaffMember = Schemas['StaffMember']
export type StaffRole = StaffMember['role']
export type PharmacySummary = Schemas['PharmacySummary']
export type PharmacyPayment = Schemas['PharmacyPayment']
export type PaymentSegment = Schemas['PaymentSegment']
export type PaymentTotals = Schemas['PaymentTotals']
export type PaymentRequest = Schemas['PaymentRequest']
export type PharmacyPayout = Schemas['PharmacyPayout']

const EXPORT_TIMEOUT_MS = 120_000

export function getDocumentImage(pharmacyId: string, uploadId: string) {
  return getAuthorizedSource(`/pharmacies/${pharmacyId}/documents/${uploadId}`)
}

export async function fetchPaymentsCsv(
  pharmacyId: string,
  dateRange: DateRange,
): Promise<Uint8Array<ArrayBuffer>> {
  // Read as text, the file would lose the byte order mark that Excel needs.
  const body: unknown = await api.get(
    '/pharmacies/{pharmacyId}/payments/export',
    {
      path: { pharmacyId },
      query: dateRange,
      responseType: 'arraybuffer',
      timeoutMs: EXPORT_TIMEOUT_MS,
    },
  )
  return new Uint8Array(body as ArrayBuffer)
}
