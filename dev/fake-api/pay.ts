import type { PayablePharmacy } from '@src/state/pay-flow'
import type { Schemas } from '@src/api/types'

import { http } from './http'

export function buildPayablePharmacy(
  overrides: Partial<PayablePharmacy> = {},
): PayablePharmacy {
  return {
    id: '9a3f5c71-2e8b-4d60-b7a4-1c6d8e0f2a05',
    code: '10000008',
    name: 'Nhà thuốc Hồng Phúc',
    address: '42 Hàng Bông, Hoàn Kiếm, Hà Nội',
    recentAmounts: [],
    ...overrides,
  }
}

/** Resolves every code to one pharmacy and a fixed amount, unless `overrides` says otherwise. */
export function buildQrHandler(
  overrides: Partial<Schemas['QrResolution']> = {},
) {
  return http.post('/qr/resolve', ({ response }) =>
    response(200).json({
      kind: 'pharmacy',
      amount: 186_000,
      note: null,
      pharmacies: [buildPayablePharmacy()],
      bankBin: null,
      accountNo: null,
      cardNo: null,
      ...overrides,
    }),
  )
}
