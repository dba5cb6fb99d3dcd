import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { STACK_OPTIONS } from '@src/theme/stack-options'

// A screen opened from a link has the tabs below it, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout(): ReactElement {
  return <Stack screenOptions={STACK_OPTIONS} />
}
