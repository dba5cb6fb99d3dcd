import { type AmountLimits, findAmountViolation } from '@src/lib/amount-limits'

const MAX_AMOUNT = 999_999_999
const DEFAULT_SUGGESTIONS = [50_000, 100_000, 200_000]
const SUGGESTION_MULTIPLIERS = [1_000, 10_000, 100_000]

/** Appends keypad `digits`; input that would pass nine digits is ignored. */
export function appendDigits(amount: number, digits: string): number {
  const appended = Number(`${amount}${digits}`)
  return appended > MAX_AMOUNT ? amount : appended
}

/** Reads an amount from a route parameter; anything but one to nine digits gives 0. */
export function parseAmount(text = ''): number {
  return /^\d{1,9}$/.test(text) ? Number(text) : 0
}

export function removeLastDigit(amount: number): number {
  return Math.floor(amount / 10)
}

/** Completes a short `amount` with zeros (25 to 25,000), within `limits`. */
export function suggestAmounts(
  amount: number,
  limits: AmountLimits,
  defaults = DEFAULT_SUGGESTIONS,
): number[] {
  const candidates =
    amount > 0 && amount < 1_000
      ? SUGGESTION_MULTIPLIERS.map(multiplier => amount * multiplier)
      : defaults
  return candidates.filter(candidate => !findAmountViolation(candidate, limits))
}
