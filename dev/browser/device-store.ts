import { create } from 'zustand'

import {
  DEFAULT_DEVICE_SETTINGS,
  DEVICE_SETTINGS_KEY,
  type DeviceSettings,
} from './device-settings'

function readSettings(): DeviceSettings {
  const stored = JSON.parse(localStorage.getItem(DEVICE_SETTINGS_KEY) ?? '{}')
  return { ...DEFAULT_DEVICE_SETTINGS, ...stored }
}

export const useDeviceStore = create(readSettings)

export function updateDevice(changes: Partial<DeviceSettings>): void {
  useDeviceStore.setState(changes)
  localStorage.setItem(
    DEVICE_SETTINGS_KEY,
    JSON.stringify(useDeviceStore.getState()),
  )
}

// The side panel is in the parent window of the phone's frame.
window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_SETTINGS_KEY) useDeviceStore.setState(readSettings())
})
