import { router } from 'expo-router'

import { useGuides } from '@src/hooks/use-guides'
import { GuidesScreen } from '@src/screens/content/guides-screen'

export default function GuidesRoute() {
  return (
    <GuidesScreen
      guides={useGuides()}
      onOpenGuide={slug => router.navigate(`/guides/${slug}`)}
      onOpenFeedback={() => router.navigate('/feedback')}
      onBack={router.back}
    />
  )
}
