import { useState } from 'react'

import { requestPinResetCode } from '@src/api/token-devices'
import { useAction } from '@src/hooks/use-action'

/** Sends the SMS code that stands in for a forgotten PIN. */
export function usePinResetCode() {
  const [sent, setSent] = useState<{ phone: string; resendAtMs: number }>()
  const send = useAction(async () => {
    const { phone, resendAfterSeconds } = await requestPinResetCode()
    setSent({ phone, resendAtMs: Date.now() + resendAfterSeconds * 1000 })
  })
  return { sent, send }
}
