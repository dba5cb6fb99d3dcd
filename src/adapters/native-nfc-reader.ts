import { Platform } from 'react-native'
import NfcManager, {
  NfcAdapter,
  NfcError as LibraryError,
  NfcTech,
} from 'react-native-nfc-manager'

import { decodeHex, encodeHex } from '@src/lib/hex'

import { type CardConnection, NfcError, type NfcReader } from './nfc-reader'

// Without reader mode, Android opens its own tag screen over the app.
const ANDROID_READER_MODE = {
  isReaderModeEnabled: true,
  readerModeFlags:
    NfcAdapter.FLAG_READER_NFC_A | NfcAdapter.FLAG_READER_SKIP_NDEF_CHECK,
}

// A request made while the previous session is closing fails with "Duplicated registration".
let lastDisconnection = Promise.resolve()

function throwNfcError(cause: unknown): never {
  if (cause instanceof LibraryError.UserCancel)
    throw new NfcError('cancelled', { cause })
  if (cause instanceof LibraryError.Timeout)
    throw new NfcError('timeout', { cause })
  throw new NfcError('connectionLost', { cause })
}

async function openConnection(prompt: string): Promise<CardConnection> {
  const previousDisconnection = lastDisconnection
  await previousDisconnection
  await NfcManager.start()
  const isCancelled = lastDisconnection !== previousDisconnection
  if (isCancelled) throw new LibraryError.UserCancel()
  // iOS can report a DESFire card as MIFARE, which an IsoDep request never matches.
  const technologies =
    Platform.OS === 'ios'
      ? [NfcTech.IsoDep, NfcTech.MifareIOS]
      : [NfcTech.IsoDep]
  const technology = await NfcManager.requestTechnology(technologies, {
    alertMessage: prompt,
    ...ANDROID_READER_MODE,
  })
  // An NDEF read makes the following select fail on EV2 cards.
  const tag = await NfcManager.getTag({ readNdef: false })
  if (!tag?.id) throw new Error('getTag returned no tag ID')

  const sendBytes = (bytes: number[]) =>
    technology === NfcTech.MifareIOS
      ? NfcManager.sendMifareCommandIOS(bytes)
      : NfcManager.isoDepHandler.transceive(bytes)
  return {
    uid: tag.id.toUpperCase(),
    transceive: command =>
      sendBytes(decodeHex(command)).then(encodeHex, throwNfcError),
  }
}

export const nativeNfcReader: NfcReader = {
  async getAvailability() {
    if (!(await NfcManager.isSupported())) return 'unsupported'
    return (await NfcManager.isEnabled()) ? 'enabled' : 'disabled'
  },
  async openSettings() {
    await NfcManager.goToNfcSetting()
  },
  connect: prompt => openConnection(prompt).catch(throwNfcError),
  disconnect() {
    lastDisconnection = lastDisconnection.then(() =>
      NfcManager.cancelTechnologyRequest(),
    )
    return lastDisconnection
  },
}
