import { addDays } from 'date-fns/addDays'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import { vi } from 'date-fns/locale/vi'

import type { Language } from '@src/i18n/language'

/** An ISO 8601 timestamp with an offset, epoch milliseconds, or a Date. */
export type Instant = string | number | Date

/** A day in Vietnam, as `yyyy-MM-dd`. */
export type CalendarDate = string

// Vietnam has no daylight saving time, so a fixed offset replaces Intl's time zone data.
const VIETNAM_OFFSET_MS = 7 * 60 * 60 * 1000

const DATE_PATTERNS = {
  full: { en: 'd MMM yyyy', vi: 'dd/MM/yyyy' },
  short: { en: 'd MMM', vi: 'dd/MM' },
  weekday: { en: 'EEEE, d MMMM', vi: 'EEEE, dd/MM' },
  weekdayWithYear: { en: 'EEEE, d MMMM yyyy', vi: 'EEEE, dd/MM/yyyy' },
} satisfies Record<string, Record<Language, string>>

export type DateStyle = keyof typeof DATE_PATTERNS

function toVietnamIsoString(instant: Instant): string {
  return new Date(new Date(instant).getTime() + VIETNAM_OFFSET_MS).toISOString()
}

export function getVietnamDate(instant: Instant = Date.now()): CalendarDate {
  return toVietnamIsoString(instant).slice(0, 10)
}

export function addCalendarDays(
  date: CalendarDate,
  dayCount: number,
): CalendarDate {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd')
}

export function isInCurrentYear(date: CalendarDate): boolean {
  return date.slice(0, 4) === getVietnamDate().slice(0, 4)
}

export function formatCalendarDate(
  date: CalendarDate,
  language: Language,
  style: DateStyle = 'full',
): string {
  return format(parseISO(date), DATE_PATTERNS[style][language], {
    locale: language === 'vi' ? vi : undefined,
  })
}

/** `09:12`, in Vietnam time. */
export function formatTime(instant: Instant): string {
  return toVietnamIsoString(instant).slice(11, 16)
}

/** `10/01/2027 09:12` or `10 Jan 2027, 09:12`, in Vietnam time. */
export function formatDateTime(instant: Instant, language: Language): string {
  const date = formatCalendarDate(getVietnamDate(instant), language)
  return `${date}${language === 'en' ? ',' : ''} ${formatTime(instant)}`
}

/** `29:05` for 1,745 seconds. */
export function formatCountdown(totalSeconds: number): string {
  const seconds = String(totalSeconds % 60).padStart(2, '0')
  return `${Math.floor(totalSeconds / 60)}:${seconds}`
}
