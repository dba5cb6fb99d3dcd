import { en } from '@src/i18n/en'
import { vi } from '@src/i18n/vi'

function getPlaceholders(translations: object | string): object {
  if (typeof translations === 'string') {
    const placeholders = translations.match(/{{\w+}}/g) ?? []
    // English may spell out the singular, as in "One card".
    return [...new Set(placeholders)]
      .filter(name => name !== '{{count}}')
      .sort()
  }
  return Object.fromEntries(
    Object.entries(translations).map(([key, value]) => [
      key,
      getPlaceholders(value),
    ]),
  )
}

test('every Vietnamese text has the placeholders of its English text', () => {
  expect(getPlaceholders(vi)).toEqual(getPlaceholders(en))
})
