import {
  extractDigits,
  formatPhone,
  formatWalletNumber,
  getInitials,
  groupDigits,
} from '@src/lib/identifiers'

test.each(['0451 0003 4821', '0451.0003-4821', ' ０４５１00034821\n'])(
  'extracts the digits of %j',
  text => {
    expect(extractDigits(text)).toBe('045100034821')
  },
)

test('groups digits from the left', () => {
  expect(groupDigits('9704360000000000123')).toBe('9704 3600 0000 0000 123')
})

test('groups a wallet number as 2, 4 and 4 digits', () => {
  expect(formatWalletNumber('6820417735')).toBe('68 2041 7735')
})

test('shows a stored phone number in national form', () => {
  expect(formatPhone('+84912345678')).toBe('0912 345 678')
})

test('groups a landline number', () => {
  expect(formatPhone('02438281234')).toBe('024 3828 1234')
})

test.each([
  ['Nguyễn Thị Hường', 'TH'],
  ['Lê đức Ánh'.normalize('NFD'), 'ĐÁ'],
  ['Lan', 'L'],
  ['0912 ••• 678', ''],
])('takes the initials of %s', (name, expected) => {
  expect(getInitials(name)).toBe(expected)
})
