import type { AesCipher } from '@src/adapters/aes-cipher'
import {
  type CardConnection,
  NfcError,
  type NfcReader,
} from '@src/adapters/nfc-reader'
import { type ErrorCode, isApiError, NoResponseError } from '@src/api/errors'
import {
  type CardSync,
  completeTap,
  startTap,
  type TapOperation,
  type TapProof,
} from '@src/api/health-cards'

import {
  decryptCardContents,
  finishAuthentication,
  runSyncCommands,
  startAuthentication,
} from './card-commands'
import type { CardContents } from './pages'
import { TapError, type TapFailure } from './tap-failure'

export interface TapResponse {
  /** Absent when the server replays a transaction that an earlier request made. */
  sync?: CardSync | null
}

export interface TapRequest<Response extends TapResponse> {
  operation: TapOperation
  /** Sends the request that performs the operation, while the card is on the reader. */
  execute: (tap: TapProof) => Promise<Response>
}

export interface CompletedTap<Response> {
  response: Response
  /** Null when the operation took effect but the card could not be updated and read. */
  contents: CardContents | null
}

interface TapEnvironment {
  nfcReader: NfcReader
  aesCipher: AesCipher
  prompt: string
  onCardFound: () => void
}

const NFC_FAILURES = {
  cancelled: 'cancelled',
  timeout: 'timeout',
  connectionLost: 'removed',
} as const

const REFUSAL_FAILURES: Partial<Record<ErrorCode, TapFailure>> = {
  health_card_not_verified: 'notVerified',
  health_card_mismatch: 'wrongCard',
  health_card_tap_expired: 'timeout',
}

/** Returns the failure that another tap can fix, or undefined for any other error. */
export function findTapFailure(error: unknown): TapFailure | undefined {
  if (error instanceof TapError) return error.failure
  if (error instanceof NfcError) return NFC_FAILURES[error.reason]
  return isApiError(error) ? REFUSAL_FAILURES[error.code] : undefined
}

/** Only for requests that change nothing, where a missing response leaves no doubt. */
function throwUnreachable(error: unknown): never {
  throw error instanceof NoResponseError ? new TapError('unreachable') : error
}

/** The network repeated the request, and the first copy may still take effect. */
function throwUnknownIfRepeated(error: unknown): never {
  throw isApiError(error, 'health_card_tap_used')
    ? new NoResponseError()
    : error
}

async function authenticateCard(
  card: CardConnection,
  operation: TapOperation,
): Promise<TapProof> {
  const cardResponse = await startAuthentication(card)
  const tap = await startTap({ uid: card.uid, operation, cardResponse }).catch(
    throwUnreachable,
  )
  return {
    id: tap.id,
    cardResponse: await finishAuthentication(card, tap.command),
  }
}

async function syncCard(
  card: CardConnection,
  tapId: string,
  sync: CardSync,
  { nfcReader, aesCipher }: TapEnvironment,
): Promise<CardContents> {
  const responses = await runSyncCommands(card, sync)
  void nfcReader.disconnect()
  await completeTap(tapId, responses).catch(throwUnreachable)
  return decryptCardContents(aesCipher, sync, responses)
}

/** Runs one tap. It rejects only if the operation did not take effect or its outcome is unknown. */
export async function performTap<Response extends TapResponse>(
  { operation, execute }: TapRequest<Response>,
  environment: TapEnvironment,
): Promise<CompletedTap<Response>> {
  const { nfcReader, prompt, onCardFound } = environment
  const availability = await nfcReader.getAvailability()
  if (availability !== 'enabled') throw new TapError(availability)

  try {
    const card = await nfcReader.connect(prompt)
    onCardFound()
    const tap = await authenticateCard(card, operation)
    const isRead = operation === 'read'
    const response = await execute(tap).catch(
      isRead ? throwUnreachable : throwUnknownIfRepeated,
    )
    if (!response.sync) return { response, contents: null }

    // Any other operation has already taken effect, and the next tap updates the card.
    const contents = syncCard(card, tap.id, response.sync, environment)
    return {
      response,
      contents: await (isRead ? contents : contents.catch(() => null)),
    }
  } finally {
    void nfcReader.disconnect()
  }
}
