import { screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { buildHealthCard, TAP_ID } from '@dev/fake-api/health-card'
import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { pressButton, TEST_PIN, typeDigits } from '@test/token/token-helpers'

import { CARD_PASSWORD, openCardTab, sync } from './card-helpers'
import { AUTHENTICATION_FRAME_COUNT, FRAME_COUNT } from './transcript-card'

const NOT_UPDATED = 'The card updates at its next tap'
const transaction = buildTransaction({
  type: 'cardToWallet',
  source: 'card',
  amount: 50_000,
})
const frameIndexes = Array.from({ length: FRAME_COUNT }, (_, index) => index)

const findSuccess = () =>
  screen.findByRole('button', { name: 'Share receipt' }, { timeout: 3000 })

/** Accepts every move to the wallet, and returns the bodies that it receives. */
function acceptMoves() {
  const bodies: object[] = []
  fakeApi.use(
    http.post('/health-card/to-wallet', async ({ request, response }) => {
      bodies.push(await request.json())
      return response(200).json({ transaction, sync })
    }),
  )
  return bodies
}

function replyToNextMove(reply: () => ReturnType<typeof dropConnection>) {
  fakeApi.use(http.post('/health-card/to-wallet', reply, { once: true }))
}

async function confirmMoveToWallet() {
  const app = await openCardTab()
  await pressButton('To wallet')
  await typeDigits('50000')
  await pressButton('Review')
  await pressButton(/^Move 50,000/)
  await typeDigits(CARD_PASSWORD)
  await typeDigits(TEST_PIN)
  return app
}

test('sends the amount, password, PIN and proof once, and shows the result', async () => {
  const bodies = acceptMoves()
  const { presentCard } = await confirmMoveToWallet()

  await presentCard()

  expect(await findSuccess()).toBeVisible()
  expect(screen.getByText('The card now holds 100,000 ₫.')).toBeVisible()
  expect(bodies).toMatchObject([
    {
      amount: 50_000,
      cardPassword: CARD_PASSWORD,
      confirmation: { pin: TEST_PIN },
      tap: { id: TAP_ID },
    },
  ])
})

test('All moves the whole balance of the card', async () => {
  await openCardTab({ linkedCard: buildHealthCard({ balance: 482_500 }) })
  await pressButton('To wallet')

  await pressButton('All')
  await pressButton('Review')

  expect(
    await screen.findByRole('button', { name: /^Move 482,500/ }),
  ).toBeEnabled()
})

test('All is not offered when the balance is over a limit', async () => {
  await openCardTab({ linkedCard: buildHealthCard({ balance: 6_000_000 }) })

  await pressButton('To wallet')

  expect(await screen.findByRole('button', { name: '200,000' })).toBeVisible()
  expect(screen.queryByRole('button', { name: 'All' })).toBeNull()
})

test('the result of a move does not call it a payment', async () => {
  acceptMoves()
  const { presentCard } = await confirmMoveToWallet()

  await presentCard()

  await findSuccess()
  expect(screen.getByText('From')).toBeVisible()
  expect(screen.queryByText('Paid with')).toBeNull()
})

test.each(frameIndexes.slice(0, AUTHENTICATION_FRAME_COUNT))(
  'removal at frame %i sends no money request and says that nothing changed',
  async removeAtFrame => {
    const bodies = acceptMoves()
    const { presentCard } = await confirmMoveToWallet()

    await presentCard({ removeAtFrame })

    expect(await screen.findByText('Card removed too early')).toBeVisible()
    expect(bodies).toHaveLength(0)
  },
)

test.each(frameIndexes.slice(AUTHENTICATION_FRAME_COUNT))(
  'removal at frame %i sends one money request and says that the money moved',
  async removeAtFrame => {
    const bodies = acceptMoves()
    const { presentCard } = await confirmMoveToWallet()

    await presentCard({ removeAtFrame })

    expect(await findSuccess()).toBeVisible()
    expect(screen.getByText(NOT_UPDATED)).toBeVisible()
    expect(bodies).toHaveLength(1)
  },
)

test('Cancel in the tap sheet returns to the review', async () => {
  const bodies = acceptMoves()
  await confirmMoveToWallet()
  await screen.findByText('Tap your card')

  await pressButton('Cancel')

  expect(
    await screen.findByRole('button', { name: /^Move 50,000/ }),
  ).toBeEnabled()
  expect(screen.queryByText('Enter your token PIN')).toBeNull()
  expect(bodies).toHaveLength(0)
})

test('a wrong card password is asked for again, with the attempts left', async () => {
  acceptMoves()
  replyToNextMove(() =>
    replyWithError(422, {
      code: 'invalid_card_password',
      message: 'Attempts left: 4.',
    }),
  )
  const { presentCard } = await confirmMoveToWallet()
  await presentCard()
  await screen.findByText('Enter the card password')
  expect(screen.getAllByText('Attempts left: 4.')).not.toHaveLength(0)

  await typeDigits(CARD_PASSWORD)
  await typeDigits(TEST_PIN)
  await presentCard()

  expect(await findSuccess()).toBeVisible()
})

test.each([
  { cause: 'a lost response', reply: dropConnection },
  {
    cause: 'a request that the network repeated',
    reply: () =>
      replyWithError(409, { code: 'health_card_tap_used', message: 'Used' }),
  },
])(
  'after $cause the key is resolved instead of tapping again',
  async ({ reply }) => {
    const bodies = acceptMoves()
    replyToNextMove(reply)
    fakeApi.use(
      http.post('/idempotency-keys/{key}/resolve', ({ response }) =>
        response(200).json({ transaction }),
      ),
    )
    const { presentCard } = await confirmMoveToWallet()

    await presentCard()

    expect(await findSuccess()).toBeVisible()
    expect(bodies).toHaveLength(0)
  },
)

test('an amount above the card balance cannot be reviewed', async () => {
  await openCardTab()
  await pressButton('To wallet')

  await typeDigits('100001')

  expect(screen.getByRole('button', { name: 'Review' })).toBeDisabled()
})
