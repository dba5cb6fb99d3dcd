import { openLiveConnection } from '@src/api/live-connection'
import { FakeWebSocket } from '@test/fakes/web-socket'

function openConnection() {
  jest.useFakeTimers()
  const callbacks = { onStatus: jest.fn(), onChange: jest.fn() }
  const close = openLiveConnection({
    url: 'ws://live.medivi.test',
    sessionToken: 'token',
    pharmacyId: 'pharmacy',
    ...callbacks,
  })
  return { ...callbacks, close, socket: FakeWebSocket.getLatest() }
}

test('the session token goes in the first message and not in the URL', () => {
  const { socket } = openConnection()

  socket.onopen?.()

  expect(socket.url).toBe('ws://live.medivi.test')
  expect(socket.send).toHaveBeenCalledWith(
    '{"sessionToken":"token","pharmacyId":"pharmacy"}',
  )
})

test('an open socket is not live until the server accepts the subscription', () => {
  const { socket, onStatus } = openConnection()

  socket.onopen?.()
  expect(onStatus).not.toHaveBeenCalled()
  socket.receive('changed')

  expect(onStatus).toHaveBeenLastCalledWith(true)
})

test('heartbeats keep the socket without a refetch', () => {
  const { socket, onChange } = openConnection()

  for (let index = 0; index < 4; index++) {
    jest.advanceTimersByTime(15_000)
    socket.receive('heartbeat')
  }

  expect(FakeWebSocket.instances).toHaveLength(1)
  expect(onChange).not.toHaveBeenCalled()
})

test('a silent socket stops being live and is replaced', () => {
  const { socket, onStatus } = openConnection()
  socket.receive('changed')

  jest.advanceTimersByTime(27_000)

  expect(onStatus).toHaveBeenLastCalledWith(false)
  expect(FakeWebSocket.instances).toHaveLength(2)
})

test('a refused subscription refetches, to show the lost access', () => {
  const { socket, onChange } = openConnection()

  socket.onclose?.({ code: 1008 })

  expect(onChange).toHaveBeenCalledTimes(1)
})

test('closing cancels a scheduled reconnection', () => {
  const { socket, close } = openConnection()
  socket.onclose?.({ code: 1001 })

  close()
  jest.advanceTimersByTime(60_000)

  expect(FakeWebSocket.instances).toHaveLength(1)
})
