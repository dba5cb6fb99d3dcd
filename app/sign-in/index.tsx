import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useCodeRequest } from '@src/hooks/use-sign-in'
import { PhoneScreen } from '@src/screens/sign-in/phone-screen'
import { useLanguageStore } from '@src/state/language-store'
import { useSessionStore } from '@src/state/session-store'

export default function PhoneRoute() {
  const { t } = useTranslation('signIn')
  const { language, setLanguage } = useLanguageStore()
  const hasSessionExpired = useSessionStore(state => state.hasExpired)
  const [phone, setPhone] = useState('')
  const request = useCodeRequest(() => router.navigate('/sign-in/code'))

  return (
    <PhoneScreen
      phone={phone}
      language={language}
      hasSessionExpired={hasSessionExpired}
      isSubmitting={request.isRunning}
      errorMessage={request.errorMessage}
      onChangePhone={text => {
        setPhone(text)
        request.setErrorMessage(undefined)
      }}
      onChangeLanguage={nextLanguage => {
        setLanguage(nextLanguage)
        request.setErrorMessage(undefined)
      }}
      onSubmit={() => {
        if (phone.trim()) void request.run(phone)
        else request.setErrorMessage(t('phoneRequired'))
      }}
    />
  )
}
