import { openURL } from 'expo-linking'
import { router } from 'expo-router'

import { useAdapters } from '@src/adapters/context'
import { AboutScreen } from '@src/screens/content/about-screen'

export default function AboutRoute() {
  const { appInfo } = useAdapters()
  return (
    <AboutScreen
      version={appInfo.version}
      onOpenUrl={openURL}
      onBack={router.back}
    />
  )
}
