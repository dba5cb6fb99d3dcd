import { countCharacters } from '@src/lib/text'

test('a decomposed letter and an emoji each count as one character', () => {
  expect(countCharacters('ệ💊'.normalize('NFD'))).toBe(2)
})
