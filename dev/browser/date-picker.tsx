import type { ReactElement } from 'react'

import type { DatePickerProps } from '@src/adapters/date-picker'

export function BrowserDatePicker({
  label,
  value,
  minimumDate,
  maximumDate,
  onChange,
}: DatePickerProps): ReactElement {
  return (
    <input
      type="date"
      className="preview-date"
      aria-label={label}
      value={value}
      min={minimumDate}
      max={maximumDate}
      onChange={({ target }) => {
        if (target.value && target.validity.valid) onChange(target.value)
      }}
    />
  )
}
