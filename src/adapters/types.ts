import type { ComponentType } from 'react'

import type { AesCipher } from './aes-cipher'
import type { Biometry } from './biometry'
import type { Clipboard } from './clipboard'
import type { DatePickerProps } from './date-picker'
import type { DeviceIntegrity } from './device-integrity'
import type { FileSharer } from './file-sharer'
import type { Haptics } from './haptics'
import type { InAppBrowser } from './in-app-browser'
import type { Keychain } from './keychain'
import type { LocalAlerts } from './local-alerts'
import type { LocationService } from './location'
import type { MapView } from './map-view'
import type { Network } from './network'
import type { NfcReader } from './nfc-reader'
import type { PhotoPicker } from './photo-picker'
import type { PushChannel } from './push-channel'
import type { Scanner } from './scanner'
import type { Sharing } from './sharing'

/** Everything that the app needs from the device. Each entry supplies its own implementations. */
export interface Adapters {
  aesCipher: AesCipher
  appInfo: { version: string; downloadUrl: string }
  biometry: Biometry
  clipboard: Clipboard
  createUuid: () => string
  DatePicker: ComponentType<DatePickerProps>
  deviceIntegrity: DeviceIntegrity
  fileSharer: FileSharer
  haptics: Haptics
  inAppBrowser: InAppBrowser
  keychain: Keychain
  localAlerts: LocalAlerts
  location: LocationService
  MapView: MapView
  network: Network
  nfcReader: NfcReader
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>
  photoPicker: PhotoPicker
  pushChannel: PushChannel
  scanner: Scanner
  sharing: Sharing
}
