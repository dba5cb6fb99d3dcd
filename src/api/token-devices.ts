import { api } from '@src/api/client'
import type { Schemas } from '@src/api/types'

export function getCurrentTokenDevice() {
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
