import { waitFor } from '@testing-library/react-native'

import { dropConnection, http } from '@dev/fake-api/http'
import { buildNotification } from '@dev/fake-api/notifications'
import { fakeApi } from '@dev/fake-api/server'
import { createPollingPushChannel } from '@src/adapters/polling-push-channel'
import type { AppNotification } from '@src/api/notifications'
import { changeAppState } from '@test/support/app-state'

const OLD = buildNotification({ id: 'old' })
const FIRST = buildNotification({ id: 'first' })
const SECOND = buildNotification({ id: 'second' })

let unregister = () => {}
afterEach(() => unregister())

/** Answers successive polls with `pages`. Null drops the connection. */
function scriptPolls(...pages: (AppNotification[] | null)[]) {
  fakeApi.use(
    http.get('/notifications', ({ response }) => {
      const items = pages.shift()
      return items
        ? response(200).json({ items, nextCursor: null })
        : dropConnection()
    }),
  )
}

/** Opens the app, and returns the list to which the channel appends each delivered ID. */
function openChannel(): string[] {
  const deliveredIds: string[] = []
  const channel = createPollingPushChannel()
  channel.onMessage(message => deliveredIds.push(message.id))
  unregister = channel.register('user-id')
  return deliveredIds
}

test('delivers what arrived since the last poll, oldest first, and no history', async () => {
  scriptPolls([OLD], [SECOND, FIRST, OLD])
  const deliveredIds = openChannel()

  changeAppState('active')

  await waitFor(() => expect(deliveredIds).toEqual(['first', 'second']))
})

test('overlapping polls deliver a notification once', async () => {
  scriptPolls([], [FIRST], [FIRST], [SECOND, FIRST])
  const deliveredIds = openChannel()

  for (let pollCount = 0; pollCount < 3; pollCount++) changeAppState('active')

  await waitFor(() => expect(deliveredIds).toEqual(['first', 'second']))
})

test('a restart does not deliver a notification again', async () => {
  scriptPolls([], [FIRST], [SECOND, FIRST])
  const idsBeforeRestart = openChannel()
  changeAppState('active')
  await waitFor(() => expect(idsBeforeRestart).toEqual(['first']))
  unregister()

  const idsAfterRestart = openChannel()

  await waitFor(() => expect(idsAfterRestart).toEqual(['second']))
})

test('skips a notification that the user has already read', async () => {
  scriptPolls([], [SECOND, { ...FIRST, read: true }])
  const deliveredIds = openChannel()

  changeAppState('active')

  await waitFor(() => expect(deliveredIds).toEqual(['second']))
})

test('the poll after a failed one delivers its notifications', async () => {
  scriptPolls([], null, [FIRST])
  const deliveredIds = openChannel()

  changeAppState('active')
  changeAppState('active')

  await waitFor(() => expect(deliveredIds).toEqual(['first']))
})
