import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildNearbyPharmacy, createNearbyHandlers } from '@dev/fake-api/nearby'
import { buildQrHandler } from '@dev/fake-api/pay'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'

const PHARMACY = buildNearbyPharmacy()
const URL = `/pharmacy-details/${PHARMACY.code}`

beforeEach(() => fakeApi.use(...createNearbyHandlers([PHARMACY])))

test('shows the name, address, distance and accepted methods', async () => {
  await renderApp(`${URL}?distanceKm=1.14&cityCode=01`)

  await screen.findByText(PHARMACY.name)

  for (const text of [
    PHARMACY.address,
    '1.1 km from central Hà Nội',
    'Medivi wallet',
    'Health card',
    'Bank card',
  ]) {
    expect(screen.getByText(text)).toBeOnTheScreen()
  }
})

test('copies the address', async () => {
  const { adapters } = await renderApp(URL)

  fireEvent.press(await screen.findByRole('button', { name: 'Copy: Address' }))

  await waitFor(() =>
    expect(adapters.clipboard.copy).toHaveBeenCalledWith(PHARMACY.address),
  )
})

test("Pay opens the payment with the pharmacy's code", async () => {
  fakeApi.use(buildQrHandler())
  const { getPathname, getSearchParams } = await renderApp(URL)

  fireEvent.press(
    await screen.findByRole('button', { name: 'Pay this pharmacy' }),
  )

  await waitFor(() => expect(getPathname()).toBe('/pay'))
  expect(getSearchParams()).toMatchObject({ pharmacyCode: PHARMACY.code })
})

test('Pay is disabled offline', async () => {
  const { adapters } = await renderApp(URL)
  await screen.findByText(PHARMACY.name)

  act(() => adapters.network.setConnected(false))

  expect(
    screen.getByRole('button', { name: 'Pay this pharmacy' }),
  ).toBeDisabled()
})

test('a pharmacy that is not listed cannot be paid', async () => {
  await renderApp('/pharmacy-details/10000016')

  await screen.findByText("We couldn't find this item.")

  expect(screen.queryByRole('button', { name: 'Pay this pharmacy' })).toBeNull()
})
