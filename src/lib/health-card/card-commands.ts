import type { AesCipher } from '@src/adapters/aes-cipher'
import type { CardConnection } from '@src/adapters/nfc-reader'
import type { CardSync } from '@src/api/health-cards'

import { type CardContents, parseCardPages } from './pages'
import { TapError } from './tap-failure'

const SELECT_APPLICATION = '00A4040C08F0564E484341524400'
const AUTHENTICATE_WITH_PHONE_KEY = '9071000002010000'
const STATUS = { selected: '9000', additionalFrame: '91AF', success: '9100' }
const PAGE_HEX_LENGTH = 64

async function sendCommand(
  card: CardConnection,
  command: string,
  expectedStatus: string,
) {
  const response = await card.transceive(command)
  if (!response.endsWith(expectedStatus)) throw new TapError('notVerified')
  return response
}

/** Selects the application and returns the card's encrypted nonce. */
export async function startAuthentication(
  card: CardConnection,
): Promise<string> {
  const selectResponse = await card.transceive(SELECT_APPLICATION)
  if (!selectResponse.endsWith(STATUS.selected)) throw new TapError('wrongCard')
  return sendCommand(card, AUTHENTICATE_WITH_PHONE_KEY, STATUS.additionalFrame)
}

/** Relays the server's challenge and returns the card's proof. */
export function finishAuthentication(
  card: CardConnection,
  challenge: string,
): Promise<string> {
  return sendCommand(card, challenge, STATUS.success)
}

/** Runs the server's writes, then its reads, and returns every response in order. */
export async function runSyncCommands(
  card: CardConnection,
  sync: CardSync,
): Promise<string[]> {
  const responses = []
  for (const command of [
    ...sync.writeCommands,
    ...sync.pageReads.map(read => read.command),
  ]) {
    responses.push(await sendCommand(card, command, STATUS.success))
  }
  return responses
}

export async function decryptCardContents(
  aesCipher: AesCipher,
  sync: CardSync,
  responses: string[],
): Promise<CardContents> {
  const readResponses = responses.slice(sync.writeCommands.length)
  try {
    const pages = sync.pageReads.map(({ responseIv }, index) => {
      const ciphertext = readResponses[index]?.slice(0, PAGE_HEX_LENGTH) ?? ''
      return aesCipher.decryptText(ciphertext, sync.encKey, responseIv)
    })
    return parseCardPages(await Promise.all(pages))
  } catch {
    throw new TapError('notVerified')
  }
}
