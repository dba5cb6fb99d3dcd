import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import { buildUser } from '@dev/fake-api/core'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'

function serveEditableUser() {
  const user = buildUser({ language: 'en' })
  fakeApi.use(
    http.get('/me', ({ response }) => response(200).json(user)),
    http.patch('/me', async ({ request, response }) =>
      response(200).json(Object.assign(user, await request.json())),
    ),
  )
  return user
}

test("More shows the user's name and phone number", async () => {
  await renderApp('/more')

  expect(await screen.findByText('Nguyễn Thị Hường')).toBeOnTheScreen()
  expect(screen.getByText('0912 345 678')).toBeOnTheScreen()
})

test('a chosen language applies at once and is stored on the server', async () => {
  const user = serveEditableUser()
  await renderApp('/language')

  fireEvent.press(await screen.findByRole('radio', { name: 'Tiếng Việt' }))

  expect(
    await screen.findByRole('heading', { name: 'Ngôn ngữ' }),
  ).toBeOnTheScreen()
  await waitFor(() => expect(user.language).toBe('vi'))
})

test('a language chosen offline is stored on reconnection', async () => {
  const user = serveEditableUser()
  const { adapters } = await renderApp('/more')
  await screen.findByText('0912 345 678')
  fireEvent.press(screen.getByText('Language'))
  const option = await screen.findByRole('radio', { name: 'Tiếng Việt' })
  act(() => adapters.network.setConnected(false))
  fireEvent.press(option)

  act(() => adapters.network.setConnected(true))

  await waitFor(() => expect(user.language).toBe('vi'))
})

test('cancelling the sign-out question keeps the session', async () => {
  const { getPathname } = await renderApp('/more')
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }))

  fireEvent.press(screen.getByRole('button', { name: 'Cancel' }))

  expect(screen.queryByText('Sign out of Medivi?')).not.toBeOnTheScreen()
  expect(getPathname()).toBe('/more')
})

test('confirming the sign-out returns to sign-in', async () => {
  await renderApp('/more')
  fireEvent.press(await screen.findByRole('button', { name: 'Sign out' }))

  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' })[1])

  expect(await screen.findByLabelText('Phone number')).toBeOnTheScreen()
})
