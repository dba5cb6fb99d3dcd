import { HttpResponse } from 'msw'
import { createOpenApiHttp } from 'openapi-msw'

import type { ErrorBody } from '@src/api/errors'
import type { paths } from '@src/api/schema'

export const FAKE_API_URL = 'http://api.medivi.test'

/** msw's `http`, with paths, parameters and bodies checked against server/openapi.json. */
export const http = createOpenApiHttp<paths>({ baseUrl: FAKE_API_URL })

/** A 4xx refusal or a 5xx failure, in the API's error format. */
export function replyWithError(
  status: number,
  body: ErrorBody,
): HttpResponse<never> {
  return HttpResponse.json<ErrorBody>(body, { status }) as HttpResponse<never>
}

/** The connection drops before any response arrives. */
export function dropConnection(): HttpResponse<never> {
  return HttpResponse.error() as HttpResponse<never>
}

/** Holds a reply back: the handler awaits `opened`, and the test calls `open()`. */
export function createGate(): { opened: Promise<void>; open: () => void } {
  let open = () => {}
  const opened = new Promise<void>(resolve => {
    open = resolve
  })
  return { opened, open }
}
