import { requestSignInCode, verifySignInCode } from '@src/api/account'
import { isApiError } from '@src/api/errors'
import { type SentCode, useSignInFlow } from '@src/state/sign-in-flow'

import { useAction } from './use-action'
import { useSession } from './use-session'

async function sendCode(typedPhone: string): Promise<SentCode> {
  try {
    const { phone, resendAfterSeconds } = await requestSignInCode(typedPhone)
    return { phone, resendAtMs: Date.now() + resendAfterSeconds * 1000 }
  } catch (error) {
    if (!isApiError(error, 'otp_resend_too_soon')) throw error
    // The code sent moments ago is still valid, so the user goes on to enter it.
    const retryAfterSeconds = error.details.retryAfterSeconds ?? 0
    return {
      phone: typedPhone,
      resendAtMs: Date.now() + retryAfterSeconds * 1000,
    }
  }
}

export function useCodeRequest(onSent: () => void) {
  const { setSentCode } = useSignInFlow()
  return useAction(async (phone: string) => {
    setSentCode(await sendCode(phone))
    onSent()
  })
}

/** Signs in with a code. The root layout then leaves the sign-in routes. */
export function useCodeVerification(phone: string, onRefused: () => void) {
  const { signIn } = useSession()
  return useAction(async (code: string) => {
    try {
      await signIn(await verifySignInCode(phone, code))
    } catch (error) {
      if (isApiError(error)) onRefused()
      throw error
    }
  })
}
