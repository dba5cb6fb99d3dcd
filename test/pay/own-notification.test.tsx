import { screen, waitFor } from '@testing-library/react-native'

import { buildTransaction } from '@dev/fake-api/core'
import {
  buildNotification,
  createNotificationHandlers,
} from '@dev/fake-api/notifications'
import { fakeApi } from '@dev/fake-api/server'
import { fetchNotifications } from '@src/api/notifications'

import {
  confirmPayment,
  replyWithTransaction,
  scanFromHome,
  scriptPayments,
} from './pay-helpers'

test("a final result marks only the payer's notification of it as read", async () => {
  const transactionId = buildTransaction().id
  fakeApi.use(
    ...createNotificationHandlers([
      buildNotification({ id: 'payer', transactionId }),
      buildNotification({ id: 'staff', transactionId, pharmacyId: 'pharmacy' }),
      buildNotification({ id: 'other', transactionId: 'other' }),
    ]),
  )
  scriptPayments(replyWithTransaction())
  await scanFromHome()

  await confirmPayment()
  await screen.findByText('Payment successful')

  await waitFor(async () => {
    const { items } = await fetchNotifications()
    expect(items.filter(item => item.read).map(item => item.id)).toEqual([
      'payer',
    ])
  })
})
