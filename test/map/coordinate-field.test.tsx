import { fireEvent, screen } from '@testing-library/react-native'

import { CoordinateField } from '@src/components/map/coordinate-field'
import { ProvinceField } from '@src/components/map/province-field'
import { renderWithProviders } from '@test/support/render'

function pressButton(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }))
}

function openPicker(provinceCode?: string) {
  const onChange = jest.fn()
  const { adapters } = renderWithProviders(
    <CoordinateField
      value={null}
      provinceCode={provinceCode}
      onChange={onChange}
    />,
  )
  pressButton(/^Location on the map/)
  return { adapters, onChange }
}

test("the picker opens on the province's centre", () => {
  openPicker('48')

  expect(screen.getByTestId('map-view').props.region.center).toEqual({
    lat: expect.closeTo(16.07, 1),
    lng: expect.closeTo(108.22, 1),
  })
})

test('the default centre is never saved as the position', () => {
  const { onChange } = openPicker()

  pressButton('Use this location')

  expect(
    screen.getByText(/drag the map or enter coordinates first/),
  ).toBeOnTheScreen()
  expect(onChange).not.toHaveBeenCalled()
})

test('dragging the map picks its centre', () => {
  const { onChange } = openPicker()

  fireEvent(screen.getByTestId('map-view'), 'centerChange', {
    lat: 21.030004,
    lng: 105.85,
  })
  pressButton('Use this location')

  expect(onChange).toHaveBeenCalledWith({ lat: 21.03, lng: 105.85 })
})

test('typed coordinates move the map', () => {
  openPicker()

  fireEvent.changeText(
    screen.getByLabelText('Coordinates'),
    '10,7769, 106,7009',
  )

  expect(screen.getByTestId('map-view').props.region.center).toEqual({
    lat: 10.7769,
    lng: 106.7009,
  })
})

test('coordinates outside Vietnam are refused and kept in the field', () => {
  const { onChange } = openPicker()

  fireEvent.changeText(screen.getByLabelText('Coordinates'), '48.85, 2.35')
  pressButton('Use this location')

  expect(
    screen.getByText('These coordinates are outside Vietnam.'),
  ).toBeOnTheScreen()
  expect(screen.getByDisplayValue('48.85, 2.35')).toBeOnTheScreen()
  expect(onChange).not.toHaveBeenCalled()
})

test("Use my location picks the phone's position", async () => {
  const { onChange } = openPicker()

  pressButton('Use my location')
  await screen.findByDisplayValue('21.02850, 105.85220')
  pressButton('Use this location')

  expect(onChange).toHaveBeenCalledWith({ lat: 21.0285, lng: 105.8522 })
})

test('a denied location offers the other ways', async () => {
  const { adapters } = openPicker()
  adapters.location.getCurrentPosition.mockResolvedValue({ status: 'denied' })

  pressButton('Use my location')

  expect(
    await screen.findByText('Paste the coordinates or drag the map instead.'),
  ).toBeOnTheScreen()
})

test("the province field finds a province by a former province's name", () => {
  const onChange = jest.fn()
  renderWithProviders(<ProvinceField value={null} onChange={onChange} />)
  pressButton(/^Province or city/)

  fireEvent.changeText(
    screen.getByLabelText('Search by old or new name'),
    'quang nam',
  )
  fireEvent.press(screen.getByText('Đà Nẵng'))

  expect(onChange).toHaveBeenCalledWith('48')
})
