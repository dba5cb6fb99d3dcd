import { act, waitFor } from '@testing-library/react-native'

import { buildHealthCard, replyWithLinkedCard } from '@dev/fake-api/health-card'
import transcript from '@dev/fake-api/health-card-transcript.json'
import { fakeApi } from '@dev/fake-api/server'
import type { NfcAvailability } from '@src/adapters/nfc-reader'
import type { HealthCard } from '@src/api/health-cards'
import type {
  ContactlessCard,
  PresentationOptions,
} from '@test/fakes/fake-card-reader'
import { renderApp } from '@test/support/render'
import { createEnrolledAdapters } from '@test/token/token-helpers'

import { createTranscriptCard } from './transcript-card'

export const CARD_PASSWORD = '258369'
export const { sync } = transcript

interface CardAppOptions {
  linkedCard?: HealthCard | null
  nfc?: NfcAvailability
}

/** Opens the Card tab of a user with a token. */
export async function openCardTab({
  linkedCard = buildHealthCard(),
  nfc = 'enabled',
}: CardAppOptions = {}) {
  fakeApi.use(replyWithLinkedCard(linkedCard))
  const adapters = await createEnrolledAdapters()
  const reader = adapters.nfcReader
  reader.availability = nfc
  const app = await renderApp('/card', { adapters })

  async function presentCard({
    card = createTranscriptCard(),
    ...options
  }: PresentationOptions & { card?: ContactlessCard } = {}) {
    await waitFor(() => expect(reader.isWaiting).toBe(true))
    await act(async () => reader.presentCard(card, options))
  }

  return { ...app, reader, presentCard }
}
