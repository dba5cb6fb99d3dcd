import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { createGate, http, replyWithError } from '@dev/fake-api/http'
import { buildNearbyPharmacy, createNearbyHandlers } from '@dev/fake-api/nearby'
import { fakeApi } from '@dev/fake-api/server'
import type { PositionResult } from '@src/adapters/location'
import { useMapStore } from '@src/state/map-store'
import { createFakeAdapters } from '@test/fakes/adapters'
import { changeAppState } from '@test/support/app-state'
import { renderApp } from '@test/support/render'

const NEAR = buildNearbyPharmacy()
const FAR = buildNearbyPharmacy({
  id: 'far',
  code: '10000016',
  name: 'Nhà thuốc Tâm Đức',
  distanceKm: 4.2,
})

beforeEach(() => {
  useMapStore.setState({ cityCode: null })
  fakeApi.use(...createNearbyHandlers([NEAR, FAR]))
})

function renderMapTab(position?: PositionResult | Promise<PositionResult>) {
  const adapters = createFakeAdapters()
  if (position)
    adapters.location.getCurrentPosition.mockImplementationOnce(
      async () => position,
    )
  return renderApp('/map', { adapters })
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

function getRegion() {
  return screen.getByTestId('map-view').props.region
}

describe('search', () => {
  test('starts with 3 km around the user', async () => {
    await renderMapTab()

    expect(await screen.findByText('1 pharmacy within 3 km')).toBeOnTheScreen()
    expect(screen.getByText('530 m')).toBeOnTheScreen()
    expect(getRegion()).toEqual({
      center: { lat: 21.029, lng: 105.852 },
      radiusKm: 3,
    })
  })

  test('a radius chip repeats the search', async () => {
    await renderMapTab()

    await pressButton('5 km')

    expect(await screen.findByText(FAR.name)).toBeOnTheScreen()
  })

  test('an empty result offers the next radius', async () => {
    fakeApi.use(...createNearbyHandlers([FAR]))
    await renderMapTab()

    await pressButton('Search within 5 km')

    expect(await screen.findByText(FAR.name)).toBeOnTheScreen()
  })

  test('an empty result at 10 km offers another province', async () => {
    fakeApi.use(...createNearbyHandlers([]))
    await renderMapTab()

    await pressButton('10 km')
    await pressButton('Choose another province')

    expect(screen.getByLabelText('Search by old or new name')).toBeOnTheScreen()
  })

  test('a refused search can be retried', async () => {
    fakeApi.use(
      http.get(
        '/pharmacies',
        () =>
          replyWithError(422, { code: 'invalid_request', message: 'Refused.' }),
        {
          once: true,
        },
      ),
    )
    await renderMapTab()

    await pressButton('Retry')

    expect(await screen.findByText(NEAR.name)).toBeOnTheScreen()
  })
})

describe('province', () => {
  test('the chosen city becomes the centre and is remembered', async () => {
    await renderMapTab({ status: 'denied' })

    await pressButton('Province or city: Hà Nội')
    fireEvent.changeText(
      screen.getByLabelText('Search by old or new name'),
      'pleiku',
    )
    await pressButton(/^Pleiku/)

    await screen.findByText(NEAR.name)
    expect(getRegion().center).toEqual({
      lat: expect.closeTo(13.98, 1),
      lng: expect.closeTo(108, 1),
    })
    expect(await AsyncStorage.getItem('map')).toContain('"cityCode":"64"')
  })

  test.each<[PositionResult, string]>([
    [{ status: 'denied' }, 'No location access'],
    [{ status: 'disabled' }, 'Location is off'],
    [{ status: 'timeout' }, "We couldn't find you"],
    [{ status: 'found', lat: 48.85, lng: 2.35 }, "You're outside Vietnam"],
  ])('%j switches to Province with a notice', async (position, notice) => {
    await renderMapTab(position)

    await screen.findByText(NEAR.name)
    expect(screen.getByText(notice)).toBeOnTheScreen()
    expect(
      screen.getByRole('tab', { name: 'Province', selected: true }),
    ).toBeOnTheScreen()
  })

  test('a late position does not undo the choice of Province', async () => {
    const gate = createGate()
    await renderMapTab(gate.opened.then(() => ({ status: 'timeout' })))

    fireEvent.press(await screen.findByRole('tab', { name: 'Province' }))
    await act(async () => gate.open())

    await screen.findByText(NEAR.name)
    expect(screen.queryByText("We couldn't find you")).toBeNull()
  })

  test('returning from the settings tries Near me again', async () => {
    const { adapters } = await renderMapTab({ status: 'denied' })

    await pressButton('Settings')
    changeAppState('active')

    await waitFor(() =>
      expect(screen.getByTestId('map-view').props.ringCenter).toBe('user'),
    )
    expect(adapters.openSettings).toHaveBeenCalled()
  })

  test('a denied permission is not requested again on foreground', async () => {
    const { adapters } = await renderMapTab({ status: 'denied' })
    await screen.findByText(NEAR.name)

    changeAppState('active')
    await act(() => jest.advanceTimersByTimeAsync(1_000))

    expect(adapters.location.getCurrentPosition).toHaveBeenCalledTimes(1)
  })
})

describe('selection', () => {
  test('a pin selects its row', async () => {
    await renderMapTab()

    await pressButton(`Pin: ${NEAR.name}`)

    expect(
      screen.getByRole('button', {
        name: /^Nhà thuốc Hồng Phúc/,
        selected: true,
      }),
    ).toBeOnTheScreen()
  })

  test('a row selects its pin and opens the details', async () => {
    const { getPathname } = await renderMapTab()

    fireEvent.press(await screen.findByText(NEAR.name))

    expect(await screen.findByText('530 m from you')).toBeOnTheScreen()
    expect(getPathname()).toBe(`/pharmacy-details/${NEAR.code}`)
    const [tabMap] = screen.getAllByTestId('map-view', {
      includeHiddenElements: true,
    })
    expect(tabMap.props.selectedPinId).toBe(NEAR.id)
  })
})
