import { Stack } from 'expo-router'

import { SignInFlowProvider } from '@src/state/sign-in-flow'
import { STACK_OPTIONS } from '@src/theme/stack-options'

export default function SignInLayout() {
  return (
    <SignInFlowProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </SignInFlowProvider>
  )
}
