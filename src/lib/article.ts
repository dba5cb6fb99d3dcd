export interface TextSpan {
  text: string
  isBold: boolean
}

export type ArticleBlock =
  | { kind: 'heading' | 'paragraph' | 'bullet' | 'tip'; text: string }
  | { kind: 'step'; text: string; number: string }

const MARKED_LINE = /^(#+|[-*]|>|\d{1,2}\.)\s+(.+)$/

function parseLine(line: string): ArticleBlock {
  const [, marker, text] = MARKED_LINE.exec(line) ?? []
  if (!marker || !text) return { kind: 'paragraph', text: line }
  if (marker.startsWith('#')) return { kind: 'heading', text }
  if (marker === '>') return { kind: 'tip', text }
  if (marker.endsWith('.'))
    return { kind: 'step', text, number: marker.slice(0, -1) }
  return { kind: 'bullet', text }
}

/** Parses a guide or news body: one block a line, in the format that docs/content.md describes. */
export function parseArticle(body: string): ArticleBlock[] {
  return body
    .split('\n')
    .map(line => line.trim())
    .filter(line => line !== '')
    .map(parseLine)
}

export function parseSpans(text: string): TextSpan[] {
  // split() puts each captured group at an odd index.
  return text
    .split(/\*\*(.+?)\*\*/)
    .map((spanText, index) => ({ text: spanText, isBold: index % 2 === 1 }))
    .filter(span => span.text !== '')
}

/** The first paragraph of `body`, without markup. */
export function getArticleSummary(body: string): string {
  const paragraph = parseArticle(body).find(block => block.kind === 'paragraph')
  return parseSpans(paragraph?.text ?? '')
    .map(span => span.text)
    .join('')
}
