import type { Schemas } from '@src/api/types'

/** Bounds of one debit, in dong. An absent bound does not apply. */
export interface AmountLimits {
  minimum: number
  balance?: number
  perTransaction?: number
  remainingToday?: number
  remainingThisMonth?: number
}

export interface AmountViolation {
  kind: keyof AmountLimits
  limit: number
}

// The balance is last: a top-up cannot help an amount that is over a limit.
const UPPER_BOUNDS = [
  'perTransaction',
  'remainingToday',
  'remainingThisMonth',
  'balance',
] as const

export function getWalletLimits(wallet: Schemas['Wallet']): AmountLimits {
  return {
    minimum: wallet.minimumAmount,
    balance: wallet.balance,
    perTransaction: wallet.perTxLimit,
    remainingToday: Math.max(wallet.dailyLimit - wallet.usedToday, 0),
    remainingThisMonth: Math.max(wallet.monthlyLimit - wallet.usedThisMonth, 0),
  }
}

export function findAmountViolation(
  amount: number,
  limits: AmountLimits,
): AmountViolation | undefined {
  if (amount < limits.minimum) return { kind: 'minimum', limit: limits.minimum }
  for (const kind of UPPER_BOUNDS) {
    const limit = limits[kind]
    if (limit !== undefined && amount > limit) return { kind, limit }
  }
  return undefined
}
