import { act, fireEvent, screen } from '@testing-library/react-native'
import { router } from 'expo-router'

import { buildGuide, buildNewsItem } from '@dev/fake-api/content'
import { dropConnection, http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { advanceTime } from '@test/pay/pay-helpers'
import { renderApp, restartApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

test('pharmacy guides are listed under their own segment', async () => {
  const pharmacyGuide = buildGuide({
    id: 'other',
    slug: 'payouts',
    audience: 'pharmacy',
    title: 'Get paid',
  })
  fakeApi.use(
    http.get('/guides', ({ response }) =>
      response(200).json({ items: [buildGuide(), pharmacyGuide] }),
    ),
  )
  await renderApp('/guides')
  await screen.findByText('Top up your wallet')

  fireEvent.press(screen.getByRole('tab', { name: 'For pharmacies' }))

  expect(screen.getByText('Get paid')).toBeOnTheScreen()
  expect(screen.queryByText('Top up your wallet')).toBeNull()
})

test.each([
  ['/guides', buildGuide().title, 'Scan the code.'],
  ['/news', buildNewsItem().title, 'Find them on the map.'],
] as const)(
  'an article of %s that was only listed is readable offline after a restart',
  async (path, title, bodyLine) => {
    const { adapters } = await renderApp(path)
    await screen.findByText(title)
    await advanceTime(2_000)
    fakeApi.use(http.get(path, dropConnection))
    await restartApp(adapters, path)

    await pressButton(new RegExp(title))

    expect(await screen.findByText(bodyLine)).toBeOnTheScreen()
  },
)

test('a double tap on a row opens its article once', async () => {
  const { getPathname } = await renderApp('/news')
  const row = await screen.findByText(buildNewsItem().title)

  fireEvent.press(row)
  fireEvent.press(row)
  await act(async () => router.back())

  expect(getPathname()).toBe('/news')
})

test('without news the list says so', async () => {
  fakeApi.use(
    http.get('/news', ({ response }) =>
      response(200).json({ items: [], nextCursor: null }),
    ),
  )

  await renderApp('/news')

  expect(await screen.findByText('No news yet')).toBeOnTheScreen()
})

test('a removed article says that it is gone', async () => {
  await renderApp('/guides/removed')

  expect(
    await screen.findByText('This article is no longer available'),
  ).toBeOnTheScreen()
})

test('About shows the version and the map credits', async () => {
  const { adapters } = await renderApp('/about')

  expect(
    await screen.findByText(`Version ${adapters.appInfo.version}`),
  ).toBeOnTheScreen()
  expect(screen.getByText(/OpenStreetMap contributors/)).toBeOnTheScreen()
})

test('Share app shares the download link', async () => {
  const { adapters } = await renderApp('/more')

  await pressButton('Share app')

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringContaining(adapters.appInfo.downloadUrl),
  )
})
