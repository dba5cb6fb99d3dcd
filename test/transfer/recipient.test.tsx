import { act, fireEvent, screen } from '@testing-library/react-native'

import {
  createGate,
  dropConnection,
  http,
  replyWithError,
} from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildRecipient } from '@dev/fake-api/transfer'
import { pressButton } from '@test/token/token-helpers'

import {
  chooseBank,
  fillField,
  openTransfer,
  recordLookups,
} from './transfer-helpers'

const WALLET_FIELD = 'Phone or wallet number'

async function openForm(destination: string) {
  const app = await openTransfer()
  await pressButton(new RegExp(`^${destination}`))
  return app
}

test('Paste fills the number and shows its holder', async () => {
  const lookups = recordLookups()
  const { adapters } = await openForm('Bank card')
  await adapters.clipboard.copy(' 9704-3600.0000 1234\n')

  await pressButton('Paste')

  expect(await screen.findByText('LE THI LAN')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('9704 3600 0000 1234')).toBeOnTheScreen()
  expect(lookups).toEqual([{ type: 'bankCard', cardNo: '9704360000001234' }])
})

test.each(['0912345678', '84912345678', '6820417735'])(
  'typing %s looks it up at most once, when complete',
  async number => {
    const lookups = recordLookups()
    await openForm('Wallet')

    for (let length = 1; length <= number.length; length++) {
      await fillField(WALLET_FIELD, number.slice(0, length))
    }
    await act(async () =>
      fireEvent(screen.getByLabelText(WALLET_FIELD), 'blur'),
    )

    await screen.findByText('LE THI LAN')
    expect(lookups).toEqual([{ type: 'wallet', accountNo: number }])
  },
)

test('editing the number withdraws the name and the Continue button', async () => {
  await openForm('Wallet')
  await fillField(WALLET_FIELD, '0912345678')
  await screen.findByText('LE THI LAN')

  await fillField(WALLET_FIELD, '091234567')

  expect(screen.queryByText('LE THI LAN')).toBeNull()
  expect(screen.queryByRole('button', { name: 'Continue' })).toBeNull()
})

test('a late answer is not shown for an edited number', async () => {
  const gate = createGate()
  fakeApi.use(
    http.post('/transfers/lookup', async ({ response }) => {
      await gate.opened
      return response(200).json(buildRecipient())
    }),
  )
  await openForm('Wallet')
  await fillField(WALLET_FIELD, '0912345678')
  await fillField(WALLET_FIELD, '091234567')

  gate.open()
  await act(() => jest.advanceTimersByTimeAsync(1000))

  expect(screen.queryByText('LE THI LAN')).toBeNull()
})

test.each([
  {
    destination: 'Wallet',
    label: WALLET_FIELD,
    number: '0987654321',
    code: 'recipient_not_found',
  },
  {
    destination: 'Wallet',
    label: WALLET_FIELD,
    number: '6820417735',
    code: 'own_wallet',
  },
  {
    destination: 'Health card',
    label: 'Card number',
    number: '8800 0000 0000 0317',
    code: 'health_card_locked',
  },
  {
    destination: 'ID number',
    label: 'ID number',
    number: '1234 5678 9',
    code: 'obsolete_national_id',
  },
  {
    destination: 'Bank card',
    label: 'Card number',
    number: '9704 3600 0000 9503',
    code: 'bank_unavailable',
  },
] as const)(
  '$code shows its message and keeps the form',
  async ({ destination, label, number, code }) => {
    fakeApi.use(
      http.post('/transfers/lookup', () =>
        replyWithError(422, { code, message: `Refused: ${code}` }),
      ),
    )
    await openForm(destination)

    await fillField(label, number)

    expect(await screen.findByText(`Refused: ${code}`)).toBeOnTheScreen()
    expect(screen.getByDisplayValue(number)).toBeOnTheScreen()
  },
)

test('Check name repeats a lookup whose connection dropped', async () => {
  fakeApi.use(http.post('/transfers/lookup', dropConnection, { once: true }))
  await openForm('Wallet')
  await fillField(WALLET_FIELD, '0912345678')
  await screen.findByRole('alert')
  await act(() => jest.advanceTimersByTimeAsync(30_000))

  await pressButton('Check name')

  expect(await screen.findByText('LE THI LAN')).toBeOnTheScreen()
})

test('an empty bank form names both missing fields without a request', async () => {
  const lookups = recordLookups()
  await openForm('Bank account')

  await pressButton('Check name')

  expect(screen.getByText('Choose a bank.')).toBeOnTheScreen()
  expect(screen.getByText('Enter the account number.')).toBeOnTheScreen()
  expect(lookups).toEqual([])
})

test('changing the bank looks the account up again', async () => {
  const lookups = recordLookups()
  await openForm('Bank account')
  await chooseBank('Vietcombank')
  await fillField('Account number', 'AB 0451')
  await screen.findByText('LE THI LAN')

  await chooseBank('BIDV')

  await screen.findByText('LE THI LAN')
  expect(lookups).toEqual([
    { type: 'bankAccount', bankBin: '970436', accountNo: 'AB0451' },
    { type: 'bankAccount', bankBin: '970418', accountNo: 'AB0451' },
  ])
})

test.each([
  ['nam á', 'Nam A Bank'],
  ['vcb', 'Vietcombank'],
  ['ngan hang ngoai thuong', 'Vietcombank'],
  ['xyz', 'No bank found'],
])(
  'searching the banks for "%s" shows %s',
  async (searchText, expectedText) => {
    await openForm('Bank account')
    await pressButton(/^Bank: /)

    await fillField('Search by name', searchText)

    expect(await screen.findByText(expectedText)).toBeOnTheScreen()
    expect(screen.queryByText('BIDV')).toBeNull()
  },
)

test('a national ID must be repeated exactly', async () => {
  const { getPathname } = await openForm('ID number')
  await fillField('ID number', '001190012345')
  await fillField('Enter the ID number again', '001190012354')

  await pressButton('Continue')

  expect(
    await screen.findByText("The two numbers don't match."),
  ).toBeOnTheScreen()
  expect(getPathname()).toBe('/transfer/recipient')
})
