import type { Biometry } from '@src/adapters/biometry'
import type { Keychain } from '@src/adapters/keychain'

import { KEYCHAIN_PREFIX } from './device-settings'
import { useDeviceStore } from './device-store'

export const browserKeychain: Keychain = {
  get: async key => localStorage.getItem(KEYCHAIN_PREFIX + key),
  set: async (key, value) => localStorage.setItem(KEYCHAIN_PREFIX + key, value),
  remove: async key => localStorage.removeItem(KEYCHAIN_PREFIX + key),
}

export const browserBiometry: Biometry = {
  async getType() {
    const { biometry } = useDeviceStore.getState()
    return biometry === 'none' ? null : biometry
  },
  async setSecret(key, value) {
    await browserKeychain.set(key, value)
    return true
  },
  hasSecret: async key => (await browserKeychain.get(key)) !== null,
  getSecret: async key =>
    useDeviceStore.getState().isBiometryAccepted
      ? browserKeychain.get(key)
      : null,
  removeSecret: browserKeychain.remove,
}
