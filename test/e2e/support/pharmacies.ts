import { randomInt } from 'node:crypto'
import { readFileSync } from 'node:fs'

import type { Page } from '@playwright/test'

import type { Schemas } from '@src/api/types'

import type { AppDriver } from './app-driver'
import { createCustomer, type Customer, runOperatorSql } from './backend'

export const PHOTO_FILE = {
  name: 'licence.png',
  mimeType: 'image/png',
  buffer: readFileSync('src/assets/app-icon/icon.png'),
}

export type Pharmacy = Schemas['StaffPharmacy']

async function uploadPhoto(customer: Customer): Promise<string> {
  const form = new FormData()
  form.append('file', new Blob([PHOTO_FILE.buffer]), PHOTO_FILE.name)
  return (await customer.post<{ id: string }>('/uploads', form)).id
}

/** Registers a pending pharmacy, far from the seeded ones that the map tests count. */
export async function registerPharmacy(
  owner: Customer,
  name = 'Nhà thuốc Sen Biếc',
): Promise<Pharmacy> {
  return owner.post<Pharmacy>('/pharmacies', {
    details: { name },
    location: {
      address: '15 Trần Phú, Bảo Lộc',
      provinceCode: '68',
      lat: 11.548,
      lng: 107.807,
    },
    receivingAccount: {
      bankBin: '970436',
      accountNo: `0071${randomInt(1e6, 1e7)}88`,
    },
    documents: {
      bizRegImageId: await uploadPhoto(owner),
      licenceImageId: await uploadPhoto(owner),
    },
  })
}

/** Approves the pending revision, or rejects it when `rejectionReason` is given. */
export async function reviewPharmacy(
  code: string,
  rejectionReason?: string,
): Promise<void> {
  const call = rejectionReason
    ? `reject_pharmacy(revision_id, '${rejectionReason}')`
    : 'approve_pharmacy(revision_id)'
  await runOperatorSql(
    `SELECT operator.${call} FROM operator.pending_pharmacy_revisions WHERE pharmacy_code = '${code}'`,
  )
}

export async function createApprovedPharmacy(): Promise<{
  owner: Customer
  pharmacy: Pharmacy
}> {
  const owner = await createCustomer({ fullName: 'Lê Hồng Phúc' })
  const pharmacy = await registerPharmacy(owner)
  await reviewPharmacy(pharmacy.code)
  return { owner, pharmacy }
}

/** Creates a customer who can afford `amount`, and returns the function that makes the payment. */
export async function preparePayment(pharmacy: Pharmacy, amount: number) {
  const payer = await createCustomer({ balance: amount })
  return (fields: { note?: string; qrPayload?: string } = {}) =>
    payer.post<Schemas['Transaction']>('/payments', {
      pharmacyCode: pharmacy.code,
      amount,
      confirmation: payer.getConfirmation(),
      ...fields,
    })
}

export async function payPharmacy(
  pharmacy: Pharmacy,
  amount: number,
  fields?: { note?: string; qrPayload?: string },
) {
  return (await preparePayment(pharmacy, amount))(fields)
}

/** Taps the option that opens the photo library, and picks `file` in the browser's dialog. */
export async function choosePhoto(
  page: Page,
  app: AppDriver,
  optionLabel: string,
  file = PHOTO_FILE,
): Promise<void> {
  const chooser = page.waitForEvent('filechooser')
  await app.tap(optionLabel)
  await (await chooser).setFiles(file)
}
