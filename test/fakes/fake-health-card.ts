import {
  bytesToHex,
  concatBytes,
  equalBytes,
  hexToBytes,
} from '@noble/ciphers/utils.js'

import { createCipher, FakeCardSession } from './fake-card-session'

/** One card of the file that the server exports for the card supplier. Bytes are hexadecimal. */
export interface CardPersonalisation {
  uid: string
  cardNo: string
  holderName: string
  dfName: string
  keys: string[]
  files: { number: number; pages: string[] }[]
}

type ByteSource = (length: number) => Uint8Array

const ISO_CLASS = 0x00
const INSTRUCTION = {
  authenticate: 0x71,
  proof: 0xaf,
  read: 0xad,
  write: 0x8d,
  commit: 0xc7,
}
const STATUS = {
  selected: '9000',
  applicationNotFound: '6A82',
  success: '9100',
  additionalFrame: '91AF',
  illegalCommand: '911C',
  integrityError: '911E',
  noSuchKey: '9140',
  permissionDenied: '919D',
  authenticationError: '91AE',
  boundaryError: '91BE',
  fileNotFound: '91F0',
}
const NO_DATA = new Uint8Array()

// The nonces need not be unpredictable here, and Hermes has no crypto.getRandomValues.
const generateBytes: ByteSource = length =>
  Uint8Array.from({ length }, () => Math.floor(Math.random() * 256))

const rotateLeft = (bytes: Uint8Array) =>
  concatBytes(bytes.slice(1), bytes.slice(0, 1))

const decodeLittleEndian = (bytes: Uint8Array) =>
  bytes.reduceRight((value, byte) => value * 256 + byte, 0)

const formatResponse = (data: Uint8Array, status: string) =>
  bytesToHex(data).toUpperCase() + status

/** A MIFARE DESFire EV2 card with one application. It shares no code with the server. */
export class FakeHealthCard {
  private readonly personalisation: CardPersonalisation
  private readonly createNonce: ByteSource
  private readonly files: Map<number, Uint8Array>
  private readonly uncommittedFiles = new Map<number, Uint8Array>()
  private isSelected = false
  private challenge: { key: Uint8Array; rndB: Uint8Array } | null = null
  private session: FakeCardSession | null = null

  constructor(
    personalisation: CardPersonalisation,
    createNonce = generateBytes,
  ) {
    this.personalisation = personalisation
    this.createNonce = createNonce
    this.files = new Map(
      personalisation.files.map(({ number, pages }) => [
        number,
        hexToBytes(pages.join('')),
      ]),
    )
  }

  get uid(): string {
    return this.personalisation.uid
  }

  /** Returns a card with the same UID and files, and other keys. */
  createCounterfeit(): FakeHealthCard {
    const keys = this.personalisation.keys.map(() =>
      bytesToHex(generateBytes(16)),
    )
    return new FakeHealthCard(
      { ...this.personalisation, keys },
      this.createNonce,
    )
  }

  /** Leaving the reader's field loses the selection, the session and uncommitted writes. */
  powerOff(): void {
    this.isSelected = false
    this.resetSession()
  }

  transceive(command: string): string {
    const [instructionClass, instruction = 0, , , bodyLength = 0, ...rest] =
      hexToBytes(command)
    const body = Uint8Array.from(rest.slice(0, bodyLength))
    if (instructionClass === ISO_CLASS) return this.selectApplication(body)
    if (!this.isSelected) return this.abortSession(STATUS.permissionDenied)
    if (instruction === INSTRUCTION.authenticate)
      return this.startAuthentication(body)
    if (instruction === INSTRUCTION.proof)
      return this.finishAuthentication(body)
    return this.runSecureCommand(instruction, body)
  }

  private selectApplication(dfName: Uint8Array): string {
    this.resetSession()
    this.isSelected = equalBytes(
      dfName,
      hexToBytes(this.personalisation.dfName),
    )
    return this.isSelected ? STATUS.selected : STATUS.applicationNotFound
  }

  private startAuthentication([slot = 0]: Uint8Array): string {
    this.resetSession()
    const hexKey = this.personalisation.keys[slot]
    if (!hexKey) return STATUS.noSuchKey
    const key = hexToBytes(hexKey)
    const rndB = this.createNonce(16)
    this.challenge = { key, rndB }
    return formatResponse(
      createCipher(key).encrypt(rndB),
      STATUS.additionalFrame,
    )
  }

  private finishAuthentication(ciphertext: Uint8Array): string {
    if (!this.challenge || ciphertext.length !== 32)
      return this.abortSession(STATUS.illegalCommand)
    const { key, rndB } = this.challenge
    this.challenge = null
    const plaintext = createCipher(key).decrypt(ciphertext)
    if (!equalBytes(plaintext.slice(16), rotateLeft(rndB)))
      return STATUS.authenticationError

    const rndA = plaintext.slice(0, 16)
    const transactionIdentifier = this.createNonce(4)
    const capabilities = new Uint8Array(12)
    this.session = new FakeCardSession(key, rndA, rndB, transactionIdentifier)
    const proof = concatBytes(
      transactionIdentifier,
      rotateLeft(rndA),
      capabilities,
    )
    return formatResponse(createCipher(key).encrypt(proof), STATUS.success)
  }

  private runSecureCommand(instruction: number, body: Uint8Array): string {
    const { session } = this
    if (!session) return this.abortSession(STATUS.authenticationError)
    const payload = session.verifyCommand(instruction, body)
    if (!payload) return this.abortSession(STATUS.integrityError)
    if (instruction === INSTRUCTION.commit) return this.commitFiles(session)
    if (instruction !== INSTRUCTION.read && instruction !== INSTRUCTION.write) {
      return this.abortSession(STATUS.illegalCommand)
    }

    const fileNumber = decodeLittleEndian(payload.slice(0, 1))
    const start = decodeLittleEndian(payload.slice(1, 4))
    const end = start + decodeLittleEndian(payload.slice(4, 7))
    const file = this.files.get(fileNumber)
    if (!file) return this.abortSession(STATUS.fileNotFound)
    if (end > file.length) return this.abortSession(STATUS.boundaryError)
    if (instruction === INSTRUCTION.read) {
      return formatResponse(
        session.buildResponse(file.slice(start, end)),
        STATUS.success,
      )
    }

    const uncommittedFile =
      this.uncommittedFiles.get(fileNumber) ?? file.slice()
    uncommittedFile.set(session.decryptCommandData(payload.slice(7)), start)
    this.uncommittedFiles.set(fileNumber, uncommittedFile)
    return formatResponse(session.buildResponse(NO_DATA), STATUS.success)
  }

  private commitFiles(session: FakeCardSession): string {
    this.uncommittedFiles.forEach((file, fileNumber) =>
      this.files.set(fileNumber, file),
    )
    this.uncommittedFiles.clear()
    return formatResponse(session.buildResponse(NO_DATA), STATUS.success)
  }

  private abortSession(status: string): string {
    this.resetSession()
    return status
  }

  private resetSession(): void {
    this.challenge = null
    this.session = null
    this.uncommittedFiles.clear()
  }
}
