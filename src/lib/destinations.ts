import type { Destination, DestinationType } from '@src/api/transfers'
import type { Schemas } from '@src/api/types'

import {
  formatTypedMobileNumber,
  formatWalletNumber,
  groupDigits,
  maskNumber,
} from './identifiers'

/** A destination as a form holds it, whatever its type. */
export interface DestinationInput {
  type: DestinationType
  number: string
  bankBin?: string
}

/** Numbers that cannot get any longer, so that looking them up interrupts no typing. */
const COMPLETE_NUMBER_PATTERNS: Partial<Record<DestinationType, RegExp>> = {
  wallet: /^(?!84|00)\d{10}$/,
  card: /^\d{16}$/,
  bankCard: /^\d{19}$/,
  nationalId: /^\d{12}$/,
}

/** What precedes a number that is copied from a chat message: `STK: 0451…`, `sđt 0912…`. */
const LABEL_PATTERN =
  /^(?:\D*:|\s*(?:stk|tk|số tk|số tài khoản|số thẻ|sđt|sdt|cccd)\s)\s*/i

function removeLabel(text: string): string {
  return text.normalize('NFKC').replace(LABEL_PATTERN, '')
}

/** Keeps letters, so that the server refuses a mistyped number instead of reading another one. */
export function removeSeparators(text: string): string {
  return removeLabel(text).replace(/[^\p{L}\p{N}]/gu, '')
}

export function isNumberComplete({ type, number }: DestinationInput): boolean {
  return COMPLETE_NUMBER_PATTERNS[type]?.test(removeSeparators(number)) ?? false
}

/** Phone and wallet numbers are grouped differently, so the wallet field keeps what was typed. */
export function formatNumberInput({ type, number }: DestinationInput): string {
  return type === 'wallet'
    ? removeLabel(number)
    : groupDigits(removeSeparators(number))
}

/** Formats a number that the server has accepted, for the amount and review steps. */
export function formatDestinationNumber({
  type,
  number,
}: DestinationInput): string {
  const cleanNumber = removeSeparators(number)
  switch (type) {
    case 'wallet':
      return (
        formatTypedMobileNumber(cleanNumber) ?? formatWalletNumber(cleanNumber)
      )
    case 'bankCard':
      return maskNumber(cleanNumber)
    default:
      return groupDigits(cleanNumber)
  }
}

export function buildDestination({
  type,
  number,
  bankBin = '',
}: DestinationInput): Destination {
  const cleanNumber = removeSeparators(number)
  switch (type) {
    case 'wallet':
      return { type, accountNo: removeLabel(number) }
    case 'bankAccount':
      return { type, bankBin, accountNo: cleanNumber }
    case 'card':
    case 'bankCard':
      return { type, cardNo: cleanNumber }
    case 'nationalId':
      return { type, nationalId: cleanNumber }
  }
}

type StoredDestination = Pick<
  Schemas['Transaction'],
  'destType' | 'destRef' | 'destBankBin'
>

/** Undefined for a pharmacy, and for a bank card, whose full number is never stored. */
export function getRepeatableDestination({
  destType,
  destRef,
  destBankBin,
}: StoredDestination): DestinationInput | undefined {
  if (destType === 'pharmacy' || destType === 'bankCard') return undefined
  const number = destType === 'wallet' ? formatWalletNumber(destRef) : destRef
  return { type: destType, number, bankBin: destBankBin ?? undefined }
}
