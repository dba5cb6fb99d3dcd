import { fireEvent, screen } from '@testing-library/react-native'

import { buildGuide } from '@dev/fake-api/content'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'

import { serveWallet } from './replies'

describe('Wallet info', () => {
  test("shows what is used and what remains of today's limit", async () => {
    serveWallet({ dailyLimit: 20_000_000, usedToday: 1_500_000 })

    await renderApp('/wallet-info')

    expect(await screen.findByText('1,500,000 ₫')).toBeOnTheScreen()
    expect(screen.getByText('18,500,000 ₫')).toBeOnTheScreen()
  })

  test('copies the wallet number without spaces', async () => {
    const { adapters } = await renderApp('/wallet-info')

    fireEvent.press(
      await screen.findByRole('button', { name: 'Copy: Wallet number' }),
    )

    expect(await screen.findByText('Copied')).toBeOnTheScreen()
    expect(adapters.clipboard.copy).toHaveBeenCalledWith('6820417735')
  })
})

describe('Top-up guide', () => {
  test("shows the server's guide", async () => {
    fakeApi.use(
      http.get('/guides/{slug}', ({ response }) =>
        response(200).json(buildGuide({ body: 'Open your banking app.' })),
      ),
    )

    await renderApp('/top-up')

    expect(await screen.findByText('Open your banking app.')).toBeOnTheScreen()
  })

  test('copies the wallet number as the transfer note', async () => {
    const { adapters } = await renderApp('/top-up')

    fireEvent.press(
      await screen.findByRole('button', { name: /Copy: Transfer note/ }),
    )

    await screen.findByText('Copied')
    expect(adapters.clipboard.copy).toHaveBeenCalledWith('6820417735')
  })

  test('shares the account with the transfer note', async () => {
    const { adapters } = await renderApp('/top-up')

    fireEvent.press(
      await screen.findByRole('button', { name: 'Share these details' }),
    )

    expect(adapters.sharing.shareText).toHaveBeenCalledWith(
      expect.stringMatching(/Account number: \d+[^]*Transfer note: 6820417735/),
    )
  })
})
