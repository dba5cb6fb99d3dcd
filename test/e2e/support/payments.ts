import type { Page } from '@playwright/test'

import type { Schemas } from '@src/api/types'

import { callApi, type Customer } from './backend'

export const PAYMENTS_URL = '**/payments'
export const RESOLVE_KEY_URL = '**/idempotency-keys/*/resolve'
export const FIXED_AMOUNT_CODE =
  'medivi://pay?pharmacy=10000008&amount=186000&note=Don%20thuoc%201042'

/** Returns the payload of a sample code of the dev server. */
export async function getSampleCode(label: string): Promise<string> {
  const { items } = await callApi<{
    items: { label: string; payload: string }[]
  }>('GET', '/dev/qr-samples')
  const sample = items.find(item => item.label === label)
  if (!sample) throw new Error(`GET /dev/qr-samples has no label "${label}"`)
  return sample.payload
}

export async function listPayments(
  customer: Customer,
): Promise<Schemas['Transaction'][]> {
  return (
    await customer.get<{ items: Schemas['Transaction'][] }>(
      '/transactions?type=pay',
    )
  ).items
}

/** Lets the next payment reach the server, and drops its response. */
export async function dropPaymentResponse(page: Page): Promise<void> {
  await page.route(
    PAYMENTS_URL,
    async route => {
      await route.fetch()
      await route.abort()
    },
    { times: 1 },
  )
}
