import { getArticleSummary, parseArticle, parseSpans } from '@src/lib/article'

test.each([
  ['## Limits', { kind: 'heading', text: 'Limits' }],
  ['- A photo', { kind: 'bullet', text: 'A photo' }],
  ['12. Confirm', { kind: 'step', text: 'Confirm', number: '12' }],
  ['> Never share it', { kind: 'tip', text: 'Never share it' }],
  ['1.000.000 ₫ mỗi ngày', { kind: 'paragraph', text: '1.000.000 ₫ mỗi ngày' }],
  ['**Load** adds money', { kind: 'paragraph', text: '**Load** adds money' }],
])('parses the line %j', (line, expectedBlock) => {
  expect(parseArticle(line)).toEqual([expectedBlock])
})

test('ignores Windows line endings, indentation and blank lines', () => {
  expect(parseArticle('  One\r\n\r\n\r\n  - Two \r\n')).toEqual(
    parseArticle('One\n- Two'),
  )
})

test('marks text between double asterisks as bold and keeps an unmatched pair', () => {
  expect(parseSpans('Tap **Pay** or **')).toEqual([
    { text: 'Tap ', isBold: false },
    { text: 'Pay', isBold: true },
    { text: ' or **', isBold: false },
  ])
})

test('the summary is the first paragraph without markup', () => {
  expect(getArticleSummary('## Title\nTap **Pay**.\nThen wait.')).toBe(
    'Tap Pay.',
  )
})
