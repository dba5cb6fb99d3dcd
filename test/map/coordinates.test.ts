import { parseCoordinates } from '@src/lib/map/coordinates'
import { formatDistance } from '@src/lib/map/distance'

test.each([
  '21.0245, 105.8412',
  '21.0245,105.8412',
  ' 21.0245\t105.8412\n',
  '(21.0245, 105.8412)',
  '21,0245, 105,8412',
  '21,0245; 105,8412',
  '105.8412, 21.0245',
  '21.0245° N, 105.8412° E',
  `21°01'28.2"N 105°50'28.3"E`,
  '21°01′28,2″B 105°50′28,3″Đ',
  'https://www.google.com/maps/@21.0245,105.8412,17z',
  'https://www.google.com/maps/place/X/@21.1,105.7,15z/data=!3d21.0245!4d105.8412',
  'https://maps.apple.com/?ll=21.0245%2C105.8412&z=16',
])('reads %j', text => {
  expect(parseCoordinates(text).coordinates).toEqual({
    lat: expect.closeTo(21.0245, 4),
    lng: expect.closeTo(105.8412, 4),
  })
})

test.each([
  ['', 'unreadable'],
  ['21.0245', 'unreadable'],
  ['42 Hàng Bông', 'unreadable'],
  ['21.0245, 105.8412, 17', 'unreadable'],
  ['https://maps.app.goo.gl/a21b105', 'shortLink'],
  ['48.8566, 2.3522', 'outsideVietnam'],
  ['-21.0245, 105.8412', 'outsideVietnam'],
])('refuses %j as %s', (text, error) => {
  expect(parseCoordinates(text)).toEqual({ error })
})

test.each([
  [0.532, 'en', '530 m'],
  [0.998, 'en', '1 km'],
  [1.14, 'en', '1.1 km'],
  [1.14, 'vi', '1,1 km'],
] as const)('formats %d km in %s as %s', (distanceKm, language, expected) => {
  expect(formatDistance(distanceKm, language)).toBe(
    expected.replace(' ', '\u00A0'),
  )
})
