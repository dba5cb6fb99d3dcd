import {
  ACCESS_CONTROL,
  ACCESSIBLE,
  BIOMETRY_TYPE,
  ERROR_CODE,
  getGenericPassword,
  getSupportedBiometryType,
  hasGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain'

import { i18n } from '@src/i18n'
import { waitUntilActive } from '@src/lib/app-state'

export type BiometryType = 'face' | 'fingerprint'

/**
 * Keychain items behind a face or fingerprint prompt. iOS invalidates them at
 * each new enrolment, and Android when the screen lock is removed.
 */
export interface Biometry {
  /** Null when the phone has no sensor or nothing is enrolled. */
  getType: () => Promise<BiometryType | null>
  /** Returns false when the user did not pass the prompt, which only Android shows for a write. */
  setSecret: (key: string, value: string, prompt: string) => Promise<boolean>
  /** Shows no prompt. Android reports an invalidated item as present until `getSecret` has read it. */
  hasSecret: (key: string) => Promise<boolean>
  /** Returns null when the user did not pass the prompt, or when the item is invalid, which removes it. */
  getSecret: (key: string, prompt: string) => Promise<string | null>
  removeSecret: (key: string) => Promise<void>
}

const FINGERPRINT_TYPES = [BIOMETRY_TYPE.TOUCH_ID, BIOMETRY_TYPE.FINGERPRINT]

// Every other code describes the user or the sensor: cancelled, locked out, not enrolled.
const FAULT_CODES: unknown[] = [
  ERROR_CODE.INVALID_PARAMETERS,
  ERROR_CODE.STORAGE_ACCESS_ERROR,
  ERROR_CODE.INTERNAL_ERROR,
  undefined,
]

// Android either rejects an invalidated key, or has deleted it and fails to decrypt with a new one.
const INVALID_ITEM_CODES: unknown[] = [
  ERROR_CODE.AUTH_INVALIDATED,
  ERROR_CODE.INTERNAL_ERROR,
]

function ignoreFailedPrompt(error: { code?: string }): false {
  if (FAULT_CODES.includes(error.code)) throw error
  return false
}

function buildOptions(key: string, prompt: string) {
  return {
    service: key,
    accessControl: ACCESS_CONTROL.BIOMETRY_CURRENT_SET,
    authenticationPrompt: { title: prompt, cancel: i18n.t('cancel') },
  }
}

export const nativeBiometry: Biometry = {
  async getType() {
    const type = await getSupportedBiometryType()
    if (!type) return null
    return FINGERPRINT_TYPES.includes(type) ? 'fingerprint' : 'face'
  },
  async setSecret(key, value, prompt) {
    const result = await setGenericPassword(key, value, {
      ...buildOptions(key, prompt),
      accessible: ACCESSIBLE.WHEN_PASSCODE_SET_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM,
    }).catch(ignoreFailedPrompt)
    return result !== false
  },
  hasSecret: key => hasGenericPassword({ service: key }),
  async getSecret(key, prompt) {
    const credentials = await getGenericPassword(
      buildOptions(key, prompt),
    ).catch(async (error: { code?: string }) => {
      if (!INVALID_ITEM_CODES.includes(error.code))
        return ignoreFailedPrompt(error)
      await resetGenericPassword({ service: key })
      return null
    })
    // The secret arrives before the Face ID prompt has closed, and an inactive app cannot start
    // an NFC session or the in-app browser.
    await waitUntilActive()
    return credentials ? credentials.password : null
  },
  async removeSecret(key) {
    await resetGenericPassword({ service: key })
  },
}
