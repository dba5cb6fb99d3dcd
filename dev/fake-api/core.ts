import type { Schemas } from '@src/api/types'

import { http } from './http'

type User = Schemas['User']
type Wallet = Schemas['Wallet']
type Transaction = Schemas['Transaction']

export function buildUser(overrides: Partial<User> = {}): User {
  return {
    id: '0b0e7c1a-5d0c-4f6e-9a51-3c2f8d7e6b01',
    phone: '+84912345678',
    fullName: 'Nguyễn Thị Hường',
    language: 'en',
    createdAt: '2027-01-01T02:00:00Z',
    ...overrides,
  }
}

export function buildWallet(overrides: Partial<Wallet> = {}): Wallet {
  return {
    id: '6f1d2b3c-8e4a-4b7d-a0c9-5e6f7a8b9c02',
    accountNo: '6820417735',
    holderName: 'Nguyễn Thị Hường',
    balance: 1_250_000,
    perTxLimit: 10_000_000,
    dailyLimit: 20_000_000,
    monthlyLimit: 100_000_000,
    usedToday: 0,
    usedThisMonth: 0,
    minimumAmount: 1_000,
    status: 'active',
    ...overrides,
  }
}

export function buildTransaction(
  overrides: Partial<Transaction> = {},
): Transaction {
  return {
    id: 'c4a9e2f7-1b3d-4c58-8e60-7d9f0a1b2c03',
    reference: '7K4M-92QD',
    type: 'pay',
    source: 'wallet',
    sourceRef: '6820417735',
    destType: 'pharmacy',
    destRef: '10000008',
    destBankBin: null,
    pharmacyId: null,
    amount: 186_000,
    fee: 0,
    note: '',
    status: 'success',
    direction: 'out',
    counterpartyName: 'Nhà thuốc Hồng Phúc',
    counterpartyDetail: null,
    balanceAfter: null,
    gatewayRef: null,
    failureReason: null,
    expiresAt: null,
    createdAt: '2027-01-10T02:12:00Z',
    ...overrides,
  }
}

/** A customer with money in the wallet and no history. */
export const coreHandlers = [
  http.get('/health', ({ response }) => response(200).json({ status: 'ok' })),
  http.post('/auth/sign-out', ({ response }) => response(204).empty()),
  http.get('/me', ({ response }) => response(200).json(buildUser())),
  http.patch('/me', ({ response }) => response(200).json(buildUser())),
  http.get('/wallet', ({ response }) => response(200).json(buildWallet())),
  http.get('/wallet/top-up', ({ response }) =>
    response(200).json({
      bankBin: '970436',
      bankName: 'Vietcombank',
      accountNo: '0011004455667',
      holderName: 'CONG TY MEDIVI',
      transferNote: buildWallet().accountNo,
      qrPayload: '00020101021138',
    }),
  ),
  http.get('/transactions', ({ response }) =>
    response(200).json({ items: [], nextCursor: null }),
  ),
  http.get('/transactions/totals', ({ response }) =>
    response(200).json({ moneyIn: 0, moneyOut: 0, creditCount: 0 }),
  ),
  http.get('/transactions/{id}', ({ params, response }) =>
    response(200).json(buildTransaction({ id: params.id })),
  ),
]
