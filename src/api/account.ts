import { api } from './client'
import type { Schemas } from './types'

export type User = Schemas['User']

export function requestSignInCode(phone: string) {
  return api.post('/auth/otp/request', { body: { phone } })
}

export function verifySignInCode(phone: string, code: string) {
  return api.post('/auth/otp/verify', { body: { phone, code } })
}

export function getUser(): Promise<User> {
  return api.get('/me')
}

export function updateUser(
  changes: Partial<Pick<User, 'fullName' | 'language'>>,
): Promise<User> {
  return api.patch('/me', { body: changes })
}
