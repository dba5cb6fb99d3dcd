import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker'
import { fireEvent, render, screen } from '@testing-library/react-native'
import { Platform } from 'react-native'

import { NativeDatePicker } from '@src/adapters/date-picker'

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn() },
}))

/** Renders the adapter, opens the calendar and returns the props that the library received. */
function openCalendar(onChange = jest.fn()) {
  render(
    <NativeDatePicker
      label="From"
      value="2027-01-10"
      maximumDate="2027-01-31"
      onChange={onChange}
    />,
  )
  if (Platform.OS === 'ios')
    return screen.UNSAFE_getByType(DateTimePicker).props

  fireEvent.press(screen.getByRole('button', { name: 'From: 10 Jan 2027' }))
  return jest.mocked(DateTimePickerAndroid.open).mock.lastCall?.[0]
}

test("opens on the given day in the phone's time zone", () => {
  expect(openCalendar()).toMatchObject({
    value: new Date(2027, 0, 10),
    maximumDate: new Date(2027, 0, 31),
  })
})

test('reports the chosen day whatever its time', () => {
  const onChange = jest.fn()

  openCalendar(onChange)?.onValueChange({}, new Date(2027, 0, 5, 23, 59))

  expect(onChange).toHaveBeenCalledWith('2027-01-05')
})
