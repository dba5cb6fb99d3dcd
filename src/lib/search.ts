function normalizeForSearch(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .replace(/[^a-z0-9]/g, '')
}

/** Whether one of `texts` contains `query`, ignoring case, diacritics, spaces and punctuation. */
export function matchesSearch(query: string, ...texts: string[]): boolean {
  const normalizedQuery = normalizeForSearch(query)
  return texts.some(text => normalizeForSearch(text).includes(normalizedQuery))
}
