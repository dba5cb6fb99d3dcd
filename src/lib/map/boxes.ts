import type { Point, Size } from './projection'

/** A rectangle, given by its centre pixel and its size. */
export type Box = Point & Size

export function areOverlapping(first: Box, second: Box): boolean {
  return (
    2 * Math.abs(first.x - second.x) < first.width + second.width &&
    2 * Math.abs(first.y - second.y) < first.height + second.height
  )
}

export function containsBox(outer: Box, inner: Box): boolean {
  return (
    2 * Math.abs(outer.x - inner.x) <= outer.width - inner.width &&
    2 * Math.abs(outer.y - inner.y) <= outer.height - inner.height
  )
}
