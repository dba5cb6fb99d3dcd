import type { Recipient } from '@src/api/transfers'
import type { DestinationInput } from '@src/lib/destinations'

/** What the destination fields need from `useDestinationForm`. */
export interface DestinationFormState {
  input: DestinationInput
  /** The result of looking up the current `input`. Any edit clears it. */
  recipient: Recipient | undefined
  isChecking: boolean
  bankError: string | undefined
  numberError: string | undefined
  changeNumber: (number: string) => void
  changeBank: (bankBin: string) => void
  leaveNumber: () => void
  /** Resolves to the recipient, or to undefined once the fields show why there is none. */
  verify: () => Promise<Recipient | undefined>
}
