import { useTranslation } from 'react-i18next'

import { formatAmountInWords } from '@src/lib/amount-in-words'
import {
  addCalendarDays,
  type CalendarDate,
  formatCalendarDate,
  formatDateTime,
  formatTime,
  getVietnamDate,
  type Instant,
  isInCurrentYear,
} from '@src/lib/dates'
import { formatMoney, formatNumber, formatSignedMoney } from '@src/lib/money'
import { useLanguageStore } from '@src/state/language-store'

/** The money and date formatters, bound to the current language. */
export function useFormatters() {
  const language = useLanguageStore(state => state.language)
  const { t } = useTranslation()

  function findRelativeDayName(date: CalendarDate): string | undefined {
    const today = getVietnamDate()
    if (date === today) return t('today')
    return date === addCalendarDays(today, -1) ? t('yesterday') : undefined
  }

  /** `Today, 09:12` or `8 Jan, 08:30` */
  function formatRelativeDateTime(instant: Instant): string {
    const date = getVietnamDate(instant)
    const style = isInCurrentYear(date) ? 'short' : 'full'
    const day =
      findRelativeDayName(date) ?? formatCalendarDate(date, language, style)
    return `${day}, ${formatTime(instant)}`
  }

  /** `Today` or `Friday, 8 January` */
  function formatDayHeader(date: CalendarDate): string {
    const style = isInCurrentYear(date) ? 'weekday' : 'weekdayWithYear'
    return (
      findRelativeDayName(date) ?? formatCalendarDate(date, language, style)
    )
  }

  return {
    language,
    formatNumber: (value: number) => formatNumber(value, language),
    formatMoney: (amount: number) => formatMoney(amount, language),
    formatSignedMoney: (amount: number) => formatSignedMoney(amount, language),
    formatAmountInWords: (amount: number) =>
      formatAmountInWords(amount, language),
    formatDate: (instant: Instant) =>
      formatCalendarDate(getVietnamDate(instant), language),
    formatDateTime: (instant: Instant) => formatDateTime(instant, language),
    formatTime,
    formatRelativeDateTime,
    formatDayHeader,
  }
}
