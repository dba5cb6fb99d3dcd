import axios, {
  type AxiosRequestConfig,
  type AxiosResponse,
  isAxiosError,
  isCancel,
} from 'axios'

import { setOffline } from '@src/state/connectivity-store'
import { useLanguageStore } from '@src/state/language-store'
import { expireSession, useSessionStore } from '@src/state/session-store'

import { ApiError, type ErrorBody, NoResponseError } from './errors'
import { syncServerClock } from './server-clock'

const TIMEOUT_MS = 15_000

export const httpClient = axios.create({
  timeout: TIMEOUT_MS,
  validateStatus: null,
})

export function setApiUrl(url: string): void {
  httpClient.defaults.baseURL = url
}

/** Returns an image source for an API path that needs the session. */
export function getAuthorizedSource(path: string): {
  uri: string
  headers: Record<string, string>
} {
  return { uri: httpClient.getUri({ url: path }), headers: getSessionHeaders() }
}

/** Returns the response body, or throws ApiError or NoResponseError. */
export async function sendRequest<Body>(
  config: AxiosRequestConfig,
): Promise<Body> {
  const sessionToken = useSessionStore.getState().session?.token
  const response = await fetchResponse<Body>(config)
  const isSuccess = response.status < 300
  const errorBody = isSuccess ? undefined : parseErrorBody(response.data)

  // An error without the API's body comes from a proxy or a Wi-Fi sign-in page.
  if (!isSuccess && !errorBody) {
    setOffline(true)
    throw new NoResponseError()
  }

  setOffline(false)
  syncServerClock(String(response.headers.date))
  if (!errorBody) return response.data
  if (response.status >= 500) throw new NoResponseError(errorBody.message)
  if (response.status === 401 && sessionToken) expireSession(sessionToken)
  throw new ApiError(response.status, errorBody)
}

async function fetchResponse<Body>(
  config: AxiosRequestConfig,
): Promise<AxiosResponse<Body>> {
  try {
    return await httpClient.request<Body>({
      ...config,
      headers: {
        'Accept-Language': useLanguageStore.getState().language,
        ...getSessionHeaders(),
        ...config.headers,
      },
    })
  } catch (error) {
    if (isCancel(error) || !isAxiosError(error)) throw error
    setOffline(true)
    throw new NoResponseError()
  }
}

function getSessionHeaders(): Record<string, string> {
  const { session } = useSessionStore.getState()
  return session ? { Authorization: `Bearer ${session.token}` } : {}
}

/** Reads the API's error body, which arrives as bytes or text when a file was requested. */
function parseErrorBody(data: unknown): ErrorBody | undefined {
  const text =
    data instanceof ArrayBuffer ? new TextDecoder().decode(data) : data
  try {
    const body = typeof text === 'string' ? JSON.parse(text) : text
    return typeof body.code === 'string' && typeof body.message === 'string'
      ? body
      : undefined
  } catch {
    return undefined
  }
}
