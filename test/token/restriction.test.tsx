import { screen } from '@testing-library/react-native'

import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildTokenStatus } from '@dev/fake-api/token'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { renderApp, renderWithProviders } from '@test/support/render'

test("the warning before a PIN reset states the server's limits", async () => {
  const resetRestriction = { hours: 48, amount: 500_000 }
  fakeApi.use(
    http.get('/token-devices/current', ({ response }) =>
      response(200).json(buildTokenStatus({ resetRestriction })),
    ),
  )

  await renderApp('/token/enrol?mode=reset')

  expect(await screen.findByText(/for 48 hours/)).toBeOnTheScreen()
  expect(screen.getByText(/up to 500,000/)).toBeOnTheScreen()
})

test('a cached status without the limits shows the notice without an amount', () => {
  const cachedStatus = {
    deviceId: 'device',
    lockedUntil: null,
    restrictedUntil: '2099-01-11T02:12:00Z',
  }

  renderWithProviders(<TokenRestrictionNotice tokenStatus={cachedStatus} />)

  expect(screen.getByText(/up to a limited total/)).toBeOnTheScreen()
})
