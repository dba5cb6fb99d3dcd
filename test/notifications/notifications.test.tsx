import { act, fireEvent, screen, waitFor } from '@testing-library/react-native'

import {
  buildNotification,
  createNotificationHandlers,
} from '@dev/fake-api/notifications'
import { fakeApi } from '@dev/fake-api/server'
import { getNotificationLink } from '@src/lib/notification-links'
import { useSessionStore } from '@src/state/session-store'
import { renderApp } from '@test/support/render'

function serveNotifications() {
  const payment = buildNotification()
  const security = buildNotification({
    id: 'security',
    category: 'system',
    title: 'Token PIN changed',
    transactionId: null,
    transactionType: null,
  })
  fakeApi.use(...createNotificationHandlers([payment, security]))
  return { payment, security }
}

async function pressButton(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }))
}

describe('list', () => {
  test('says when there is nothing', async () => {
    fakeApi.use(...createNotificationHandlers([]))

    await renderApp('/notifications')

    expect(await screen.findByText('No notifications yet')).toBeOnTheScreen()
  })

  test('a category hides the others', async () => {
    const { payment, security } = serveNotifications()
    await renderApp('/notifications')

    await pressButton('System')

    expect(await screen.findByText(security.title)).toBeOnTheScreen()
    expect(screen.queryByText(payment.title)).toBeNull()
  })

  test('a tap opens the transaction and marks the notification as read', async () => {
    const { payment } = serveNotifications()
    const { getPathname } = await renderApp('/notifications')

    await pressButton(/^Unread, Payment successful/)

    expect(getPathname()).toBe(`/transactions/${payment.transactionId}`)
    await waitFor(() => expect(payment.read).toBe(true))
  })

  test('a tap on a notification without a link only marks it as read', async () => {
    serveNotifications()
    const { getPathname } = await renderApp('/notifications')

    await pressButton(/^Unread, Token PIN changed/)

    expect(
      await screen.findByRole('button', { name: /^Token PIN changed/ }),
    ).toBeOnTheScreen()
    expect(getPathname()).toBe('/notifications')
  })

  test('Mark all as read leaves nothing unread', async () => {
    serveNotifications()
    await renderApp('/notifications')
    await screen.findAllByRole('button', { name: /^Unread/ })

    await pressButton('Mark all as read')

    await waitFor(() =>
      expect(
        screen.queryByRole('button', { name: /^Unread|^Mark all/ }),
      ).toBeNull(),
    )
  })

  test('More shows the unread count', async () => {
    serveNotifications()

    await renderApp('/more')

    expect(await screen.findByText('2')).toBeOnTheScreen()
  })
})

describe('alerts', () => {
  test('a message raises one local alert', async () => {
    const { adapters } = await renderApp('/more')
    const message = buildNotification()

    await act(async () => adapters.pushChannel.emit(message))

    expect(adapters.localAlerts.show.mock.calls).toEqual([[message]])
  })

  test('a tap on an alert opens its transaction', async () => {
    const { payment } = serveNotifications()
    const { adapters, getPathname } = await renderApp('/more')

    await act(async () => adapters.localAlerts.pressAlert(payment))

    expect(getPathname()).toBe(`/transactions/${payment.transactionId}`)
  })

  test('signing out removes the alerts and stops new ones', async () => {
    const { adapters } = await renderApp('/more')

    await act(async () => useSessionStore.setState({ session: null }))
    await act(async () => adapters.pushChannel.emit(buildNotification()))

    expect(adapters.localAlerts.dismissAll).toHaveBeenCalled()
    expect(adapters.localAlerts.show).not.toHaveBeenCalled()
  })
})

test.each([
  [
    'pay',
    'transaction-id',
    '/pharmacy-staff/pharmacy-id/payments/transaction-id',
  ],
  ['payout', 'transaction-id', '/pharmacy-staff/pharmacy-id/payouts'],
  [null, null, '/pharmacy?pharmacyId=pharmacy-id'],
] as const)(
  'a staff notification of type %s links to the pharmacy section',
  (transactionType, transactionId, link) => {
    const notification = buildNotification({
      pharmacyId: 'pharmacy-id',
      transactionType,
      transactionId,
    })

    expect(getNotificationLink(notification)).toBe(link)
  },
)
