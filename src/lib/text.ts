/** Counts as the server does: a letter typed with combining diacritics is one character. */
export function countCharacters(text: string): number {
  return [...text.normalize('NFC')].length
}
