import { i18n } from '@src/i18n'

import type { Schemas } from './types'

export type ErrorBody = Schemas['Error']
export type ErrorCode = ErrorBody['code']

/** The server refused the request with a 4xx status and changed nothing. */
export class ApiError extends Error {
  readonly code: ErrorCode
  readonly details: Omit<ErrorBody, 'code' | 'message'>

  constructor(
    readonly status: number,
    { code, message, ...details }: ErrorBody,
  ) {
    super(message)
    this.name = 'ApiError'
    this.code = code
    this.details = details
  }
}

/** A timeout, a lost connection or a 5xx status: the request may or may not have taken effect. */
export class NoResponseError extends Error {
  constructor(message: string = i18n.t('system:errors.noResponse')) {
    super(message)
    this.name = 'NoResponseError'
  }
}

/** Tells whether `error` is a refusal with one of `codes`, or any refusal when none is given. */
export function isApiError(
  error: unknown,
  ...codes: ErrorCode[]
): error is ApiError {
  return (
    error instanceof ApiError &&
    (codes.length === 0 || codes.includes(error.code))
  )
}

/** Returns text for the user. The message of any other exception is never shown. */
export function getErrorMessage(error: unknown): string {
  return error instanceof ApiError || error instanceof NoResponseError
    ? error.message
    : i18n.t('system:errors.unexpected')
}
