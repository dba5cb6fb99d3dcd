import { randomBytes } from 'node:crypto'

import type { Page } from '@playwright/test'

import type { Schemas } from '@src/api/types'
import {
  type CardPersonalisation,
  FakeHealthCard,
} from '@test/fakes/fake-health-card'

import {
  callApi,
  createCustomer,
  type Customer,
  readSmsCode,
  runOperatorSql,
  TEST_PIN,
} from './backend'

export interface IssuedCard {
  cardNo: string
  password: string
  chip: FakeHealthCard
}

type Scenario = 'Hold still' | 'Remove early' | 'Remove late' | 'Wrong keys'

/** Issues a card as the operator does, and personalises a fake chip from the supplier's export. */
export async function issueCard(
  holder: Customer,
  holderName = 'Nguyễn Thị Hường',
): Promise<IssuedCard> {
  const uid = `04${randomBytes(6).toString('hex').toUpperCase()}`
  await runOperatorSql(
    `SELECT operator.issue_health_card('${uid}', '${holderName}', '${holder.phone}')`,
  )
  const { cards } = await callApi<{ cards: CardPersonalisation[] }>(
    'GET',
    '/dev/health-cards',
  )
  const personalisation = cards.find(card => card.uid === uid)
  if (!personalisation)
    throw new Error(`The export has no card with uid=${uid}`)
  return {
    cardNo: personalisation.cardNo,
    password: await readSmsCode(holder.phone),
    chip: new FakeHealthCard(personalisation),
  }
}

/** Authenticates the card and performs `operation` through the API, without updating the chip. */
async function tapThroughApi(
  customer: Customer,
  { chip, cardNo, password }: IssuedCard,
  operation: 'link' | 'load',
  fields = {},
): Promise<void> {
  chip.transceive('00A4040C08F0564E484341524400')
  const { id, command } = await customer.post<Schemas['TapChallenge']>(
    '/health-card/taps',
    {
      uid: chip.uid,
      operation,
      cardResponse: chip.transceive('9071000002010000'),
    },
  )
  await customer.post(`/health-card/${operation}`, {
    tap: { id, cardResponse: chip.transceive(command) },
    confirmation: customer.getConfirmation(),
    cardNo,
    cardPassword: password,
    ...fields,
  })
}

/** A new customer with 500,000 in the wallet, and a linked card that holds `cardBalance`. */
export async function createCardholder(
  cardBalance = 100_000,
  holderName?: string,
) {
  const customer = await createCustomer({ balance: 500_000 + cardBalance })
  const card = await issueCard(customer, holderName)
  await tapThroughApi(customer, card, 'link')
  if (cardBalance > 0)
    await tapThroughApi(customer, card, 'load', { amount: cardBalance })
  // A new enrolment gives the app all three time steps.
  await customer.enrolToken(TEST_PIN, TEST_PIN)
  return { customer, card }
}

export async function getLinkedCard(customer: Customer) {
  return (await customer.get<Schemas['LinkedCard']>('/health-card')).card
}

/** Holds a card to the phone through the preview's reader panel. `label` is its number or name. */
export async function presentCard(
  page: Page,
  label: string,
  scenario: Scenario = 'Hold still',
): Promise<void> {
  const panel = page.getByTestId('card-reader-panel')
  // Screenshots hide the panel, and a dispatched event needs no visible target.
  await panel.getByText(scenario).dispatchEvent('click')
  await panel.getByText(label).dispatchEvent('click')
}
