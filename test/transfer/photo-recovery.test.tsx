import { act, screen } from '@testing-library/react-native'

import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { useRecoveredPhotoStore } from '@src/state/recovered-photo'
import { useSessionStore } from '@src/state/session-store'
import { createFakeAdapters } from '@test/fakes/adapters'
import { FAKE_PHOTO } from '@test/fakes/photo-picker'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

const RECOVERED_PHOTO_BUTTON = 'Use the photo that was kept'

async function launchWithRecoveredPhoto() {
  const adapters = createFakeAdapters()
  adapters.photoPicker.recoverPhoto.mockResolvedValue(FAKE_PHOTO)
  await renderApp('/profile/verify-id', { adapters })
  await screen.findByText(/The photo was kept/)
}

test('a photo from before a restart can be attached once', async () => {
  fakeApi.use(
    http.post('/uploads', ({ response }) => response(200).json({ id: 'id' })),
  )
  await launchWithRecoveredPhoto()

  await pressButton(/^Add a photo/)
  await pressButton(RECOVERED_PHOTO_BUTTON)

  await screen.findByText('Uploaded')
  await pressButton(/^Replace/)
  expect(screen.queryByText(RECOVERED_PHOTO_BUTTON)).toBeNull()
})

test('a sign-out discards the recovered photo', async () => {
  await launchWithRecoveredPhoto()

  await act(async () => useSessionStore.setState({ session: null }))

  expect(useRecoveredPhotoStore.getState().photo).toBeUndefined()
})
