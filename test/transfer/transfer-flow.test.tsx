import AsyncStorage from '@react-native-async-storage/async-storage'
import { act, screen } from '@testing-library/react-native'

import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import type { Schemas } from '@src/api/types'
import { createFakeAdapters, scanCode } from '@test/fakes/adapters'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

import {
  confirmTransfer,
  fillField,
  openTransfer,
  recordLookups,
  recordTransfers,
  reviewAmount,
} from './transfer-helpers'

const BANK_ACCOUNT = {
  type: 'bankAccount',
  bankBin: '970436',
  accountNo: '045100034821',
}
const CARD_NO = '9704360000001234'

function scriptVietQr(overrides: Partial<Schemas['QrResolution']>) {
  fakeApi.use(
    http.post('/qr/resolve', ({ response }) =>
      response(200).json({
        kind: 'bankAccount',
        bankBin: '970436',
        accountNo: '045100034821',
        cardNo: null,
        amount: null,
        note: null,
        pharmacies: [],
        ...overrides,
      }),
    ),
  )
}

async function scanVietQr(overrides: Partial<Schemas['QrResolution']>) {
  scriptVietQr(overrides)
  const app = await openTransfer('/pay')
  await scanCode('vietqr-payload')
  await screen.findByText('LE THI LAN')
  return app
}

test('a recent recipient is looked up again and paid', async () => {
  const lookups = recordLookups()
  const requests = recordTransfers()
  await openTransfer()

  await pressButton(/LE THI LAN/)
  await reviewAmount('50000')
  await confirmTransfer()

  expect(await screen.findByText('Transfer successful')).toBeOnTheScreen()
  expect(lookups).toEqual([BANK_ACCOUNT])
  expect(requests).toMatchObject([
    { destination: BANK_ACCOUNT, amount: 50_000 },
  ])
})

test('review warns when the same amount just went to the recipient', async () => {
  recordLookups({ recentAmounts: [50_000] })
  await openTransfer()

  await pressButton(/LE THI LAN/)
  await reviewAmount('50000')

  expect(await screen.findByText(/a short while ago/)).toBeOnTheScreen()
})

test('Send again repeats the destination, amount and note', async () => {
  const requests = recordTransfers({
    destType: 'bankAccount',
    destRef: '045100034821',
    destBankBin: '970436',
    amount: 75_000,
    note: 'Tiền thuốc',
  })
  await openTransfer('/transfer?transactionId=earlier')

  await reviewAmount('')
  await confirmTransfer()

  await screen.findByText('Transfer successful')
  expect(requests).toMatchObject([
    { destination: BANK_ACCOUNT, amount: 75_000, note: 'Tiền thuốc' },
  ])
})

test('Send again on a bank card transfer falls back to the destination list', async () => {
  recordTransfers({ destType: 'bankCard', destRef: '•••• 1234' })

  await openTransfer('/transfer?transactionId=earlier')

  expect(await screen.findByText('Recent recipients')).toBeOnTheScreen()
})

test('a scanned account is labelled and cannot be edited', async () => {
  await scanVietQr({})

  expect(screen.getByText('Not a registered pharmacy')).toBeOnTheScreen()
  expect(screen.getByLabelText('Account number')).toBeDisabled()
})

test('a code scanned from the Transfer screen is paid, and Done leads Home', async () => {
  const requests = recordTransfers()
  scriptVietQr({})
  const { getPathname } = await openTransfer()
  await pressButton('Scan a VietQR code')
  await scanCode('vietqr-payload')
  await screen.findByText('Not a registered pharmacy')

  await reviewAmount('50000')
  await confirmTransfer()
  await pressButton('Done')

  expect(requests).toMatchObject([{ destination: BANK_ACCOUNT }])
  expect(getPathname()).toBe('/')
})

test('a scanned amount skips the amount step and is sent with its payload', async () => {
  const requests = recordTransfers()
  await scanVietQr({ amount: 120_000, note: 'Don 1042' })

  await pressButton('Continue')
  await confirmTransfer()

  await screen.findByText('Transfer successful')
  expect(requests).toMatchObject([
    {
      destination: BANK_ACCOUNT,
      amount: 120_000,
      note: 'Don 1042',
      qrPayload: 'vietqr-payload',
    },
  ])
})

test('a scanned card number reaches neither the route nor the storage', async () => {
  recordTransfers({ destType: 'bankCard', destRef: '•••• 1234' })
  const { getSearchParams } = await scanVietQr({
    kind: 'bankCard',
    accountNo: null,
    cardNo: CARD_NO,
  })

  await reviewAmount('50000')
  await confirmTransfer()

  await screen.findByText('Transfer successful')
  const storedItems = await AsyncStorage.multiGet(
    await AsyncStorage.getAllKeys(),
  )
  expect(JSON.stringify([storedItems, getSearchParams()])).not.toContain(
    CARD_NO,
  )
})

test('a held transfer offers instructions with the deadline and a masked number', async () => {
  recordLookups({ name: null, bankName: null })
  recordTransfers({
    destType: 'nationalId',
    destRef: '001190012345',
    status: 'pending',
    expiresAt: '2027-01-17T02:12:00Z',
  })
  const { adapters } = await openTransfer()
  await pressButton(/^ID number/)
  await fillField('ID number', '001190012345')
  await fillField('Enter the ID number again', '001 190 012 345')
  await reviewAmount('50000')
  await confirmTransfer()

  await pressButton('Share claiming instructions')

  expect(adapters.sharing.shareText).toHaveBeenCalledWith(
    expect.stringMatching(/••••\s2345.*17\sJan\s2027/s),
  )
})

test('offline, the cached balance is shown and no destination can be chosen', async () => {
  const { adapters } = await openTransfer()
  await screen.findByText('1,250,000 ₫')

  act(() => adapters.network.setConnected(false))

  expect(screen.getByText('offline')).toBeOnTheScreen()
  expect(screen.getByText('1,250,000 ₫')).toBeOnTheScreen()
  expect(screen.getByRole('button', { name: /^Bank account/ })).toBeDisabled()
})

test('a balance that is hidden on Home stays hidden', async () => {
  await openTransfer('/')
  await pressButton('Hide balance')

  await pressButton('Transfer')

  await screen.findByText('Recent recipients')
  expect(screen.queryByText('1,250,000 ₫')).toBeNull()
})

test('on a rooted phone no destination can be chosen', async () => {
  const adapters = createFakeAdapters()
  adapters.deviceIntegrity.isRooted.mockReturnValue(true)

  await renderApp('/transfer', { adapters })

  expect(
    await screen.findByRole('button', {
      name: /^Bank account/,
      includeHiddenElements: true,
    }),
  ).toBeDisabled()
})

test('a link to a later step without a draft opens the first step', async () => {
  await openTransfer('/transfer/review')

  expect(await screen.findByText('Recent recipients')).toBeOnTheScreen()
})
