import { cbc } from '@noble/ciphers/aes.js'
import { bytesToUtf8, hexToBytes } from '@noble/ciphers/utils.js'

import type { AesCipher } from '@src/adapters/aes-cipher'

export const nobleAesCipher: AesCipher = {
  async decryptText(ciphertext, key, iv) {
    return bytesToUtf8(
      cbc(hexToBytes(key), hexToBytes(iv)).decrypt(hexToBytes(ciphertext)),
    )
  },
}
