import { fireEvent, screen } from '@testing-library/react-native'

import { buildCardEvent, buildHealthCard } from '@dev/fake-api/health-card'
import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { foreignCard } from '@test/fakes/fake-card-reader'
import { pressButton, TEST_PIN, typeDigits } from '@test/token/token-helpers'

import { openCardTab } from './card-helpers'
import { createTranscriptCard, FRAME_COUNT } from './transcript-card'

const NOT_VERIFIED = {
  code: 'health_card_not_verified',
  message: 'Not verified',
} as const

describe('reading a card', () => {
  test('shows the holder, balance and records that it decrypts from the card', async () => {
    const { presentCard, reader } = await openCardTab({ linkedCard: null })
    await pressButton('Tap card')

    await presentCard()

    expect(
      await screen.findByText('8401 0000 0000 0317', {}, { timeout: 3000 }),
    ).toBeVisible()
    expect(screen.getByLabelText(/Nguyễn Thị Hường.*100,000/)).toBeVisible()
    expect(screen.getByText('−186,000 ₫')).toBeVisible()
    expect(reader.isWaiting).toBe(false)
  })

  test.each([0, 2, 3, FRAME_COUNT - 1])(
    'asks again after removal at frame %i',
    async index => {
      const { presentCard } = await openCardTab()
      await pressButton('Tap card')

      await presentCard({ removeAtFrame: index })
      await screen.findByText('Card removed too early')
      await pressButton('Try again')
      await presentCard()

      expect(
        await screen.findByText('Card details', {}, { timeout: 3000 }),
      ).toBeVisible()
    },
  )

  test.each([
    { card: foreignCard, expected: 'This is a different card' },
    {
      card: createTranscriptCard().createCounterfeit(),
      expected: 'Card could not be verified',
    },
  ])('says "$expected"', async ({ card, expected }) => {
    const { presentCard } = await openCardTab()
    await pressButton('Tap card')

    await presentCard({ card })

    expect(await screen.findByText(expected)).toBeVisible()
  })

  test('shows nothing from a card whose responses the server refuses', async () => {
    const { presentCard, getPathname } = await openCardTab()
    fakeApi.use(
      http.post('/health-card/taps/{id}/completion', () =>
        replyWithError(422, NOT_VERIFIED),
      ),
    )
    await pressButton('Tap card')

    await presentCard()

    expect(await screen.findByText('Card could not be verified')).toBeVisible()
    expect(getPathname()).toBe('/card')
  })

  test('says when the server cannot be reached', async () => {
    const { presentCard } = await openCardTab()
    fakeApi.use(http.post('/health-card/taps', dropConnection))
    await pressButton('Tap card')

    await presentCard()

    expect(await screen.findByText('No connection')).toBeVisible()
  })

  test('stops waiting for the card on Cancel', async () => {
    const { reader } = await openCardTab()
    await pressButton('Tap card')

    await pressButton('Cancel')

    expect(reader.isWaiting).toBe(false)
    expect(screen.queryByText('Tap your card')).toBeNull()
  })
})

describe('the tab', () => {
  test('hides the tap actions on a phone without NFC and keeps the histories', async () => {
    await openCardTab({ nfc: 'unsupported' })

    expect(await screen.findByText('This phone has no NFC')).toBeVisible()
    expect(screen.queryByRole('button', { name: 'Tap card' })).toBeNull()
    expect(
      screen.getByRole('button', { name: 'Financial history' }),
    ).toBeEnabled()
  })

  test('enables the tap actions once NFC is turned on in the settings', async () => {
    await openCardTab({ nfc: 'disabled' })
    await screen.findByText('NFC is off')
    expect(screen.getByRole('button', { name: 'Tap card' })).toBeDisabled()

    await pressButton('Open settings')

    expect(screen.getByRole('button', { name: 'Tap card' })).toBeEnabled()
  })

  test('leaves only the histories, limits and unlinking of a locked card', async () => {
    await openCardTab({ linkedCard: buildHealthCard({ status: 'locked' }) })

    expect(await screen.findByText('This card is locked')).toBeVisible()
    for (const name of [
      'Tap card',
      'Load',
      'Withdraw',
      'To wallet',
      'Change password',
    ]) {
      expect(screen.getByRole('button', { name })).toBeDisabled()
    }
    expect(screen.getByRole('button', { name: 'Unlink card' })).toBeEnabled()
  })

  test('shows why an unlink was refused', async () => {
    await openCardTab()
    const refusal = {
      code: 'health_card_transaction_pending',
      message: 'Still pending',
    } as const
    fakeApi.use(
      http.post('/health-card/unlink', () => replyWithError(422, refusal)),
    )

    await pressButton('Unlink card')
    await pressButton('Unlink')
    await typeDigits(TEST_PIN)

    expect(await screen.findByText('Still pending')).toBeVisible()
  })
})

test('the financial history marks a failed withdrawal', async () => {
  await openCardTab()
  const withdrawal = buildCardEvent({
    kind: 'financial',
    type: 'withdraw',
    amount: -60_000,
    status: 'failed',
    counterpartyName: 'LE THI LAN',
  })
  fakeApi.use(
    http.get('/health-card/events', ({ query, response }) =>
      response(200).json({
        items: query.get('kind') === 'financial' ? [withdrawal] : [],
        nextCursor: null,
      }),
    ),
  )

  await pressButton('Financial history')

  expect(await screen.findByText('LE THI LAN')).toBeOnTheScreen()
  expect(screen.getByText('Failed')).toBeOnTheScreen()
})

test('changing one limit keeps the other', async () => {
  await openCardTab()
  fakeApi.use(
    http.put('/health-card/limits', async ({ request, response }) => {
      const { perTxLimit, dailyLimit } = await request.json()
      return response(200).json(buildHealthCard({ perTxLimit, dailyLimit }))
    }),
  )
  await pressButton(/^Limits/)
  await pressButton('Change: Per transaction')

  fireEvent.press(await screen.findByText('500,000 ₫'))
  await typeDigits(TEST_PIN)

  expect(await screen.findByText('Limit changed')).toBeVisible()
  expect(screen.getByText('500,000 ₫')).toBeVisible()
  expect(screen.getAllByText('10,000,000 ₫')).not.toHaveLength(0)
})
