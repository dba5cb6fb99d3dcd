/** Why the phone gave no position. */
export type LocationFailure = 'denied' | 'disabled' | 'timeout'
