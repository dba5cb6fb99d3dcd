import { useEffect, useEffectEvent, useState } from 'react'

import { useDiscardGuard } from './use-discard-guard'

/** A discard guard that `exit` lifts before it calls `leave`, for a form that was submitted. */
export function useFormExit(isDirty: boolean, leave: () => void) {
  const [isSubmitted, setIsSubmitted] = useState(false)
  const discardSheetProps = useDiscardGuard(isDirty && !isSubmitted)
  const leaveForm = useEffectEvent(leave)

  useEffect(() => {
    if (isSubmitted) leaveForm()
  }, [isSubmitted])

  return { discardSheetProps, exit: () => setIsSubmitted(true) }
}
