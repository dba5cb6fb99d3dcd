import {
  buildDestination,
  formatDestinationNumber,
} from '@src/lib/destinations'

const BANK_BIN = '970436'

test.each([
  'STK: 0451.000.348.21',
  'stk 045100034821',
  'STK Vietcombank：0451 0003 4821\n',
  'Số tài khoản 045100034821'.normalize('NFD'),
])('drops the label of the pasted account %j', number => {
  expect(
    buildDestination({ type: 'bankAccount', bankBin: BANK_BIN, number }),
  ).toMatchObject({ accountNo: '045100034821' })
})

test('keeps the letters of an account number', () => {
  expect(
    buildDestination({
      type: 'bankAccount',
      bankBin: BANK_BIN,
      number: 'TK12 3456 78',
    }),
  ).toMatchObject({ accountNo: 'TK12345678' })
})

test('drops the label of a pasted phone number', () => {
  expect(
    buildDestination({ type: 'wallet', number: 'SĐT: +84987654321' }),
  ).toEqual({
    type: 'wallet',
    accountNo: '+84987654321',
  })
})

test.each([
  ['+84 (0)987.654.321', '0987 654 321'],
  ['０９８７654321', '0987 654 321'],
  ['0845 123 456', '0845 123 456'],
  ['845123456', '0845 123 456'],
  ['682.041.7735', '68 2041 7735'],
])('shows the wallet recipient %j as %s', (number, expected) => {
  expect(formatDestinationNumber({ type: 'wallet', number })).toBe(expected)
})

test('masks a bank card recipient', () => {
  expect(
    formatDestinationNumber({
      type: 'bankCard',
      number: '9704 3600 0000 0018',
    }),
  ).toBe('••••\u00A00018')
})
