import { screen } from '@testing-library/react-native'

import { dropConnection, http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { pressButton, TEST_PIN, typeDigits } from '@test/token/token-helpers'

import { CARD_PASSWORD, openCardTab, sync } from './card-helpers'

const NEW_PASSWORD = '731902'
const LOCKED = { code: 'health_card_locked', message: 'Locked' } as const

async function enterPasswords(...passwords: string[]) {
  const app = await openCardTab()
  await pressButton('Change password')
  await typeDigits(passwords.join(''))
  return app
}

test('a password change sends the current and the new password', async () => {
  const bodies: object[] = []
  fakeApi.use(
    http.post('/health-card/change-password', async ({ request, response }) => {
      bodies.push(await request.json())
      return response(200).json({ sync })
    }),
  )
  const { presentCard } = await enterPasswords(
    CARD_PASSWORD,
    NEW_PASSWORD,
    NEW_PASSWORD,
  )

  await presentCard()

  expect(
    await screen.findByText('Password changed', {}, { timeout: 3000 }),
  ).toBeVisible()
  expect(bodies).toMatchObject([
    { cardPassword: CARD_PASSWORD, newPassword: NEW_PASSWORD },
  ])
})

test.each([
  { entries: [CARD_PASSWORD], expected: /must differ/ },
  { entries: [NEW_PASSWORD, '731903'], expected: /don't match/ },
])(
  'asks for the new password again: $expected',
  async ({ entries, expected }) => {
    const { reader } = await enterPasswords(CARD_PASSWORD, ...entries)

    expect(screen.getByText(expected)).toBeVisible()
    expect(screen.getByText('Choose a new password')).toBeVisible()
    expect(reader.isWaiting).toBe(false)
  },
)

test.each([
  { reply: dropConnection, expected: /couldn't tell if the password changed/ },
  { reply: () => replyWithError(422, LOCKED), expected: /This card is locked/ },
])(
  'explains a change that did not finish: $expected',
  async ({ reply, expected }) => {
    fakeApi.use(http.post('/health-card/change-password', reply))
    const { presentCard } = await enterPasswords(
      CARD_PASSWORD,
      NEW_PASSWORD,
      NEW_PASSWORD,
    )

    await presentCard()

    expect(await screen.findByText(expected)).toBeVisible()
  },
)

test('linking shows a wrong password beside the keypad', async () => {
  const refusal = {
    code: 'invalid_card_password',
    message: 'Attempts left: 4.',
  } as const
  fakeApi.use(
    http.post('/health-card/link', () => replyWithError(422, refusal)),
  )
  const { presentCard } = await openCardTab({ linkedCard: null })
  await pressButton('Link card')
  await typeDigits(CARD_PASSWORD)
  await screen.findByText('Enter your token PIN')
  await typeDigits(TEST_PIN)

  await presentCard()

  expect(await screen.findByText('Attempts left: 4.')).toBeVisible()
})
