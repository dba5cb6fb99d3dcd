import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'

/** Encrypted storage that never leaves this device. */
export interface Keychain {
  get: (key: string) => Promise<string | null>
  set: (key: string, value: string) => Promise<void>
  remove: (key: string) => Promise<void>
}

export const nativeKeychain: Keychain = {
  async get(key) {
    const credentials = await getGenericPassword({ service: key })
    return credentials ? credentials.password : null
  },
  async set(key, value) {
    const result = await setGenericPassword(key, value, {
      service: key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    })
    if (!result) throw new Error(`The keychain did not store key "${key}"`)
  },
  async remove(key) {
    await resetGenericPassword({ service: key })
  },
}
