/** Why a tap stopped before its operation took effect. */
export type TapFailure =
  | 'cancelled'
  | 'disabled'
  | 'unsupported'
  | 'timeout'
  | 'removed'
  | 'wrongCard'
  | 'notVerified'
  | 'unreachable'

export type TapStatus =
  'waiting' | 'reading' | 'done' | Exclude<TapFailure, 'cancelled'>

export class TapError extends Error {
  constructor(readonly failure: TapFailure) {
    super(`Tap failed: failure=${failure}`)
    this.name = 'TapError'
  }
}
