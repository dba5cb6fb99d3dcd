import { expect, request } from '@playwright/test'

import { API_URL, PREVIEW_URL } from './stack'

const STARTUP_TIMEOUT_MS = 600_000

/** Waits for the seeded server, and has Metro build the bundle so that no test waits for it. */
export default async function prepareStack() {
  const client = await request.newContext({
    baseURL: PREVIEW_URL,
    timeout: STARTUP_TIMEOUT_MS,
  })

  const html = await (await client.get('/')).text()
  const bundleUrl = html.match(/<script src="([^"]+)"/)?.[1]
  if (!bundleUrl) throw new Error(`${PREVIEW_URL} served no script: ${html}`)
  const bundle = await client.get(bundleUrl)
  if (!bundle.ok())
    throw new Error(`Metro failed: ${(await bundle.json()).message}`)

  await expect(() =>
    client.get(`${API_URL}/health`, { failOnStatusCode: true }),
  ).toPass({
    timeout: STARTUP_TIMEOUT_MS,
  })
  await client.dispose()
}
