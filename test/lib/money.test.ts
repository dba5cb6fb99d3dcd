import { formatAmountInWords } from '@src/lib/amount-in-words'
import { formatMoney, formatSignedMoney } from '@src/lib/money'

describe('formatMoney', () => {
  test.each([
    [0, 'vi', '0\u00A0₫'],
    [999, 'vi', '999\u00A0₫'],
    [1_250_000, 'vi', '1.250.000\u00A0₫'],
    [1_250_000, 'en', '1,250,000\u00A0₫'],
    [-186_000, 'en', '−186,000\u00A0₫'],
  ] as const)('formats %d in %s', (amount, language, expected) => {
    expect(formatMoney(amount, language)).toBe(expected)
  })
})

describe('formatSignedMoney', () => {
  test('puts a plus sign before a credit', () => {
    expect(formatSignedMoney(1_000, 'en')).toBe('+1,000\u00A0₫')
  })

  test('gives negative zero no sign', () => {
    expect(formatSignedMoney(-0, 'en')).toBe('0\u00A0₫')
  })
})

describe('formatAmountInWords', () => {
  test.each([
    [0, 'Không đồng'],
    [10_000, 'Mười nghìn đồng'],
    [11_000, 'Mười một nghìn đồng'],
    [15_000, 'Mười lăm nghìn đồng'],
    [21_000, 'Hai mươi mốt nghìn đồng'],
    [55_500, 'Năm mươi lăm nghìn năm trăm đồng'],
    [105_000, 'Một trăm linh năm nghìn đồng'],
    [1_005_000, 'Một triệu không trăm linh năm nghìn đồng'],
    [1_050_000, 'Một triệu không trăm năm mươi nghìn đồng'],
    [2_000_500, 'Hai triệu năm trăm đồng'],
    [1_000_000_000, 'Một tỷ đồng'],
  ])('spells %d in Vietnamese', (amount, expected) => {
    expect(formatAmountInWords(amount, 'vi')).toBe(expected)
  })

  test.each([
    [0, 'Zero dong'],
    [13_000, 'Thirteen thousand dong'],
    [40_000, 'Forty thousand dong'],
    [186_000, 'One hundred eighty-six thousand dong'],
    [300_000, 'Three hundred thousand dong'],
    [2_000_501, 'Two million five hundred one dong'],
  ])('spells %d in English', (amount, expected) => {
    expect(formatAmountInWords(amount, 'en')).toBe(expected)
  })
})
