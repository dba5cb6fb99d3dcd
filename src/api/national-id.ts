import { api } from './client'
import type { Schemas } from './types'

export type NationalIdStatus = Schemas['NationalIdStatus']

export function getNationalIdStatus() {
  return api.get('/national-id')
}

export function submitNationalId(body: Schemas['NationalIdSubmissionRequest']) {
  return api.post('/national-id/submissions', { body })
}
