import type { Language } from '@src/i18n/language'

import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  getVietnamDate,
  isInCurrentYear,
} from './dates'

/** Both ends are inclusive. */
export interface DateRange {
  startDate: CalendarDate
  endDate: CalendarDate
}

export const DATE_RANGE_PRESETS = [
  'today',
  'yesterday',
  'last7Days',
  'thisMonth',
  'lastMonth',
] as const

export type DateRangePreset = (typeof DATE_RANGE_PRESETS)[number]

function getMonthStart(date: CalendarDate): CalendarDate {
  return `${date.slice(0, 7)}-01`
}

export function getPresetRange(preset: DateRangePreset): DateRange {
  const today = getVietnamDate()
  switch (preset) {
    case 'today':
      return { startDate: today, endDate: today }
    case 'yesterday': {
      const yesterday = addCalendarDays(today, -1)
      return { startDate: yesterday, endDate: yesterday }
    }
    case 'last7Days':
      return { startDate: addCalendarDays(today, -6), endDate: today }
    case 'thisMonth':
      return { startDate: getMonthStart(today), endDate: today }
    case 'lastMonth': {
      const endDate = addCalendarDays(getMonthStart(today), -1)
      return { startDate: getMonthStart(endDate), endDate }
    }
  }
}

export function findPreset(range: DateRange): DateRangePreset | undefined {
  return DATE_RANGE_PRESETS.find(preset => {
    const { startDate, endDate } = getPresetRange(preset)
    return startDate === range.startDate && endDate === range.endDate
  })
}

/** `1 Jan – 10 Jan`. The years appear unless both dates are in the current one. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  language: Language,
): string {
  const style = [startDate, endDate].every(isInCurrentYear) ? 'short' : 'full'
  const start = formatCalendarDate(startDate, language, style)
  const end = formatCalendarDate(endDate, language, style)
  return startDate === endDate ? start : `${start} – ${end}`
}
