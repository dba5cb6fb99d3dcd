import { screen } from '@testing-library/react-native'

import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildTokenStatus } from '@dev/fake-api/token'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'
import { PAY_BUTTON, scanFromHome } from '@test/pay/pay-helpers'
import { renderApp, renderWithProviders } from '@test/support/render'

function serveStatus(overrides: Parameters<typeof buildTokenStatus>[0]) {
  fakeApi.use(
    http.get('/token-devices/current', ({ response }) =>
      response(200).json(buildTokenStatus(overrides)),
    ),
  )
}

test('a restriction disables a top-up before the PIN is typed', async () => {
  serveStatus({ restrictedUntil: '2099-01-11T02:12:00Z' })

  await renderApp('/bank-card/top-up-review?amount=50000')

  await screen.findByText(/because your PIN was just reset/)
  expect(screen.getByRole('button', { name: /50,000/ })).toBeDisabled()
})

test('a restriction leaves a pharmacy payment enabled', async () => {
  serveStatus({ restrictedUntil: '2099-01-11T02:12:00Z' })

  await scanFromHome()

  await screen.findByText(/^Limited until/)
  expect(screen.getByRole('button', { name: PAY_BUTTON })).toBeEnabled()
})

test("the warning before a PIN reset states the server's limits", async () => {
  serveStatus({ resetRestriction: { hours: 48, amount: 500_000 } })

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
