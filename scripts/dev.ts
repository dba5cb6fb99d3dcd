// Starts the dev server and Metro. Usage: dev.ts browser|phone [--reset]
import { once } from 'node:events'
import { createServer } from 'node:net'
import { networkInterfaces } from 'node:os'
import { parseArgs } from 'node:util'

import concurrently, { type ConcurrentlyCommandInput } from 'concurrently'

import { DEFAULT_API_PORT, DEFAULT_METRO_PORT } from '../dev/ports'

const portOffset = Number(process.env.MEDIVI_PORT_OFFSET ?? 0)
const metroPort = DEFAULT_METRO_PORT + portOffset
const { positionals, values } = parseArgs({
  allowPositionals: true,
  options: { reset: { type: 'boolean' } },
})
const serverCommand = `scripts/venv python -m medivi_dev ${values.reset ? '--reset' : ''}`

function exitWithMessage(message: string): never {
  console.error(message)
  process.exit(1)
}

async function assertPortIsFree(port: number): Promise<void> {
  const server = createServer().listen(port)
  await once(server, 'listening').catch(() =>
    exitWithMessage(
      `Port ${port} is in use. Stop the program that holds it, or set MEDIVI_PORT_OFFSET=${portOffset + 100}.`,
    ),
  )
  await once(server.close(), 'close')
}

function findLanAddress(): string {
  const lanInterface = Object.values(networkInterfaces())
    .flat()
    .find(entry => entry?.family === 'IPv4' && !entry.internal)
  return (
    lanInterface?.address ??
    exitWithMessage(
      "No LAN address found. Join the phone's Wi-Fi network, or set MEDIVI_LAN_ADDRESS.",
    )
  )
}

function buildBrowserCommands(): ConcurrentlyCommandInput[] {
  console.log(`Preview: http://localhost:${metroPort}`)
  return [
    { name: 'server', command: serverCommand },
    {
      name: 'metro',
      command: `expo start dev/browser --localhost --port ${metroPort}`,
      env: { EXPO_OFFLINE: '1' },
    },
  ]
}

function buildPhoneCommands(): ConcurrentlyCommandInput[] {
  const host = process.env.MEDIVI_LAN_ADDRESS ?? findLanAddress()
  console.log(`Open http://${host}:${metroPort} in the development build.`)
  return [
    { name: 'server', command: `${serverCommand} --host ${host}` },
    {
      name: 'metro',
      command: `expo start dev/phone --dev-client --scheme medivi --port ${metroPort}`,
      env: {
        EXPO_OFFLINE: '1',
        MEDIVI_API_URL: `http://${host}:${DEFAULT_API_PORT + portOffset}`,
        REACT_NATIVE_PACKAGER_HOSTNAME: host,
      },
    },
  ]
}

async function runDevStack(): Promise<void> {
  await assertPortIsFree(metroPort)
  const commands =
    positionals[0] === 'phone' ? buildPhoneCommands() : buildBrowserCommands()
  await concurrently(commands, {
    killOthersOn: ['failure', 'success'],
    prefixColors: ['green', 'cyan'],
  }).result
}

// The failed process has already printed the cause.
runDevStack().catch(() => process.exit(1))
