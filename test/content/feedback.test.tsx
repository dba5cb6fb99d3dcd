import { fireEvent, screen } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import { http, replyWithError } from '@dev/fake-api/http'
import { fakeApi } from '@dev/fake-api/server'
import { renderApp } from '@test/support/render'
import { pressButton } from '@test/token/token-helpers'

async function typeFeedback(text: string, url = '/feedback') {
  await renderApp(url)
  fireEvent.changeText(await screen.findByLabelText('Your message'), text)
}

test('feedback opened from a transaction shows it and sends its ID', async () => {
  const transaction = buildTransaction()
  const requests: unknown[] = []
  fakeApi.use(
    http.get('/transactions/{id}', ({ response }) =>
      response(200).json(transaction),
    ),
    http.post('/feedback', async ({ request, response }) => {
      requests.push(await request.json())
      return response(204).empty()
    }),
  )
  await typeFeedback('Paid twice', `/feedback?transactionId=${transaction.id}`)
  await screen.findByText(new RegExp(transaction.reference))

  await pressButton('Send feedback')

  expect(await screen.findByText('Thank you')).toBeOnTheScreen()
  expect(requests).toEqual([
    { text: 'Paid twice', transactionId: transaction.id },
  ])
})

test('blank text cannot be sent, and the screen says why', async () => {
  await typeFeedback('  \n')

  await pressButton('Send feedback')

  expect(screen.getByText('Write a message before you send.')).toBeOnTheScreen()
})

test('text over 1,000 characters is counted and refused, not truncated', async () => {
  await typeFeedback('a'.repeat(1_001))

  expect(screen.getByText('1001/1000')).toBeOnTheScreen()
  expect(screen.getByText('Use at most 1,000 characters.')).toBeOnTheScreen()
})

test('decomposed Vietnamese letters count as one character each', async () => {
  await typeFeedback('ệ'.repeat(1_000).normalize('NFD'))

  expect(screen.getByText('1000/1000')).toBeOnTheScreen()
  expect(screen.queryByRole('alert')).toBeNull()
})

test('a refusal shows its message and keeps the text', async () => {
  fakeApi.use(
    http.post('/feedback', () =>
      replyWithError(429, {
        code: 'rate_limited',
        message: 'Try again later.',
      }),
    ),
  )
  await typeFeedback('The map is slow')

  await pressButton('Send feedback')

  expect(await screen.findByText('Try again later.')).toBeOnTheScreen()
  expect(screen.getByDisplayValue('The map is slow')).toBeOnTheScreen()
})

test('leaving with unsent text asks first', async () => {
  await typeFeedback('The map is slow')

  await pressButton('Back')

  expect(await screen.findByText('Discard what you entered?')).toBeOnTheScreen()
})
