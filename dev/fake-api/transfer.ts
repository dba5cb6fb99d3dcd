import type { Schemas } from '@src/api/types'

import { http } from './http'

export function buildRecipient(
  overrides: Partial<Schemas['Recipient']> = {},
): Schemas['Recipient'] {
  return {
    name: 'LE THI LAN',
    bankName: 'Vietcombank',
    recentAmounts: [],
    ...overrides,
  }
}

export function buildNationalIdStatus(
  overrides: Partial<Schemas['NationalIdStatus']> = {},
): Schemas['NationalIdStatus'] {
  return {
    status: 'none',
    lastDigits: null,
    submittedAt: null,
    rejectionReason: null,
    ...overrides,
  }
}

/** Every destination belongs to LE THI LAN, and the user's ID is not verified. */
export const transferHandlers = [
  http.get('/banks', ({ response }) =>
    response(200).json({
      items: [
        {
          bin: '970436',
          name: 'Vietcombank',
          monogram: 'VCB',
          vietnameseName: 'Ngân hàng Ngoại thương',
        },
        { bin: '970418', name: 'BIDV', monogram: 'BIDV', vietnameseName: null },
        {
          bin: '970428',
          name: 'Nam A Bank',
          monogram: 'NAB',
          vietnameseName: null,
        },
      ],
    }),
  ),
  http.post('/transfers/lookup', ({ response }) =>
    response(200).json(buildRecipient()),
  ),
  http.get('/transfers/recent-recipients', ({ response }) =>
    response(200).json({
      items: [
        {
          destType: 'bankAccount',
          destRef: '045100034821',
          destBankBin: '970436',
          name: 'LE THI LAN',
          bankName: 'Vietcombank',
        },
      ],
    }),
  ),
  http.get('/national-id', ({ response }) =>
    response(200).json(buildNationalIdStatus()),
  ),
]
