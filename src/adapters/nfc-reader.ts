export type NfcAvailability = 'enabled' | 'disabled' | 'unsupported'

export type NfcErrorReason = 'cancelled' | 'timeout' | 'connectionLost'

export class NfcError extends Error {
  readonly reason: NfcErrorReason

  constructor(reason: NfcErrorReason, options?: ErrorOptions) {
    super(`NFC session ended: reason=${reason}`, options)
    this.reason = reason
  }
}

/** A card on the reader. The UID and the frames are upper-case hexadecimal. */
export interface CardConnection {
  uid: string
  /** Resolves with the response, status bytes included. Rejects with an NfcError. */
  transceive(command: string): Promise<string>
}

export interface NfcReader {
  getAvailability(): Promise<NfcAvailability>
  openSettings(): Promise<void>
  /** Waits for a card. `prompt` is the text of the iOS system sheet. Rejects with an NfcError. */
  connect(prompt: string): Promise<CardConnection>
  /** Ends the session. A pending `connect` rejects with the reason `cancelled`. */
  disconnect(): Promise<void>
}
