import { api } from '@src/api/client'
import type { Schemas } from '@src/api/types'

/** A response that version 1.0.0 cached has no `resetRestriction`. */
export type TokenStatus = Omit<Schemas['TokenStatus'], 'resetRestriction'> & {
  resetRestriction?: Schemas['ResetRestriction']
}

export function getCurrentTokenDevice(): Promise<TokenStatus> {
  return api.get('/token-devices/current')
}

export function enrolTokenDevice(body: Schemas['EnrolmentRequest']) {
  return api.post('/token-devices', { body })
}

export function requestPinResetCode() {
  return api.post('/token-devices/otp')
}

export function verifyConfirmation(confirmation: Schemas['Confirmation']) {
  return api.post('/token-devices/verify', { body: { confirmation } })
}
