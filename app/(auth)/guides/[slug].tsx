import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { getGuideIcon } from '@src/components/content/guide-icon'
import { HelpCard } from '@src/components/content/help-card'
import { useGuides } from '@src/hooks/use-guides'
import { ArticleScreen } from '@src/screens/content/article-screen'

export default function GuideRoute() {
  const { t } = useTranslation('content')
  const { slug } = useLocalSearchParams<{ slug: string }>()
  const guides = useGuides()
  const guide = guides.data?.find(candidate => candidate.slug === slug)

  return (
    <ArticleScreen
      title={t('guides.articleTitle')}
      listQuery={guides}
      article={
        guide && {
          ...guide,
          icon: getGuideIcon(slug),
          caption: t(`guides.audience.${guide.audience}`),
        }
      }
      onBack={router.back}
    >
      <HelpCard onPress={() => router.navigate('/feedback')} />
    </ArticleScreen>
  )
}
