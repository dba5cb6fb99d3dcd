import type {
  FilterKeys,
  OperationRequestBodyContent,
  PathsWithMethod,
  ResponseObjectMap,
  SuccessResponse,
} from 'openapi-typescript-helpers'

import type { paths } from './schema'
import { sendRequest } from './transport'

type Method = 'get' | 'post' | 'put' | 'patch' | 'delete'

type ParametersOf<Operation> = Operation extends { parameters: infer All }
  ? All
  : never

interface RequestOptions<Operation> {
  /** Values for the `{name}` segments of the path. */
  path?: FilterKeys<Required<ParametersOf<Operation>>, 'path'>
  query?: FilterKeys<Required<ParametersOf<Operation>>, 'query'>
  body?: OperationRequestBodyContent<Operation> | FormData
  idempotencyKey?: string
  signal?: AbortSignal
  timeoutMs?: number
  responseType?: 'arraybuffer' | 'text'
  onUploadProgress?: (fraction: number) => void
}

type ResponseBody<Operation> =
  ResponseObjectMap<Operation> extends infer Responses extends Record<
    string | number,
    unknown
  >
    ? SuccessResponse<Responses>
    : never

function fillPath(template: string, values: object): string {
  return Object.entries(values).reduce(
    (url, [name, value]) => url.replace(`{${name}}`, encodeURIComponent(value)),
    template,
  )
}

function createMethod<M extends Method>(method: M) {
  return <Path extends PathsWithMethod<paths, M> & keyof paths>(
    path: Path,
    options: RequestOptions<paths[Path][M]> = {},
  ): Promise<ResponseBody<paths[Path][M]>> => {
    const { body, idempotencyKey, onUploadProgress } = options

    return sendRequest({
      method,
      url: fillPath(path, options.path ?? {}),
      params: options.query,
      data: body,
      headers: {
        ...(idempotencyKey && { 'Idempotency-Key': idempotencyKey }),
        // Without it axios sends React Native's FormData as a URL-encoded form.
        ...(body instanceof FormData && {
          'Content-Type': 'multipart/form-data',
        }),
      },
      signal: options.signal,
      timeout: options.timeoutMs,
      responseType: options.responseType,
      onUploadProgress:
        onUploadProgress && (event => onUploadProgress(event.progress ?? 0)),
    })
  }
}

/** The HTTP API, with paths, parameters and bodies typed from server/openapi.json. */
export const api = {
  get: createMethod('get'),
  post: createMethod('post'),
  put: createMethod('put'),
  patch: createMethod('patch'),
  delete: createMethod('delete'),
}
