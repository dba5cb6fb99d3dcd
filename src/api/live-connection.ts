const MIN_RECONNECT_DELAY_MS = 1000
const MAX_RECONNECT_DELAY_MS = 15_000
// The server sends a heartbeat every 15 seconds. A mobile network can drop a socket silently.
const SILENCE_TIMEOUT_MS = 25_000
const POLICY_VIOLATION_CODE = 1008

interface LiveConnectionOptions {
  url: string
  sessionToken: string
  pharmacyId: string
  onStatus: (isLive: boolean) => void
  /** Also called on every connection, which covers what happened while disconnected. */
  onChange: () => void
}

/** Keeps a WebSocket subscribed to one pharmacy until the returned function is called. */
export function openLiveConnection({
  url,
  sessionToken,
  pharmacyId,
  onStatus,
  onChange,
}: LiveConnectionOptions): () => void {
  let socket: WebSocket
  let timer: ReturnType<typeof setTimeout> | undefined
  let reconnectDelayMs = MIN_RECONNECT_DELAY_MS

  function replaceTimer(callback: () => void, delayMs: number) {
    clearTimeout(timer)
    timer = setTimeout(callback, delayMs)
  }

  function connect() {
    socket = new WebSocket(url)
    replaceTimer(reconnect, SILENCE_TIMEOUT_MS)
    socket.onopen = () =>
      socket.send(JSON.stringify({ sessionToken, pharmacyId }))
    socket.onmessage = ({ data }) => {
      reconnectDelayMs = MIN_RECONNECT_DELAY_MS
      replaceTimer(reconnect, SILENCE_TIMEOUT_MS)
      onStatus(true)
      if (JSON.parse(data).type === 'changed') onChange()
    }
    socket.onclose = ({ code }) => {
      // The user has lost access, which the refetch will show.
      if (code === POLICY_VIOLATION_CODE) onChange()
      reconnect()
    }
  }

  function disconnect() {
    clearTimeout(timer)
    socket.onopen = socket.onmessage = socket.onclose = null
    socket.close()
    onStatus(false)
  }

  function reconnect() {
    disconnect()
    // Jitter spreads the reconnections that follow a server restart.
    replaceTimer(connect, reconnectDelayMs * (0.5 + Math.random()))
    reconnectDelayMs = Math.min(reconnectDelayMs * 2, MAX_RECONNECT_DELAY_MS)
  }

  connect()
  return disconnect
}
