import { DEFAULT_API_PORT, DEFAULT_METRO_PORT } from '@dev/ports'

const DEFAULT_DATABASE_URL =
  'postgresql://postgres:postgres@localhost:5432/medivi'
const TEST_PORT_OFFSET = 10

/** True runs the tests against an `npm run dev` that is already up, and its database. */
export const USES_DEV_STACK = process.env.MEDIVI_REUSE_DEV === '1'

const portOffset =
  Number(process.env.MEDIVI_PORT_OFFSET ?? 0) +
  (USES_DEV_STACK ? 0 : TEST_PORT_OFFSET)
const databaseUrl = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL)
databaseUrl.pathname += '_e2e'

export const API_URL = `http://127.0.0.1:${DEFAULT_API_PORT + portOffset}`
export const PREVIEW_URL = `http://localhost:${DEFAULT_METRO_PORT + portOffset}`

/** The settings that give the tests their own ports and database. */
export const STACK_ENVIRONMENT = {
  MEDIVI_PORT_OFFSET: String(portOffset),
  DATABASE_URL: databaseUrl.href,
}
