import {
  fireEvent,
  screen,
  userEvent,
  waitFor,
} from '@testing-library/react-native'

import { Button } from '@src/components/button'
import { DateRangeFilter } from '@src/components/date-range-filter'
import { TextField } from '@src/components/text-field'
import { renderWithProviders } from '@test/support/render'

test('a loading button ignores presses', async () => {
  const onPress = jest.fn()
  renderWithProviders(<Button label="Save" isLoading onPress={onPress} />)

  await userEvent.press(screen.getByRole('button', { name: 'Save' }))

  expect(onPress).not.toHaveBeenCalled()
})

describe('TextField', () => {
  test("Paste passes on the clipboard's trimmed text", async () => {
    const onChangeText = jest.fn()
    const { adapters } = renderWithProviders(
      <TextField
        label="Account"
        value=""
        canPaste
        onChangeText={onChangeText}
      />,
    )
    await adapters.clipboard.copy(' 0451 0003\n')

    fireEvent.press(screen.getByRole('button', { name: 'Paste' }))

    await waitFor(() => expect(onChangeText).toHaveBeenCalledWith('0451 0003'))
  })

  test('Paste with an empty clipboard keeps the value and says why', async () => {
    const onChangeText = jest.fn()
    renderWithProviders(
      <TextField
        label="Account"
        value="0451"
        canPaste
        onChangeText={onChangeText}
      />,
    )

    fireEvent.press(screen.getByRole('button', { name: 'Paste' }))

    expect(await screen.findByText(/Nothing to paste/)).toBeOnTheScreen()
    expect(onChangeText).not.toHaveBeenCalled()
  })

  test('an error replaces the hint', () => {
    renderWithProviders(
      <TextField
        label="Account"
        value=""
        hint="Up to 19 digits"
        errorMessage="Too long"
        onChangeText={jest.fn()}
      />,
    )

    expect(screen.getByRole('alert')).toHaveTextContent('Too long')
    expect(screen.queryByText('Up to 19 digits')).not.toBeOnTheScreen()
  })
})

describe('DateRangeFilter', () => {
  function applyStartDate(startDate: string) {
    const onChange = jest.fn()
    renderWithProviders(
      <DateRangeFilter
        value={{ startDate: '2025-03-01', endDate: '2025-03-10' }}
        onChange={onChange}
      />,
    )
    fireEvent.press(screen.getByRole('button', { name: /^Period/ }))
    fireEvent.press(screen.getByRole('radio', { name: 'Choose dates' }))
    fireEvent.changeText(screen.getByLabelText('From'), startDate)
    fireEvent.press(screen.getByRole('button', { name: 'Apply' }))
    return onChange
  }

  test('applies a custom range', () => {
    expect(applyStartDate('2025-03-05')).toHaveBeenCalledWith({
      startDate: '2025-03-05',
      endDate: '2025-03-10',
    })
  })

  test('a start after the end moves the end', () => {
    expect(applyStartDate('2025-03-20')).toHaveBeenCalledWith({
      startDate: '2025-03-20',
      endDate: '2025-03-20',
    })
  })
})
