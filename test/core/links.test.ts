import { redirectSystemPath } from '../../app/+native-intent'

const RETURN_LINK = 'medivi://bank-card/return?transactionId=c4a9e2f7-1b3d'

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
