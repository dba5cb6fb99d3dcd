import { useState } from 'react'
import type { LayoutChangeEvent } from 'react-native'

import type { Size } from '@src/lib/map/projection'

/** Returns a view's last visible size, and the `onLayout` handler that measures it. */
export function useLayoutSize(): [
  Size | undefined,
  (event: LayoutChangeEvent) => void,
] {
  const [size, setSize] = useState<Size>()

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    // A screen that another screen covers can be laid out with a height of 0.
    if (layout.height > 0) {
      setSize({ width: layout.width, height: layout.height })
    }
  }

  return [size, handleLayout]
}
