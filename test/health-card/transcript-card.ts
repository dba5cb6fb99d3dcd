import transcript from '@dev/fake-api/health-card-transcript.json'
import { FakeHealthCard } from '@test/fakes/fake-health-card'

/** Three frames authenticate the card; seven write it and ten read it. */
export const AUTHENTICATION_FRAME_COUNT = 3
export const FRAME_COUNT =
  AUTHENTICATION_FRAME_COUNT + transcript.syncResponses.length

/** A card with the transcript's keys and nonces, which accepts the fake API's commands. */
export function createTranscriptCard(): FakeHealthCard {
  return new FakeHealthCard(transcript.personalisation, length =>
    Uint8Array.from({ length }, (_, index) => index),
  )
}
