import { router } from 'expo-router'

import { LanguageScreen } from '@src/screens/more/language-screen'
import { useLanguageStore } from '@src/state/language-store'

export default function LanguageRoute() {
  const { language, setLanguage } = useLanguageStore()
  return (
    <LanguageScreen
      language={language}
      onChange={setLanguage}
      onBack={router.back}
    />
  )
}
