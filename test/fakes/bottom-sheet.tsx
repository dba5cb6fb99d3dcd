import type { ComponentType, PropsWithChildren } from 'react'

/** The library's own mock of `BottomSheet` omits the handle, which holds the Map tab's heading. */
export function FakeBottomSheet({
  handleComponent: Handle,
  children,
}: PropsWithChildren<{ handleComponent: ComponentType }>) {
  return (
    <>
      <Handle />
      {children}
    </>
  )
}
