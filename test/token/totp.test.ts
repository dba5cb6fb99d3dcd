import {
  generateTotpCode,
  getNextCodeTimeMs,
  getTotpStep,
  getUnspentStep,
} from '@src/lib/totp'

// Base32 of the RFC 6238 key "12345678901234567890".
const RFC_SECRET = 'GEZDGNBVGY3TQOJQGEZDGNBVGY3TQOJQ'
const STEP_100_START_MS = 3_000_000

test.each([
  [59, '287082'],
  [1111111109, '081804'],
  [1234567890, '005924'],
  [20000000000, '353130'],
])('the code at %i s matches RFC 6238', (seconds, expected) => {
  const step = getTotpStep(seconds * 1000)

  expect(generateTotpCode(RFC_SECRET, step)).toBe(expected)
})

test('the current step is used while it is unspent', () => {
  expect(getUnspentStep(STEP_100_START_MS + 29_999, 99)).toBe(100)
})

test('the next step is used once the current one is spent', () => {
  expect(getUnspentStep(STEP_100_START_MS, 100)).toBe(101)
})

test('a code is available at once when only the current step is spent', () => {
  expect(getNextCodeTimeMs(100)).toBe(STEP_100_START_MS)
})

test('no code is available until the next step when that is spent too', () => {
  expect(getNextCodeTimeMs(101)).toBe(STEP_100_START_MS + 30_000)
})
