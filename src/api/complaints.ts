import { getAuthorizedSource } from './transport'
import type { Schemas } from './types'

export type Complaint = Schemas['Complaint']

export function getComplaintPhoto(pharmacyId: string, complaintId: string) {
  return getAuthorizedSource(
    `/pharmacies/${pharmacyId}/complaints/${complaintId}/photo`,
  )
}
