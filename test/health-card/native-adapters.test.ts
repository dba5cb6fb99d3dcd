import { createDecipheriv } from 'node:crypto'

import { Platform } from 'react-native'
import NfcManager, { NfcError, NfcTech } from 'react-native-nfc-manager'

import transcript from '@dev/fake-api/health-card-transcript.json'
import { createGate } from '@dev/fake-api/http'
import { nativeAesCipher } from '@src/adapters/native-aes-cipher'
import { nativeNfcReader } from '@src/adapters/native-nfc-reader'

jest.mock('react-native-nfc-manager', () => ({
  __esModule: true,
  NfcError: jest.requireActual('react-native-nfc-manager/dist/src/NfcError'),
  NfcTech: { IsoDep: 'IsoDep', MifareIOS: 'mifare' },
  NfcAdapter: { FLAG_READER_NFC_A: 0x1, FLAG_READER_SKIP_NDEF_CHECK: 0x80 },
  default: {
    start: jest.fn(),
    isSupported: jest.fn(),
    isEnabled: jest.fn(),
    requestTechnology: jest.fn(),
    cancelTechnologyRequest: jest.fn(),
    getTag: jest.fn(),
    sendMifareCommandIOS: jest.fn(),
    isoDepHandler: { transceive: jest.fn() },
  },
}))

// Decodes its arguments as the library's Java and Objective-C sources do.
function mockDecrypt(
  ciphertext: string,
  key: string,
  iv: string,
  algorithm: string,
) {
  const decipher = createDecipheriv(
    algorithm,
    Buffer.from(key, 'hex'),
    Buffer.from(iv, 'hex'),
  )
  return Promise.resolve(
    decipher.update(ciphertext, 'base64', 'utf8') + decipher.final('utf8'),
  )
}

jest.mock('react-native-aes-crypto', () => ({ decrypt: mockDecrypt }))

const manager = jest.mocked(NfcManager)

beforeEach(() => {
  jest.resetAllMocks()
  manager.requestTechnology.mockResolvedValue(NfcTech.IsoDep)
  manager.getTag.mockResolvedValue({ id: '04782e21801d80' })
})

test.each([
  { isSupported: false, isEnabled: false, expected: 'unsupported' },
  { isSupported: true, isEnabled: false, expected: 'disabled' },
  { isSupported: true, isEnabled: true, expected: 'enabled' },
])('reports NFC as $expected', async ({ isSupported, isEnabled, expected }) => {
  manager.isSupported.mockResolvedValue(isSupported)
  manager.isEnabled.mockResolvedValue(isEnabled)

  expect(await nativeNfcReader.getAvailability()).toBe(expected)
})

test('requests the card in reader mode and reads no NDEF message', async () => {
  await nativeNfcReader.connect('Hold your card')

  expect(manager.requestTechnology).toHaveBeenCalledWith(
    Platform.OS === 'ios' ? ['IsoDep', 'mifare'] : ['IsoDep'],
    {
      alertMessage: 'Hold your card',
      isReaderModeEnabled: true,
      readerModeFlags: 0x81,
    },
  )
  expect(manager.getTag).toHaveBeenCalledWith({ readNdef: false })
})

test('exchanges frames as arrays of numbers', async () => {
  manager.isoDepHandler.transceive.mockResolvedValue([0x0a, 0x91, 0xaf])
  const card = await nativeNfcReader.connect('')

  const response = await card.transceive('9071')

  expect(manager.isoDepHandler.transceive).toHaveBeenCalledWith([0x90, 0x71])
  expect([card.uid, response]).toEqual(['04782E21801D80', '0A91AF'])
})

test('uses MIFARE commands for a card that iOS reports as MIFARE', async () => {
  manager.requestTechnology.mockResolvedValue(NfcTech.MifareIOS)
  manager.sendMifareCommandIOS.mockResolvedValue([0x90, 0x00])
  const card = await nativeNfcReader.connect('')

  expect(await card.transceive('00A4')).toBe('9000')
})

test.each([
  { error: new NfcError.UserCancel(), reason: 'cancelled' },
  { error: new NfcError.Timeout(), reason: 'timeout' },
  { error: new NfcError.TagConnectionLost(), reason: 'connectionLost' },
])('maps a library error to $reason', async ({ error, reason }) => {
  const card = await nativeNfcReader.connect('')
  manager.requestTechnology.mockRejectedValue(error)
  manager.isoDepHandler.transceive.mockRejectedValue(error)

  await expect(card.transceive('9071')).rejects.toMatchObject({ reason })
  await expect(nativeNfcReader.connect('')).rejects.toMatchObject({ reason })
})

test('waits for the previous session to close before it requests a card', async () => {
  const { opened: closing, open: finishClosing } = createGate()
  manager.cancelTechnologyRequest.mockReturnValue(closing)
  void nativeNfcReader.disconnect()

  const connection = nativeNfcReader.connect('')
  await new Promise(resolve => setTimeout(resolve))
  expect(manager.requestTechnology).not.toHaveBeenCalled()
  finishClosing()

  await expect(connection).resolves.toMatchObject({ uid: '04782E21801D80' })
})

test('opens no session when the user cancels while the previous one is closing', async () => {
  const connection = nativeNfcReader.connect('')

  void nativeNfcReader.disconnect()

  await expect(connection).rejects.toMatchObject({ reason: 'cancelled' })
  expect(manager.requestTechnology).not.toHaveBeenCalled()
})

test('decrypts the first 32 bytes of a read response as PKCS#7 text', async () => {
  const { encKey, writeCommands, pageReads } = transcript.sync
  const ciphertext =
    transcript.syncResponses[writeCommands.length + 1]?.slice(0, 64) ?? ''

  const text = await nativeAesCipher.decryptText(
    ciphertext,
    encKey,
    pageReads[1]?.responseIv ?? '',
  )

  expect(text.trimEnd()).toBe('Nguyễn Thị Hường')
})
