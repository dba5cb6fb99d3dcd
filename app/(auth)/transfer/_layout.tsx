import { Stack } from 'expo-router'

import { TransferDraftProvider } from '@src/state/transfer-draft'
import { STACK_OPTIONS } from '@src/theme/stack-options'

export default function TransferLayout() {
  return (
    <TransferDraftProvider>
      <Stack screenOptions={STACK_OPTIONS} />
    </TransferDraftProvider>
  )
}
