import { fireEvent, screen } from '@testing-library/react-native'

import type { MapViewProps } from '@src/adapters/map-view'
import { TileMapView } from '@src/components/map/tile-map-view'
import { renderWithProviders } from '@test/support/render'

const REGION = { center: { lat: 21.0245, lng: 105.8412 }, radiusKm: 3 }
const PINS = [
  { id: 'first', name: 'First', lat: 21.03, lng: 105.845 },
  { id: 'second', name: 'Second', lat: 21.031, lng: 105.845 },
  { id: 'distant', name: 'Distant', lat: 21.01, lng: 105.83 },
]
const CLUSTER_LABEL = '2 pharmacies close together'

function renderMap(props: Partial<MapViewProps> = {}) {
  renderWithProviders(
    <TileMapView region={REGION} ringCenter="user" pins={PINS} {...props} />,
  )
  fireEvent(screen.getByTestId('map-view'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 500 } },
  })
}

function pressButton(name: string) {
  fireEvent.press(screen.getByRole('button', { name }))
}

test('credits the data', () => {
  renderMap()

  expect(
    screen.getByText('© OpenStreetMap contributors · GeoNames'),
  ).toBeOnTheScreen()
})

test('reports a pressed pin', () => {
  const onPinPress = jest.fn()
  renderMap({ onPinPress })

  pressButton('Pin: Distant')

  expect(onPinPress).toHaveBeenCalledWith('distant')
})

test('pressing a cluster zooms in until it splits', () => {
  renderMap()

  pressButton(CLUSTER_LABEL)

  expect(screen.getByRole('button', { name: 'Pin: First' })).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: 'Pin: Second' })).toBeOnTheScreen()
})

test('the cluster that holds the selected pin is selected', () => {
  renderMap({ selectedPinId: 'second' })

  expect(
    screen.getByRole('button', { name: CLUSTER_LABEL, selected: true }),
  ).toBeOnTheScreen()
})

test('the reset button returns to the search area', () => {
  renderMap()
  pressButton(CLUSTER_LABEL)

  pressButton('Show the whole search area')

  expect(screen.getByRole('button', { name: CLUSTER_LABEL })).toBeOnTheScreen()
})

test('zooming in stops at the closest level', () => {
  renderMap()

  for (let pressCount = 0; pressCount < 5; pressCount++) pressButton('Zoom in')

  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeDisabled()
})
