import { Redirect, router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { SMS_CODE_LENGTH } from '@src/components/sms-code-field'
import { showToast } from '@src/components/toast'
import { useCodeRequest, useCodeVerification } from '@src/hooks/use-sign-in'
import { CodeScreen } from '@src/screens/sign-in/code-screen'
import { type SentCode, useSignInFlow } from '@src/state/sign-in-flow'

export default function CodeRoute() {
  const { sentCode } = useSignInFlow()
  return sentCode ? <CodeStep {...sentCode} /> : <Redirect href="/sign-in" />
}

function CodeStep({ phone, resendAtMs }: SentCode) {
  const { t } = useTranslation('signIn')
  const [code, setCode] = useState('')
  const verification = useCodeVerification(phone, () => setCode(''))
  const resend = useCodeRequest(() => showToast(t('resent')))

  function changeCode(nextCode: string) {
    setCode(nextCode)
    verification.setErrorMessage(undefined)
    resend.setErrorMessage(undefined)
    if (nextCode.length === SMS_CODE_LENGTH) void verification.run(nextCode)
  }

  return (
    <CodeScreen
      phone={phone}
      code={code}
      resendAtMs={resendAtMs}
      isSubmitting={verification.isRunning}
      isResending={resend.isRunning}
      errorMessage={verification.errorMessage ?? resend.errorMessage}
      onChangeCode={changeCode}
      onSubmit={() => {
        if (code.length === SMS_CODE_LENGTH) void verification.run(code)
        else verification.setErrorMessage(t('codeIncomplete'))
      }}
      onResend={() => {
        changeCode('')
        void resend.run(phone)
      }}
      onBack={router.back}
    />
  )
}
