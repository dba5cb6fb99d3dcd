import { randomInt, randomUUID } from 'node:crypto'

import type { Schemas } from '@src/api/types'
import type { TokenCredential } from '@src/hooks/use-token-storage'
import { generateTotpCode, getTotpStep } from '@src/lib/totp'

import { API_URL } from './stack'

export const TEST_PIN = '482913'

interface CallOptions {
  body?: unknown
  sessionToken?: string
}

/** Calls the real server and returns the JSON body. Throws on an error status. */
export async function callApi<Body = unknown>(
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE',
  path: string,
  { body, sessionToken }: CallOptions = {},
): Promise<Body> {
  const isForm = body instanceof FormData
  const response = await fetch(API_URL + path, {
    method,
    headers: {
      'Idempotency-Key': randomUUID(),
      ...(!isForm && { 'Content-Type': 'application/json' }),
      ...(sessionToken && { Authorization: `Bearer ${sessionToken}` }),
    },
    body: isForm ? body : JSON.stringify(body),
  })
  const text = await response.text()
  if (!response.ok)
    throw new Error(`${method} ${path} returned ${response.status}: ${text}`)
  return text && JSON.parse(text)
}

/** Runs SQL as the operator, waits for the command that it queued, and returns the rows. */
export async function runOperatorSql<Row = Record<string, unknown>>(
  sql: string,
): Promise<Row[]> {
  return (
    await callApi<{ rows: Row[] }>('POST', '/dev/operator', { body: { sql } })
  ).rows
}

/** Returns the six-digit code in the newest SMS to `phone`, which is in E.164. */
export async function readSmsCode(phone: string): Promise<string> {
  const { items } = await callApi<{ items: { text: string }[] }>(
    'GET',
    `/dev/sms?phone=${encodeURIComponent(phone)}`,
  )
  const code = items[0]?.text.match(/\b\d{6}\b/)?.[0]
  if (!code) throw new Error(`No SMS with a code was sent to ${phone}`)
  return code
}

/** Returns an unused mobile number in E.164. */
export function createPhoneNumber(): string {
  return `+8497${randomInt(1_000_000, 10_000_000)}`
}

/** A signed-in user of the real server. */
export class Customer {
  token?: { credential: TokenCredential; pin: string }

  constructor(
    readonly phone: string,
    readonly userId: string,
    readonly sessionToken: string,
    readonly accountNo: string,
  ) {}

  get<Body = unknown>(path: string): Promise<Body> {
    return callApi<Body>('GET', path, { sessionToken: this.sessionToken })
  }

  post<Body = unknown>(path: string, body?: unknown): Promise<Body> {
    return callApi<Body>('POST', path, {
      body,
      sessionToken: this.sessionToken,
    })
  }

  patch<Body = unknown>(path: string, body: unknown): Promise<Body> {
    return callApi<Body>('PATCH', path, {
      body,
      sessionToken: this.sessionToken,
    })
  }

  async getBalance(): Promise<number> {
    return (await this.get<Schemas['Wallet']>('/wallet')).balance
  }

  async topUp(amount: number): Promise<void> {
    await runOperatorSql(
      `SELECT operator.credit_topup('${this.accountNo}', ${amount}, '${randomUUID()}')`,
    )
  }

  /** Enrols a new token device, which resets the spent time steps. */
  async enrolToken(pin: string, currentPin?: string): Promise<void> {
    const deviceId = randomUUID()
    const { secret } = await this.post<{ secret: string }>('/token-devices', {
      deviceId,
      pin,
      currentPin,
    })
    this.token = { credential: { deviceId, secret }, pin }
  }

  /** Spends the earliest time step that the server still accepts. Each 30 seconds allow three. */
  getConfirmation() {
    if (!this.token) throw new Error(`${this.phone} has no token`)
    const { credential, pin } = this.token
    const { deviceId, secret, lastSpentStep = 0 } = credential
    // The margin keeps the previous step from expiring while the request is on its way.
    const earliestStep = getTotpStep(Date.now() + 5_000) - 1
    credential.lastSpentStep = Math.max(earliestStep, lastSpentStep + 1)
    const totpCode = generateTotpCode(secret, credential.lastSpentStep)
    return { deviceId, pin, totpCode }
  }
}

/** Signs in without an SMS code. The customer has no token. */
export async function createSession(phone: string): Promise<Customer> {
  const { sessionToken, user } = await callApi<{
    sessionToken: string
    user: Schemas['User']
  }>('POST', '/dev/sessions', { body: { phone } })
  const wallet = await callApi<Schemas['Wallet']>('GET', '/wallet', {
    sessionToken,
  })
  return new Customer(user.phone, user.id, sessionToken, wallet.accountNo)
}

/** Creates a user with a name, a token whose PIN is TEST_PIN, and `balance` in the wallet. */
export async function createCustomer({
  phone = createPhoneNumber(),
  fullName = 'Nguyễn Thị Hường',
  balance = 0,
  hasToken = true,
} = {}): Promise<Customer> {
  const customer = await createSession(phone)
  await customer.patch('/me', { fullName })
  if (hasToken) await customer.enrolToken(TEST_PIN)
  if (balance > 0) await customer.topUp(balance)
  return customer
}

/** Signs in as a seeded test login, the first by default. Other tests share its data. */
export async function getSeededCustomer(phone?: string): Promise<Customer> {
  const { items } = await callApi<{ items: { phone: string; pin?: string }[] }>(
    'GET',
    '/dev/logins',
  )
  const login = phone ? items.find(item => item.phone === phone) : items[0]
  if (!login) throw new Error(`GET /dev/logins does not list ${phone}`)

  const customer = await createSession(login.phone)
  if (login.pin) await customer.enrolToken(login.pin, login.pin)
  return customer
}
