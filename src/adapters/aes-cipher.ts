export interface AesCipher {
  /** Decrypts AES-128-CBC with PKCS#7 padding to UTF-8 text. The arguments are hexadecimal. */
  decryptText(ciphertext: string, key: string, iv: string): Promise<string>
}
