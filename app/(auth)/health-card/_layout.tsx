import { Stack } from 'expo-router'

import { HealthCardFlowProvider } from '@src/state/health-card-flow'
import { STACK_OPTIONS } from '@src/theme/stack-options'

export default function HealthCardLayout() {
  return (
    <HealthCardFlowProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </HealthCardFlowProvider>
  )
}
