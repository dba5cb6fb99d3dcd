import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { format } from 'date-fns/format'
import { parseISO } from 'date-fns/parseISO'
import type { ReactElement } from 'react'
import { Platform } from 'react-native'

import { Chip } from '@src/components/chip'
import { type CalendarDate, formatCalendarDate } from '@src/lib/dates'
import { useLanguageStore } from '@src/state/language-store'
import { colors } from '@src/theme/colors'

export interface DatePickerProps {
  /** For screen readers. */
  label: string
  value: CalendarDate
  minimumDate?: CalendarDate
  maximumDate?: CalendarDate
  onChange: (date: CalendarDate) => void
}

/** Shows the date and opens the system calendar: a popover on iOS, a dialog on Android. */
export function NativeDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  const language = useLanguageStore(state => state.language)

  // Both conversions use the phone's time zone, so the day is the same wherever the phone is.
  const pickerProps = {
    mode: 'date' as const,
    value: parseISO(value),
    minimumDate: minimumDate ? parseISO(minimumDate) : undefined,
    maximumDate: maximumDate ? parseISO(maximumDate) : undefined,
    onValueChange: (_event: unknown, date: Date) =>
      onChange(format(date, 'yyyy-MM-dd')),
  }

  if (Platform.OS === 'android') {
    const formattedDate = formatCalendarDate(value, language)
    return (
      <Chip
        label={formattedDate}
        accessibilityLabel={`${label}: ${formattedDate}`}
        hasMenu
        onPress={() => DateTimePickerAndroid.open(pickerProps)}
      />
    )
  }

  return (
    <DateTimePicker
      {...pickerProps}
      accessibilityLabel={label}
      accentColor={colors.primary[500]}
      display="compact"
      locale={language}
      themeVariant="light"
    />
  )
}
