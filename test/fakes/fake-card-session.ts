import { cbc, cmac } from '@noble/ciphers/aes.js'
import { concatBytes, equalBytes } from '@noble/ciphers/utils.js'

const BLOCK_SIZE = 16
const MAC_SIZE = 8
const PADDING_MARKER = 0x80

export function createCipher(
  key: Uint8Array,
  iv: Uint8Array = new Uint8Array(BLOCK_SIZE),
) {
  return cbc(key, iv, { disablePadding: true })
}

/** The card's side of EV2 secure messaging, from one authentication until the next error. */
export class FakeCardSession {
  private readonly encKey: Uint8Array
  private readonly macKey: Uint8Array
  private readonly transactionIdentifier: Uint8Array
  private counter = 0

  constructor(
    key: Uint8Array,
    rndA: Uint8Array,
    rndB: Uint8Array,
    transactionIdentifier: Uint8Array,
  ) {
    const context = concatBytes(
      Uint8Array.of(0x00, 0x01, 0x00, 0x80),
      rndA.slice(0, 2),
      rndA.slice(2, 8).map((byte, index) => byte ^ (rndB[index] ?? 0)),
      rndB.slice(6),
      rndA.slice(8),
    )
    this.encKey = cmac(concatBytes(Uint8Array.of(0xa5, 0x5a), context), key)
    this.macKey = cmac(concatBytes(Uint8Array.of(0x5a, 0xa5), context), key)
    this.transactionIdentifier = transactionIdentifier
  }

  /** Returns the command body without its MAC, or null if the MAC is wrong. */
  verifyCommand(instruction: number, body: Uint8Array): Uint8Array | null {
    const payload = body.slice(0, -MAC_SIZE)
    return equalBytes(
      body.slice(-MAC_SIZE),
      this.computeMac(instruction, payload),
    )
      ? payload
      : null
  }

  decryptCommandData(ciphertext: Uint8Array): Uint8Array {
    const paddedData = createCipher(
      this.encKey,
      this.computeIv(0xa5, 0x5a),
    ).decrypt(ciphertext)
    return paddedData.slice(0, paddedData.lastIndexOf(PADDING_MARKER))
  }

  /** Advances the command counter, then encrypts and signs `data`. */
  buildResponse(data: Uint8Array): Uint8Array {
    this.counter += 1
    const ciphertext = data.length > 0 ? this.encryptResponseData(data) : data
    return concatBytes(ciphertext, this.computeMac(0x00, ciphertext))
  }

  private encryptResponseData(data: Uint8Array): Uint8Array {
    const paddedData = new Uint8Array(
      (Math.floor(data.length / BLOCK_SIZE) + 1) * BLOCK_SIZE,
    )
    paddedData.set([...data, PADDING_MARKER])
    return createCipher(this.encKey, this.computeIv(0x5a, 0xa5)).encrypt(
      paddedData,
    )
  }

  private computeMac(code: number, data: Uint8Array): Uint8Array {
    const prefix = Uint8Array.of(
      code,
      ...this.encodeCounter(),
      ...this.transactionIdentifier,
    )
    return cmac(concatBytes(prefix, data), this.macKey).filter(
      (_, index) => index % 2 === 1,
    )
  }

  private computeIv(...label: number[]): Uint8Array {
    const block = new Uint8Array(BLOCK_SIZE)
    block.set([
      ...label,
      ...this.transactionIdentifier,
      ...this.encodeCounter(),
    ])
    return createCipher(this.encKey).encrypt(block)
  }

  private encodeCounter(): number[] {
    return [this.counter & 0xff, this.counter >> 8]
  }
}
