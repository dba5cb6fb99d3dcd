import { Stack } from 'expo-router'
import type { ReactElement } from 'react'

import { useDeferredPaymentLink } from '@src/hooks/use-deferred-payment-link'
import { usePhotoRecovery } from '@src/hooks/use-photo-recovery'
import { usePushAlerts } from '@src/hooks/use-push-alerts'
import { useSubmissionRecovery } from '@src/hooks/use-submission-recovery'
import { STACK_OPTIONS } from '@src/theme/stack-options'

// A screen opened from a link has the tabs below it, so Back leads to Home.
export const unstable_settings = { anchor: '(tabs)' }

export default function SignedInLayout(): ReactElement {
  usePushAlerts()
  useSubmissionRecovery()
  useDeferredPaymentLink()
  usePhotoRecovery()

  return <Stack screenOptions={STACK_OPTIONS} />
}
