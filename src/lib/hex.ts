export function decodeHex(hex: string): number[] {
  return (hex.match(/../g) ?? []).map(pair => parseInt(pair, 16))
}

export function encodeHex(bytes: Iterable<number>): string {
  return Array.from(bytes, byte => byte.toString(16).padStart(2, '0'))
    .join('')
    .toUpperCase()
}
