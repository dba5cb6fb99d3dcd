// Parses the layout that server/medivi/health_cards/pages.py writes.

const IDENTITY_PAGE_COUNT = 4
const FIELD_SEPARATOR = ';'
const FILL_PATTERN = /\n+$/

export type CardRecordType =
  'load' | 'withdraw' | 'pay' | 'toWallet' | 'transferIn' | 'reversal'

const RECORD_TYPES: Partial<Record<string, CardRecordType>> = {
  LD: 'load',
  WD: 'withdraw',
  PY: 'pay',
  TW: 'toWallet',
  TI: 'transferIn',
  RV: 'reversal',
}

export interface CardRecord {
  type: CardRecordType
  /** ISO 8601. */
  at: string
  signedAmount: number
}

export interface CardContents {
  cardNo: string
  holderName: string
  balance: number
  /** Newest first. */
  records: CardRecord[]
}

function parseInteger(field: string | undefined): number {
  if (!field || !/^-?\d+$/.test(field))
    throw new Error(`Page field is not an integer: ${field}`)
  return Number(field)
}

function parseRecord(text: string): CardRecord {
  const [code = '', unixSeconds, signedAmount] = text.split(FIELD_SEPARATOR)
  const type = RECORD_TYPES[code]
  if (!type) throw new Error(`Unknown record code: ${code}`)
  return {
    type,
    at: new Date(parseInteger(unixSeconds) * 1000).toISOString(),
    signedAmount: parseInteger(signedAmount),
  }
}

/** `pages` is the decrypted text of the identity file's pages, then the statement file's. */
export function parseCardPages(pages: string[]): CardContents {
  const texts = pages.map(page => page.replace(FILL_PATTERN, ''))
  const [cardNo = '', ...nameParts] = texts.slice(0, IDENTITY_PAGE_COUNT)
  const [summary = '', ...recordTexts] = texts.slice(IDENTITY_PAGE_COUNT)
  return {
    cardNo,
    holderName: nameParts.join(''),
    balance: parseInteger(summary.split(FIELD_SEPARATOR)[1]),
    records: recordTexts.filter(text => text !== '').map(parseRecord),
  }
}
