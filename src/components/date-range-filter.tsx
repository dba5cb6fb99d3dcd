import Calendar from 'lucide-react-native/icons/calendar'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { useAdapters } from '@src/adapters/context'
import { useFormatters } from '@src/hooks/use-formatters'
import {
  DATE_RANGE_PRESETS,
  type DateRange,
  type DateRangePreset,
  findPreset,
  formatDateRange,
  getPresetRange,
} from '@src/lib/date-ranges'
import { getVietnamDate } from '@src/lib/dates'

import { Button } from './button'
import { Chip } from './chip'
import { OptionList } from './option-sheet'
import { Sheet } from './sheet'
import { Text } from './text'

type Period = DateRangePreset | 'allTime' | 'custom'

interface DateRangeFilterProps {
  /** Undefined means all time. */
  value: DateRange | undefined
  onChange: (range: DateRange | undefined) => void
  canBeAllTime?: boolean
}

/** A chip that opens a sheet of common periods and a custom range. */
export function DateRangeFilter({
  value,
  onChange,
  canBeAllTime = false,
}: DateRangeFilterProps) {
  const { t } = useTranslation()
  const { language } = useFormatters()
  const [step, setStep] = useState<'closed' | 'periods' | 'custom'>('closed')

  const period: Period = value ? (findPreset(value) ?? 'custom') : 'allTime'
  const label =
    value && period === 'custom'
      ? formatDateRange(value, language)
      : t(`dateRange.${period}`)
  const periods: Period[] = [
    ...(canBeAllTime ? (['allTime'] as const) : []),
    ...DATE_RANGE_PRESETS,
    'custom',
  ]

  function applyRange(range: DateRange | undefined) {
    setStep('closed')
    onChange(range)
  }

  function selectPeriod(nextPeriod: Period) {
    if (nextPeriod === 'custom') setStep('custom')
    else
      applyRange(
        nextPeriod === 'allTime' ? undefined : getPresetRange(nextPeriod),
      )
  }

  return (
    <>
      <Chip
        icon={Calendar}
        label={label}
        accessibilityLabel={t('dateRange.label', { range: label })}
        isSelected={canBeAllTime && value !== undefined}
        onPress={() => setStep('periods')}
      />
      <Sheet
        isOpen={step !== 'closed'}
        title={t('dateRange.title')}
        onClose={() => setStep('closed')}
      >
        {step === 'custom' ? (
          <CustomRangeForm
            initialRange={value ?? getPresetRange('thisMonth')}
            onApply={applyRange}
          />
        ) : (
          <OptionList
            options={periods.map(option => ({
              value: option,
              label: t(`dateRange.${option}`),
            }))}
            value={period}
            onChange={selectPeriod}
          />
        )}
      </Sheet>
    </>
  )
}

interface CustomRangeFormProps {
  initialRange: DateRange
  onApply: (range: DateRange) => void
}

function CustomRangeForm({ initialRange, onApply }: CustomRangeFormProps) {
  const { t } = useTranslation()
  const { DatePicker } = useAdapters()
  const [range, setRange] = useState(initialRange)

  function changeDate(field: keyof DateRange, date: string) {
    const nextRange = { ...range, [field]: date }
    // Moving one end past the other takes the other along, so the range is never reversed.
    setRange(
      nextRange.startDate <= nextRange.endDate
        ? nextRange
        : { startDate: date, endDate: date },
    )
  }

  return (
    <>
      {(['startDate', 'endDate'] as const).map(field => (
        <View
          key={field}
          className="min-h-12 flex-row items-center justify-between gap-4"
        >
          <Text weight="medium">{t(`dateRange.${field}`)}</Text>
          <DatePicker
            label={t(`dateRange.${field}`)}
            value={range[field]}
            maximumDate={getVietnamDate()}
            onChange={date => changeDate(field, date)}
          />
        </View>
      ))}
      <Button label={t('dateRange.apply')} onPress={() => onApply(range)} />
    </>
  )
}
