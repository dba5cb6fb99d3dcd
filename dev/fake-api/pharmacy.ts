import type { Complaint } from '@src/api/complaints'
import type {
  PaymentRequest,
  PharmacyPayment,
  PharmacyPayout,
  PharmacyProfile,
  PharmacySummary,
  StaffMember,
  StaffPharmacy,
} from '@src/api/pharmacy'

import { http } from './http'

export const PHARMACY_ID = '7c1f0a52-3b1e-4d55-9a61-0d6f5b0e1a01'
export const UPLOAD_ID = '7c1f0a52-3b1e-4d55-9a61-0d6f5b0e1a02'

const CREATED_AT = '2027-01-08T02:12:00Z'
const ACCOUNT = {
  bankBin: '970436',
  bankName: 'Vietcombank',
  accountNo: '0011002345678',
  holderName: 'LE HONG PHUC',
}

export function buildStaffPharmacy(
  overrides: Partial<StaffPharmacy> = {},
): StaffPharmacy {
  return {
    id: PHARMACY_ID,
    code: '10000008',
    name: 'Nhà thuốc Hồng Phúc',
    address: '42 Hàng Bông, Hoàn Kiếm',
    status: 'approved',
    ...overrides,
  }
}

export function buildProfile(
  overrides: Partial<PharmacyProfile> = {},
): PharmacyProfile {
  const { id, code, name, address, status } = buildStaffPharmacy()
  return {
    id,
    code,
    status,
    suspensionReason: null,
    role: 'owner',
    qrPayload: `medivi://pay?pharmacy=${code}`,
    approvedName: name,
    approvedAccount: ACCOUNT,
    review: null,
    details: { name, contactPhone: null, openingHours: null },
    location: { address, provinceCode: '01', lat: 21.0303, lng: 105.8478 },
    receivingAccount: ACCOUNT,
    documents: { bizRegImageId: UPLOAD_ID, licenceImageId: UPLOAD_ID },
    ...overrides,
  }
}

export function buildPharmacyPayment(
  overrides: Partial<PharmacyPayment> = {},
): PharmacyPayment {
  return {
    id: 'payment-1',
    reference: '7K4M-92QD',
    amount: 186_000,
    source: 'wallet',
    status: 'success',
    payerName: 'NG*** HƯỜNG',
    payerDetail: '•••• 7735',
    note: '',
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function buildSummary(
  overrides: Partial<PharmacySummary> = {},
): PharmacySummary {
  return {
    today: { amount: 4_812_500, count: 23 },
    balance: 5_000_000,
    recentPayments: [],
    liveUrl: 'ws://live.medivi.test',
    minimumAmount: 1000,
    maximumAmount: 10_000_000,
    ...overrides,
  }
}

export function buildPaymentRequest(
  overrides: Partial<PaymentRequest> = {},
): PaymentRequest {
  return {
    id: 'request-1',
    amount: 186_000,
    note: '',
    status: 'open',
    qrPayload: 'medivi://pay?request=request-1',
    expiresAt: new Date(Date.now() + 300_000).toISOString(),
    payment: null,
    ...overrides,
  }
}

export function buildPayout(
  overrides: Partial<PharmacyPayout> = {},
): PharmacyPayout {
  return {
    id: 'payout-1',
    reference: 'C8TR-41HX',
    businessDate: '2027-01-07',
    amount: 3_250_000,
    status: 'success',
    bankName: ACCOUNT.bankName,
    accountNo: ACCOUNT.accountNo,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export function buildComplaint(overrides: Partial<Complaint> = {}): Complaint {
  return {
    id: 'complaint-1',
    text: 'The payout has not arrived.',
    transactionId: null,
    photoId: null,
    status: 'open',
    reply: null,
    createdAt: CREATED_AT,
    ...overrides,
  }
}

export const STAFF_MEMBERS: StaffMember[] = [
  { id: 'staff-1', phone: '+84912345678', role: 'owner', isCurrentUser: true },
  {
    id: 'staff-2',
    phone: '+84903333444',
    role: 'accountant',
    isCurrentUser: false,
  },
]

export function replyWithPharmacies(...items: StaffPharmacy[]) {
  return http.get('/me/pharmacies', ({ response }) =>
    response(200).json({ items }),
  )
}

export function replyWithProfile(overrides: Partial<PharmacyProfile> = {}) {
  return http.get('/pharmacies/{pharmacyId}/profile', ({ response }) =>
    response(200).json(buildProfile(overrides)),
  )
}

export function replyWithSummary(overrides: Partial<PharmacySummary> = {}) {
  return http.get('/pharmacies/{pharmacyId}/summary', ({ response }) =>
    response(200).json(buildSummary(overrides)),
  )
}

export function replyWithPayments(...items: PharmacyPayment[]) {
  return http.get('/pharmacies/{pharmacyId}/payments', ({ response }) =>
    response(200).json({ items, nextCursor: null }),
  )
}

export function replyWithPaymentRequest(
  overrides: Partial<PaymentRequest> = {},
) {
  return http.get(
    '/pharmacies/{pharmacyId}/payment-requests/{requestId}',
    ({ response }) => response(200).json(buildPaymentRequest(overrides)),
  )
}

/** The user is staff of no pharmacy until a test uses `replyWithPharmacies`. */
export const pharmacyHandlers = [
  replyWithPharmacies(),
  replyWithProfile(),
  replyWithSummary(),
  replyWithPayments(buildPharmacyPayment()),
  replyWithPaymentRequest(),
  http.get('/pharmacies/{pharmacyId}/payments/totals', ({ response }) =>
    response(200).json({ amount: 186_000, count: 1 }),
  ),
  http.get(
    '/pharmacies/{pharmacyId}/payments/{transactionId}',
    ({ response }) => response(200).json(buildPharmacyPayment()),
  ),
  http.get('/pharmacies/{pharmacyId}/payouts', ({ response }) =>
    response(200).json({ items: [buildPayout()], nextCursor: null }),
  ),
  http.get('/pharmacies/{pharmacyId}/staff', ({ response }) =>
    response(200).json({ items: STAFF_MEMBERS }),
  ),
  http.get('/pharmacies/{pharmacyId}/complaints', ({ response }) =>
    response(200).json({ items: [buildComplaint()], nextCursor: null }),
  ),
  http.get(
    '/pharmacies/{pharmacyId}/complaints/{complaintId}',
    ({ response }) => response(200).json(buildComplaint()),
  ),
  http.post('/pharmacies/{pharmacyId}/payment-requests', ({ response }) =>
    response(200).json(buildPaymentRequest()),
  ),
  http.post('/uploads', ({ response }) =>
    response(200).json({ id: UPLOAD_ID }),
  ),
]
