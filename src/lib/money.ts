import type { Language } from '@src/i18n/language'

export const CURRENCY_SYMBOL = '₫'

const THOUSANDS_SEPARATORS: Record<Language, string> = { vi: '.', en: ',' }
const MINUS_SIGN = '−'
const NO_BREAK_SPACE = '\u00A0'

/** Formats an integer with thousands separators: `1.250.000` or `1,250,000`. */
export function formatNumber(value: number, language: Language): string {
  const digits = String(Math.abs(value)).replace(
    /\B(?=(\d{3})+$)/g,
    THOUSANDS_SEPARATORS[language],
  )
  return value < 0 ? MINUS_SIGN + digits : digits
}

/** Formats whole dong as `1.250.000 ₫`. The symbol never wraps onto its own line. */
export function formatMoney(amount: number, language: Language): string {
  return formatNumber(amount, language) + NO_BREAK_SPACE + CURRENCY_SYMBOL
}

/** Like `formatMoney`, with a plus sign before a positive amount. */
export function formatSignedMoney(amount: number, language: Language): string {
  return (amount > 0 ? '+' : '') + formatMoney(amount, language)
}
