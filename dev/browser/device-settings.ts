export const DEVICE_SETTINGS_KEY = 'preview-device'
export const KEYCHAIN_PREFIX = 'keychain:'
export const SCAN_EVENT = 'preview-scan'
export const SHARE_EVENT = 'preview-share'

/** The simulated phone. The side panel and Playwright both change it through localStorage. */
export interface DeviceSettings {
  isOffline: boolean
  isRooted: boolean
  isCameraAllowed: boolean
  location: 'found' | 'denied' | 'disabled' | 'timeout'
  position: { lat: number; lng: number }
  nfc: 'enabled' | 'disabled' | 'unsupported'
  biometry: 'face' | 'fingerprint' | 'none'
  isBiometryAccepted: boolean
  /** The photo that the picker recovers at launch, as after Android destroyed the app. */
  recoveredPhotoUri?: string
  /** The banner and the scanner's sample codes. */
  showsTools: boolean
}

export const DEFAULT_DEVICE_SETTINGS: DeviceSettings = {
  isOffline: false,
  isRooted: false,
  isCameraAllowed: true,
  location: 'found',
  // Hoàn Kiếm Lake, Hà Nội.
  position: { lat: 21.0285, lng: 105.8522 },
  nfc: 'enabled',
  biometry: 'face',
  isBiometryAccepted: true,
  showsTools: true,
}
