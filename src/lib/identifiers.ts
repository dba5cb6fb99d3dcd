/** Drops the spaces, dots, dashes and other separators of a typed or pasted number. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '')
}

/** Groups a card, account or ID number: `0451 0003 4821`. */
export function groupDigits(value: string, groupSize = 4): string {
  return value.match(new RegExp(`.{1,${groupSize}}`, 'g'))?.join(' ') ?? ''
}

/** `68 2041 7735` */
export function formatWalletNumber(accountNo: string): string {
  return `${accountNo.slice(0, 2)} ${groupDigits(accountNo.slice(2))}`
}

/** Groups a mobile number as `0912 345 678` and a landline as `024 3828 1234`. */
export function formatPhone(phone: string): string {
  return phone
    .replace(/^\+84/, '0')
    .replace(/^(0\d{3})(\d{3})(\d{3})$/, '$1 $2 $3')
    .replace(/^(02\d)(\d{4})(\d{4})$/, '$1 $2 $3')
}

/** Formats a mobile number with any prefix and separators. Undefined if `text` is not one. */
export function formatTypedMobileNumber(text: string): string | undefined {
  const match = extractDigits(text).match(/^(?:0084|84)?0?([35789]\d{8})$/)
  return match ? formatPhone(`0${match[1]}`) : undefined
}

/** `•••• 4821`, which never wraps between the dots and the digits. */
export function maskNumber(value: string): string {
  return `••••\u00A0${value.slice(-4)}`
}

/** The initials of the last two words, where a Vietnamese name has the given name. */
export function getInitials(name: string): string {
  const words = name.normalize('NFC').match(/\p{L}\S*/gu) ?? []
  return words
    .slice(-2)
    .map(word => word.charAt(0).toUpperCase())
    .join('')
}
