import { randomUUID } from 'node:crypto'

import { fireEvent, screen } from '@testing-library/react-native'
import { TextInput, View } from 'react-native'

import { createScriptedPushChannel } from '@dev/scripted-push-channel'
import type { Biometry } from '@src/adapters/biometry'
import type { DatePickerProps } from '@src/adapters/date-picker'
import type { Keychain } from '@src/adapters/keychain'
import type { LocationService } from '@src/adapters/location'
import type { CameraPermission, ScannerViewProps } from '@src/adapters/scanner'
import type { Sharing } from '@src/adapters/sharing'
import type { Adapters } from '@src/adapters/types'

import { FakeCardReader } from './fake-card-reader'
import { createFakeFileSharer } from './file-sharer'
import { createFakeInAppBrowser } from './in-app-browser'
import { createFakeLocalAlerts } from './local-alerts'
import { FakeMapView } from './map-view'
import { nobleAesCipher } from './noble-aes-cipher'
import { createFakePhotoPicker } from './photo-picker'

export type FakeAdapters = ReturnType<typeof createFakeAdapters>

/** In-memory adapters. Their functions are jest mocks, so a test can script and inspect them. */
export function createFakeAdapters() {
  return {
    aesCipher: nobleAesCipher,
    appInfo: { version: '1.0.0', downloadUrl: 'https://medivi.example/app' },
    biometry: createFakeBiometry(),
    clipboard: createFakeClipboard(),
    createUuid: (): string => randomUUID(),
    DatePicker: FakeDatePicker,
    deviceIntegrity: { isRooted: jest.fn(() => false) },
    fileSharer: createFakeFileSharer(),
    haptics: { notify: jest.fn(), tap: jest.fn() },
    inAppBrowser: createFakeInAppBrowser(),
    keychain: createFakeKeychain(),
    localAlerts: createFakeLocalAlerts(),
    location: jest.mocked<LocationService>({
      getCurrentPosition: jest.fn(async () => ({
        status: 'found' as const,
        lat: 21.0285,
        lng: 105.8522,
      })),
    }),
    MapView: FakeMapView,
    network: createFakeNetwork(),
    nfcReader: new FakeCardReader(),
    openSettings: jest.fn(async () => {}),
    photoPicker: createFakePhotoPicker(),
    pushChannel: createScriptedPushChannel(),
    scanner: {
      usePermission: jest.fn((): CameraPermission => ({ status: 'granted' })),
      View: FakeScannerView,
    },
    sharing: jest.mocked<Sharing>({
      shareText: jest.fn(async () => {}),
      shareView: jest.fn(async () => {}),
    }),
  } satisfies Adapters
}

/** Holds a QR code in front of the fake camera. */
export async function scanCode(payload: string): Promise<void> {
  const camera = await screen.findByTestId('camera-preview', {
    includeHiddenElements: true,
  })
  fireEvent(camera, 'scan', payload)
}

function FakeScannerView(props: ScannerViewProps) {
  return <View testID="camera-preview" {...props} />
}

/** Set a date with `fireEvent.changeText(screen.getByLabelText(label), '2027-01-10')`. */
function FakeDatePicker({ label, value, onChange }: DatePickerProps) {
  return <TextInput aria-label={label} value={value} onChangeText={onChange} />
}

function createFakeKeychain() {
  const items = new Map<string, string>()
  return jest.mocked<Keychain>({
    get: jest.fn(async key => items.get(key) ?? null),
    set: jest.fn(async (key, value) => void items.set(key, value)),
    remove: jest.fn(async key => void items.delete(key)),
  })
}

function createFakeBiometry() {
  const items = new Map<string, string>()
  return jest.mocked<Biometry>({
    getType: jest.fn(async () => null),
    hasSecret: jest.fn(async key => items.has(key)),
    getSecret: jest.fn(async key => items.get(key) ?? null),
    setSecret: jest.fn(async (key, value) => {
      items.set(key, value)
      return true
    }),
    removeSecret: jest.fn(async key => void items.delete(key)),
  })
}

function createFakeClipboard() {
  let content = ''
  return {
    copy: jest.fn(async (text: string) => {
      content = text
    }),
    paste: jest.fn(async () => content),
  }
}

function createFakeNetwork() {
  const listeners = new Set<(isConnected: boolean) => void>()
  return {
    subscribe(listener: (isConnected: boolean) => void) {
      listeners.add(listener)
      return () => void listeners.delete(listener)
    },
    setConnected(isConnected: boolean) {
      listeners.forEach(listener => listener(isConnected))
    },
  }
}
