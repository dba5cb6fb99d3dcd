import { screen } from '@testing-library/react-native'

import { buildSavedCard } from '@dev/fake-api/bank-cards'
import { dropConnection, http } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

import { scriptSavedCards } from './bank-card-helpers'

const CARD = buildSavedCard()

async function requestDeletion() {
  const deletedIds: string[] = []
  scriptSavedCards(CARD)
  fakeApi.use(
    http.delete('/saved-cards/{id}', ({ params, response }) => {
      deletedIds.push(params.id)
      return response(204).empty()
    }),
  )
  await renderApp('/card-book')
  await pressButton('Delete Vietcombank card ending in 0018')
  return deletedIds
}

test('an empty card book says how a card gets there', async () => {
  await renderApp('/card-book')

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
})

test('a card is deleted after the confirmation', async () => {
  const deletedIds = await requestDeletion()

  await pressButton('Delete card')

  expect(await screen.findByText('No saved cards')).toBeOnTheScreen()
  expect(deletedIds).toEqual([CARD.id])
})

test('cancelling the confirmation keeps the card', async () => {
  const deletedIds = await requestDeletion()

  await pressButton('Cancel')

  expect(screen.getByText(CARD.maskedPan)).toBeOnTheScreen()
  expect(deletedIds).toEqual([])
})

test('a failed deletion keeps the card and shows the error', async () => {
  await requestDeletion()
  fakeApi.use(http.delete('/saved-cards/{id}', dropConnection))

  await pressButton('Delete card')

  expect(await screen.findByRole('alert')).toBeOnTheScreen()
  expect(screen.getByText(CARD.maskedPan)).toBeOnTheScreen()
})
