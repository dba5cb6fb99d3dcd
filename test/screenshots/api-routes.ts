import type { Page } from '@playwright/test'

import { API_URL } from '@test/e2e/support/stack'

/** The preview has routes with the API's paths, so the port tells them apart. */
export function matchApiPath(path: string): RegExp {
  return new RegExp(`:${new URL(API_URL).port}${path}`)
}

export async function replyWithServerError(
  page: Page,
  url: RegExp,
  message: string,
): Promise<void> {
  await page.route(url, route =>
    route.fulfill({ status: 500, json: { code: 'internal_error', message } }),
  )
}
