import type { Language } from '@src/i18n/language'

const DECIMAL_SEPARATORS: Record<Language, string> = { vi: ',', en: '.' }

/** `530 m` below one kilometre; otherwise `1.1 km`, or `3 km` for a whole number. */
export function formatDistance(distanceKm: number, language: Language): string {
  const meters = Math.round(distanceKm * 100) * 10
  if (meters < 1000) return `${meters}\u00A0m`

  const kilometers = String(Math.round(distanceKm * 10) / 10)
  return `${kilometers.replace('.', DECIMAL_SEPARATORS[language])}\u00A0km`
}
