import { randomUUID } from 'expo-crypto'

import { nativeClipboard } from '@src/adapters/clipboard'
import { createPollingPushChannel } from '@src/adapters/polling-push-channel'
import type { Adapters } from '@src/adapters/types'
import { TileMapView } from '@src/components/map/tile-map-view'
import { FakeCardReader } from '@test/fakes/fake-card-reader'
import { nobleAesCipher } from '@test/fakes/noble-aes-cipher'

import { version } from '../../package.json'
import { showBanner } from './banner'
import { BrowserDatePicker } from './date-picker'
import { updateDevice, useDeviceStore } from './device-store'
import { browserFileSharer } from './file-sharer'
import { popupInAppBrowser } from './in-app-browser'
import { browserBiometry, browserKeychain } from './keychain'
import { browserLocalAlerts } from './local-alerts'
import { browserNetwork } from './network'
import { createBrowserPhotoPicker } from './photo-picker'
import { browserScanner } from './scanner'
import { browserSharing } from './sharing'

const getDevice = useDeviceStore.getState

export const cardReader = new FakeCardReader()
cardReader.availability = getDevice().nfc
useDeviceStore.subscribe(({ nfc }) => {
  cardReader.availability = nfc
})

export const browserAdapters: Adapters = {
  aesCipher: nobleAesCipher,
  appInfo: { version, downloadUrl: 'https://medivi.example/app' },
  biometry: browserBiometry,
  clipboard: nativeClipboard,
  createUuid: randomUUID,
  DatePicker: BrowserDatePicker,
  deviceIntegrity: { isRooted: () => getDevice().isRooted },
  fileSharer: browserFileSharer,
  haptics: { notify() {}, tap() {} },
  inAppBrowser: popupInAppBrowser,
  keychain: browserKeychain,
  localAlerts: browserLocalAlerts,
  location: {
    async getCurrentPosition() {
      const { location: status, position } = getDevice()
      return status === 'found' ? { status, ...position } : { status }
    },
  },
  MapView: TileMapView,
  network: browserNetwork,
  nfcReader: cardReader,
  async openSettings() {
    updateDevice({ isCameraAllowed: true, location: 'found' })
    showBanner('Settings', 'The camera and location are now allowed.')
  },
  photoPicker: createBrowserPhotoPicker(() => getDevice().isCameraAllowed),
  pushChannel: createPollingPushChannel(),
  scanner: browserScanner,
  sharing: browserSharing,
}
