import AsyncStorage from '@react-native-async-storage/async-storage'
import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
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

const INITIALIZED_KEY = 'keychain-initialized'

/** Deleting the app on iOS erases AsyncStorage but keeps the keychain, and the session in it. */
async function erasePreviousInstallation(): Promise<void> {
  if (await AsyncStorage.getItem(INITIALIZED_KEY)) return
  const services = await getAllGenericPasswordServices({ skipUIAuth: true })
  await Promise.all(services.map(service => resetGenericPassword({ service })))
  await AsyncStorage.setItem(INITIALIZED_KEY, 'true')
}

export const nativeKeychain: Keychain = {
  async get(key) {
    await erasePreviousInstallation()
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
