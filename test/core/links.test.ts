import { redirectSystemPath } from '../../app/+native-intent'

const RETURN_LINK = 'medivi://bank-card/return?transactionId=c4a9e2f7-1b3d'

test('a Medivi payment link reaches the Pay flow whole', () => {
  const link = 'medivi://pay?pharmacy=10000008&amount=186000&note=Thu%E1%BB%91c'

  const route = new URL(
    redirectSystemPath({ path: link, initial: true }) ?? '',
    'medivi://app',
  )

  expect([route.pathname, route.searchParams.get('payload')]).toEqual([
    '/pay',
    link,
  ])
})

test("the checkout's return link leaves a running app on its screen", () => {
  expect(redirectSystemPath({ path: RETURN_LINK, initial: false })).toBeNull()
})

test("the checkout's return link opens the payment after a restart", () => {
  expect(redirectSystemPath({ path: RETURN_LINK, initial: true })).toBe(
    '/transactions/c4a9e2f7-1b3d',
  )
})

test('any other link is left to the router', () => {
  expect(
    redirectSystemPath({ path: 'medivi://statement', initial: true }),
  ).toBe('medivi://statement')
})
