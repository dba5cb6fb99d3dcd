/** Replaces the global WebSocket, so that a test plays the server. */
export class FakeWebSocket {
  static instances: FakeWebSocket[] = []

  onopen: (() => void) | null = null
  onmessage: ((event: { data: string }) => void) | null = null
  onclose: ((event: { code: number }) => void) | null = null
  send = jest.fn()
  close = jest.fn()

  constructor(readonly url: string) {
    FakeWebSocket.instances.push(this)
  }

  static install(): void {
    FakeWebSocket.instances = []
    Object.defineProperty(globalThis, 'WebSocket', {
      value: FakeWebSocket,
      configurable: true,
      writable: true,
    })
  }

  static getLatest(): FakeWebSocket {
    const socket = FakeWebSocket.instances.at(-1)
    if (!socket) throw new Error('No WebSocket was opened')
    return socket
  }

  receive(type: 'changed' | 'heartbeat'): void {
    this.onmessage?.({ data: JSON.stringify({ type }) })
  }
}
