import { router, useLocalSearchParams } from 'expo-router'
import Megaphone from 'lucide-react-native/icons/megaphone'
import { useTranslation } from 'react-i18next'

import { useFormatters } from '@src/hooks/use-formatters'
import { useNews } from '@src/hooks/use-news'
import { ArticleScreen } from '@src/screens/content/article-screen'

export default function NewsItemRoute() {
  const { t } = useTranslation('content')
  const { formatDateTime } = useFormatters()
  const { id } = useLocalSearchParams<{ id: string }>()
  const news = useNews()
  const item = news.data?.find(candidate => candidate.id === id)

  return (
    <ArticleScreen
      title={t('news.title')}
      listQuery={news}
      article={
        item && {
          ...item,
          icon: Megaphone,
          caption: formatDateTime(item.publishedAt),
        }
      }
      onBack={router.back}
    />
  )
}
