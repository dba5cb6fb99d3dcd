import {
  appendDigits,
  removeLastDigit,
  suggestAmounts,
} from '@src/lib/amount-input'
import { findAmountViolation } from '@src/lib/amount-limits'

const LIMITS = {
  minimum: 1_000,
  balance: 500_000,
  perTransaction: 2_000_000,
  remainingToday: 1_500_000,
  remainingThisMonth: 1_000_000,
}

describe('findAmountViolation', () => {
  test.each([1_000, 500_000])('accepts the boundary amount %i', amount => {
    expect(findAmountViolation(amount, LIMITS)).toBeUndefined()
  })

  test.each([
    [999, 'minimum', 1_000],
    [500_001, 'balance', 500_000],
    [1_000_001, 'remainingThisMonth', 1_000_000],
    [1_500_001, 'remainingToday', 1_500_000],
    [2_000_001, 'perTransaction', 2_000_000],
  ])('reports %i as a violation of %s', (amount, kind, limit) => {
    expect(findAmountViolation(amount, LIMITS)).toEqual({ kind, limit })
  })

  test('applies a bound of zero', () => {
    const violation = findAmountViolation(1_000, { minimum: 1_000, balance: 0 })

    expect(violation).toEqual({ kind: 'balance', limit: 0 })
  })
})

describe('keypad input', () => {
  test.each([
    [0, '000', 0],
    [0, '5', 5],
    [25, '000', 25_000],
    [99_999_999, '9', 999_999_999],
    [1_000_000, '000', 1_000_000],
  ])('%i followed by "%s" is %i', (amount, digits, expected) => {
    expect(appendDigits(amount, digits)).toBe(expected)
  })

  test('delete removes one digit', () => {
    expect(removeLastDigit(186_005)).toBe(18_600)
  })
})

describe('suggestAmounts', () => {
  test('completes a short amount with zeros, within the limits', () => {
    expect(suggestAmounts(25, LIMITS)).toEqual([25_000, 250_000])
  })

  test('offers common amounts before any input', () => {
    expect(suggestAmounts(0, LIMITS)).toEqual([50_000, 100_000, 200_000])
  })
})
