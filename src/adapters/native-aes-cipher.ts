import Aes from 'react-native-aes-crypto'

import { decodeHex } from '@src/lib/hex'

import type { AesCipher } from './aes-cipher'

export const nativeAesCipher: AesCipher = {
  decryptText(ciphertext, key, iv) {
    // In CBC mode the library takes the ciphertext as base64, and the key and IV as hexadecimal.
    const base64Ciphertext = btoa(String.fromCharCode(...decodeHex(ciphertext)))
    return Aes.decrypt(base64Ciphertext, key, iv, 'aes-128-cbc')
  },
}
