import { Stack } from 'expo-router'

import { PayFlowProvider } from '@src/state/pay-flow'
import { STACK_OPTIONS } from '@src/theme/stack-options'

export default function PayLayout() {
  return (
    <PayFlowProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </PayFlowProvider>
  )
}
