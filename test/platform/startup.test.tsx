import { fireEvent, screen } from '@testing-library/react-native'

import { createFakeAdapters } from '@test/fakes/adapters'
import { renderApp } from '@test/support/render'

test('an unknown link offers the way home', async () => {
  await renderApp('/no-such-page')

  expect(
    await screen.findByRole('button', { name: 'Go to my wallet' }),
  ).toBeOnTheScreen()
})

test('a rooted phone gets a warning that can be dismissed', async () => {
  const adapters = createFakeAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)
  await renderApp('/no-such-page', { adapters })

  fireEvent.press(await screen.findByRole('button', { name: 'I understand' }))

  expect(screen.queryByText("This phone isn't safe for payments")).toBeNull()
})
