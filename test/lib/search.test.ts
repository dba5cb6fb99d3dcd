import { matchesSearch } from '@src/lib/search'

test.each([
  ['da nang', 'Đà Nẵng'],
  ['DANANG', 'Đà Nẵng'],
  ['Khánh Hoà', 'Khánh Hòa'],
  ['coop', 'Co-op Bank'],
  ['', 'Huế'],
])('%j finds %s', (query, text) => {
  expect(matchesSearch(query, text)).toBe(true)
})

test('a query does not match across two texts', () => {
  expect(matchesSearch('noi hue', 'Hà Nội', 'Huế')).toBe(false)
})
