import type { RenderResult } from '@testing-library/react-native'

type Element = RenderResult['root']

const INPUT_TYPES = ['TextInput', 'RCTSwitch', 'AndroidSwitch']

function isInput(element: Element): boolean {
  return INPUT_TYPES.includes(String(element.type))
}

function isPressable({ type, props }: Element): boolean {
  const isHidden = props.accessible === false || props['aria-hidden'] === true
  return (
    typeof type === 'string' &&
    Boolean(props.onClick ?? props.onPress) &&
    !isHidden
  )
}

function getText(node: Element | string): string {
  return typeof node === 'string' ? node : node.children.map(getText).join('')
}

function describeProblem(element: Element): string[] {
  const { props } = element
  const label =
    props['aria-label'] ?? props.accessibilityLabel ?? getText(element)
  const hasRole =
    isInput(element) || Boolean(props.role ?? props.accessibilityRole)

  if (!label)
    return [
      `A control has no label; its props are ${Object.keys(props).join(', ')}`,
    ]
  return hasRole ? [] : [`The control "${label}" has no role`]
}

/** Describes each rendered control that a screen reader could not name or identify. */
export function findInaccessibleControls(screen: RenderResult): string[] {
  if (screen.toJSON() === null) return []
  return screen.UNSAFE_root.findAll(
    element => isInput(element) || isPressable(element),
  ).flatMap(describeProblem)
}
