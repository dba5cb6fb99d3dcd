import type { RenderResult } from '@testing-library/react-native'

/** Returns the strings rendered outside `<Text>`, which a browser accepts and a phone does not. */
export function findBareStrings(screen: RenderResult): string[] {
  if (screen.toJSON() === null) return []
  const findInNode = (node: RenderResult['root'] | string): string[] => {
    if (typeof node === 'string') return [node]
    return String(node.type) === 'Text' ? [] : node.children.flatMap(findInNode)
  }
  return findInNode(screen.UNSAFE_root)
}
