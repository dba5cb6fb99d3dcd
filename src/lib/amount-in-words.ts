import type { Language } from '@src/i18n/language'

interface NumberGrammar {
  zero: string
  currency: string
  /** Names of 1000⁰, 1000¹, 1000² and so on. */
  scales: string[]
  spellGroup: (group: number, isLeadingGroup: boolean) => string[]
}

const ENGLISH_BELOW_TWENTY = [
  '',
  ...'one two three four five six seven eight nine ten'.split(' '),
  ...'eleven twelve thirteen fourteen fifteen'.split(' '),
  ...'sixteen seventeen eighteen nineteen'.split(' '),
]
const ENGLISH_TENS = [
  '',
  ...'ten twenty thirty forty fifty sixty seventy eighty ninety'.split(' '),
]
const VIETNAMESE_DIGITS = 'không một hai ba bốn năm sáu bảy tám chín'.split(' ')

function splitDigits(group: number): [number, number, number] {
  return [Math.floor(group / 100), Math.floor(group / 10) % 10, group % 10]
}

function spellEnglishGroup(group: number): string[] {
  const [hundreds, tens, units] = splitDigits(group)
  const words = hundreds > 0 ? [ENGLISH_BELOW_TWENTY[hundreds], 'hundred'] : []
  if (tens < 2) return [...words, ENGLISH_BELOW_TWENTY[group % 100]]
  const unitsSuffix = units > 0 ? `-${ENGLISH_BELOW_TWENTY[units]}` : ''
  return [...words, `${ENGLISH_TENS[tens]}${unitsSuffix}`]
}

function spellVietnameseUnits(tens: number, units: number): string {
  if (units === 1 && tens > 1) return 'mốt'
  if (units === 5 && tens > 0) return 'lăm'
  return VIETNAMESE_DIGITS[units]
}

function spellVietnameseGroup(
  group: number,
  isLeadingGroup: boolean,
): string[] {
  const [hundreds, tens, units] = splitDigits(group)
  // After the leading group a zero in the hundreds is spoken: "không trăm".
  const hasHundreds = hundreds > 0 || !isLeadingGroup
  const words = hasHundreds ? [VIETNAMESE_DIGITS[hundreds], 'trăm'] : []
  if (tens > 1) words.push(VIETNAMESE_DIGITS[tens], 'mươi')
  if (tens === 1) words.push('mười')
  if (tens === 0 && units > 0 && hasHundreds) words.push('linh')
  if (units > 0) words.push(spellVietnameseUnits(tens, units))
  return words
}

const GRAMMARS: Record<Language, NumberGrammar> = {
  en: {
    zero: 'zero',
    currency: 'dong',
    scales: ['', 'thousand', 'million', 'billion'],
    spellGroup: spellEnglishGroup,
  },
  vi: {
    zero: 'không',
    currency: 'đồng',
    scales: ['', 'nghìn', 'triệu', 'tỷ'],
    spellGroup: spellVietnameseGroup,
  },
}

/** Spells an `amount` from 0 to 999,999,999,999: "Ba trăm nghìn đồng". */
export function formatAmountInWords(
  amount: number,
  language: Language,
): string {
  const { zero, currency, scales, spellGroup } = GRAMMARS[language]
  const words: string[] = amount === 0 ? [zero] : []
  for (let exponent = scales.length - 1; exponent >= 0; exponent--) {
    const group = Math.floor(amount / 1000 ** exponent) % 1000
    if (group > 0) {
      words.push(...spellGroup(group, words.length === 0), scales[exponent])
    }
  }
  const sentence = [...words, currency].filter(Boolean).join(' ')
  return sentence.charAt(0).toUpperCase() + sentence.slice(1)
}
