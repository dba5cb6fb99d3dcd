import transcript from '@dev/fake-api/health-card-transcript.json'
import type { FakeHealthCard } from '@test/fakes/fake-health-card'

import { createTranscriptCard } from './transcript-card'

const SELECT = '00A4040C08F0564E484341524400'
const AUTHENTICATE = '9071000002010000'
const { writeCommands, pageReads } = transcript.sync

function authenticate(card: FakeHealthCard): string[] {
  return [SELECT, AUTHENTICATE, transcript.challenge].map(command =>
    card.transceive(command),
  )
}

test('answers the whole tap with the bytes that the server verifies', () => {
  const card = createTranscriptCard()
  const syncCommands = [
    ...writeCommands,
    ...pageReads.map(read => read.command),
  ]

  const responses = [
    ...authenticate(card),
    ...syncCommands.map(command => card.transceive(command)),
  ]

  const { nonceResponse, proofResponse, syncResponses } = transcript
  expect(responses).toEqual([
    '9000',
    nonceResponse,
    proofResponse,
    ...syncResponses,
  ])
})

test('refuses the challenge when it holds other keys', () => {
  expect(authenticate(createTranscriptCard().createCounterfeit()).at(-1)).toBe(
    '91AE',
  )
})

test('ends the session after a changed command', () => {
  const card = createTranscriptCard()
  const [command = ''] = writeCommands
  authenticate(card)

  const changedCommand = command.replace('908D00003F02', '908D00003F01')

  expect([card.transceive(changedCommand), card.transceive(command)]).toEqual([
    '911E',
    '91AE',
  ])
})

test('refuses a command that it has already run', () => {
  const card = createTranscriptCard()
  const [command = ''] = writeCommands
  authenticate(card)
  card.transceive(command)

  expect(card.transceive(command)).toBe('911E')
})

test('forgets its session when it leaves the field', () => {
  const card = createTranscriptCard()
  authenticate(card)

  card.powerOff()

  expect(card.transceive(writeCommands[0] ?? '')).toBe('919D')
})
