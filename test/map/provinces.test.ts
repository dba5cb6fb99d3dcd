import { searchCities, searchProvinces } from '@src/lib/provinces'

const getCityNames = (query: string) =>
  searchCities(query).map(city => city.name)

test('offers 63 cities in 34 provinces', () => {
  expect(searchCities('')).toHaveLength(63)
  expect(searchProvinces('')).toHaveLength(34)
})

test.each([
  ['ha noi', 'Hà Nội'],
  ['Hà Nội', 'Hà Nội'],
  ['Hà Nội'.normalize('NFD'), 'Hà Nội'],
  [' HANOI ', 'Hà Nội'],
  ['Thành phố Hà Nội', 'Hà Nội'],
  ['vung tau', 'Bà Rịa'],
  ['pleiku', 'Pleiku'],
  ['tinh binh dinh', 'Quy Nhơn'],
  ['sai gon', 'Hồ Chí Minh'],
  ['tphcm', 'Hồ Chí Minh'],
  ['Hoà Bình', 'Hòa Bình'],
  ['Hòa Bình', 'Hòa Bình'],
  ['ha tinh', 'Hà Tĩnh'],
])('%j finds only %s', (query, cityName) => {
  expect(getCityNames(query)).toEqual([cityName])
})

test("a province's name finds every city in it", () => {
  expect(getCityNames('gia lai')).toEqual(['Quy Nhơn', 'Pleiku'])
})

test("a former province's name finds the province that absorbed it", () => {
  expect(searchProvinces('binh duong').map(province => province.name)).toEqual([
    'Hồ Chí Minh',
  ])
})
