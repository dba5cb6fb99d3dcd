import { act, fireEvent, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { buildRecipient } from '@dev/fake-api/transfer'
import type { Transaction } from '@src/api/transactions'
import type { Destination, Recipient } from '@src/api/transfers'
import type { Schemas } from '@src/api/types'
import { renderApp } from '@test/support/render'
import {
  createEnrolledAdapters,
  pressButton,
  TEST_PIN,
  typeDigits,
} from '@test/token/token-helpers'

export async function openTransfer(url = '/transfer') {
  return renderApp(url, { adapters: await createEnrolledAdapters() })
}

/** Sets the whole text at once, as pasting does. */
export async function fillField(label: string, text: string): Promise<void> {
  const field = await screen.findByLabelText(label)
  await act(async () => fireEvent.changeText(field, text))
}

export async function chooseBank(name: string): Promise<void> {
  await pressButton(/^Bank: /)
  await pressButton(new RegExp(name))
}

/** Returns the list to which each looked-up destination is appended. */
export function recordLookups(
  recipient: Partial<Recipient> = {},
): Destination[] {
  const destinations: Destination[] = []
  fakeApi.use(
    http.post('/transfers/lookup', async ({ request, response }) => {
      destinations.push((await request.json()).destination)
      return response(200).json(buildRecipient(recipient))
    }),
  )
  return destinations
}

/** Returns the list to which each transfer request is appended. */
export function recordTransfers(overrides: Partial<Transaction> = {}) {
  const requests: Schemas['TransferRequest'][] = []
  const transaction = buildTransaction({ type: 'transfer', ...overrides })
  fakeApi.use(
    http.post('/transfers', async ({ request, response }) => {
      requests.push(await request.json())
      return response(200).json(transaction)
    }),
    http.get('/transactions/{id}', ({ response }) =>
      response(200).json(transaction),
    ),
  )
  return requests
}

export async function reviewAmount(digits: string): Promise<void> {
  await pressButton('Continue')
  await typeDigits(digits)
  await pressButton('Review')
}

export async function confirmTransfer(): Promise<void> {
  await pressButton(/^Transfer \d/)
  await typeDigits(TEST_PIN)
}
