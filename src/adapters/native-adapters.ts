import Constants from 'expo-constants'
import { randomUUID } from 'expo-crypto'
import { Linking } from 'react-native'

import { TileMapView } from '@src/components/map/tile-map-view'

import { nativeBiometry } from './biometry'
import { nativeClipboard } from './clipboard'
import { NativeDatePicker } from './date-picker'
import { nativeDeviceIntegrity } from './device-integrity'
import { nativeFileSharer } from './file-sharer'
import { nativeHaptics } from './haptics'
import { nativeKeychain } from './keychain'
import { nativeLocalAlerts } from './local-alerts'
import { nativeLocation } from './location'
import { nativeAesCipher } from './native-aes-cipher'
import { nativeInAppBrowser } from './native-in-app-browser'
import { nativeNfcReader } from './native-nfc-reader'
import { nativeNetwork } from './network'
import { nativePhotoPicker } from './photo-picker'
import { createPollingPushChannel } from './polling-push-channel'
import { nativeScanner } from './scanner'
import { nativeSharing } from './sharing'
import type { Adapters } from './types'

export const nativeAdapters: Adapters = {
  aesCipher: nativeAesCipher,
  appInfo: {
    version: Constants.expoConfig?.version ?? '',
    downloadUrl: Constants.expoConfig?.extra?.downloadUrl,
  },
  biometry: nativeBiometry,
  clipboard: nativeClipboard,
  createUuid: randomUUID,
  DatePicker: NativeDatePicker,
  deviceIntegrity: nativeDeviceIntegrity,
  fileSharer: nativeFileSharer,
  haptics: nativeHaptics,
  inAppBrowser: nativeInAppBrowser,
  keychain: nativeKeychain,
  localAlerts: nativeLocalAlerts,
  location: nativeLocation,
  MapView: TileMapView,
  network: nativeNetwork,
  nfcReader: nativeNfcReader,
  openSettings: () => Linking.openSettings(),
  photoPicker: nativePhotoPicker,
  pushChannel: createPollingPushChannel(),
  scanner: nativeScanner,
  sharing: nativeSharing,
}
