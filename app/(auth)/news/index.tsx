import { router } from 'expo-router'

import { useNews } from '@src/hooks/use-news'
import { NewsScreen } from '@src/screens/content/news-screen'

export default function NewsRoute() {
  return (
    <NewsScreen
      news={useNews()}
      onOpenItem={id => router.navigate(`/news/${id}`)}
      onBack={router.back}
    />
  )
}
