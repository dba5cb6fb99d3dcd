import {
  findPreset,
  formatDateRange,
  getPresetRange,
} from '@src/lib/date-ranges'
import {
  formatCalendarDate,
  formatCountdown,
  formatDateTime,
  getVietnamDate,
} from '@src/lib/dates'

// 00:30 on 10 January in Vietnam, while it is still 9 January in UTC.
beforeEach(() => jest.useFakeTimers({ now: new Date('2027-01-09T17:30:00Z') }))
afterEach(() => jest.useRealTimers())

test('a day begins at 00:00 Vietnam time', () => {
  expect(getVietnamDate('2027-01-09T16:59:59Z')).toBe('2027-01-09')
  expect(getVietnamDate('2027-01-09T17:00:00Z')).toBe('2027-01-10')
})

test.each([
  ['vi', '10/01/2027 09:12'],
  ['en', '10 Jan 2027, 09:12'],
] as const)(
  'formats a timestamp in Vietnam time in %s',
  (language, expected) => {
    expect(formatDateTime('2027-01-10T02:12:45.123456Z', language)).toBe(
      expected,
    )
  },
)

test('names the weekday in Vietnamese', () => {
  expect(formatCalendarDate('2027-01-08', 'vi', 'weekday')).toBe(
    'Thứ Sáu, 08/01',
  )
})

test('pads the seconds of a countdown', () => {
  expect(formatCountdown(1745)).toBe('29:05')
})

describe('date ranges', () => {
  test.each([
    ['today', '2027-01-10', '2027-01-10'],
    ['yesterday', '2027-01-09', '2027-01-09'],
    ['last7Days', '2027-01-04', '2027-01-10'],
    ['thisMonth', '2027-01-01', '2027-01-10'],
    ['lastMonth', '2026-12-01', '2026-12-31'],
  ] as const)('%s runs from %s to %s', (preset, startDate, endDate) => {
    expect(getPresetRange(preset)).toEqual({ startDate, endDate })
  })

  test('a custom range matches no preset', () => {
    expect(
      findPreset({ startDate: '2027-01-02', endDate: '2027-01-05' }),
    ).toBeUndefined()
  })

  test('a range within this year omits the year', () => {
    expect(
      formatDateRange({ startDate: '2027-01-02', endDate: '2027-01-05' }, 'en'),
    ).toBe('2 Jan – 5 Jan')
  })

  test('a range that starts in an earlier year shows both years', () => {
    expect(
      formatDateRange({ startDate: '2026-12-30', endDate: '2027-01-05' }, 'vi'),
    ).toBe('30/12/2026 – 05/01/2027')
  })
})
