import { createContext, type ReactNode, use, useState } from 'react'

/** A code that was sent and has not been entered yet. */
export interface SentCode {
  phone: string
  /** When another code can be requested, in epoch milliseconds. */
  resendAtMs: number
}

interface SignInFlow {
  sentCode: SentCode | undefined
  setSentCode: (sentCode: SentCode) => void
}

const SignInFlowContext = createContext<SignInFlow | undefined>(undefined)

export function SignInFlowProvider({ children }: { children: ReactNode }) {
  const [sentCode, setSentCode] = useState<SentCode>()
  return (
    <SignInFlowContext value={{ sentCode, setSentCode }}>
      {children}
    </SignInFlowContext>
  )
}

export function useSignInFlow(): SignInFlow {
  const flow = use(SignInFlowContext)
  if (!flow)
    throw new Error('useSignInFlow needs a SignInFlowProvider above it')
  return flow
}
