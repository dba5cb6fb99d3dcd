import Newspaper from 'lucide-react-native/icons/newspaper'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@src/api/types'
import { LatestNewsCard, NewsRow } from '@src/components/content/news-row'
import { EmptyState } from '@src/components/empty-state'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'

interface NewsScreenProps {
  news: PagedQueryState<Schemas['NewsItem']>
  onOpenItem: (id: string) => void
  onBack: () => void
}

export function NewsScreen({ news, onOpenItem, onBack }: NewsScreenProps) {
  const { t } = useTranslation('content')
  return (
    <Screen title={t('news.title')} onBack={onBack} isScrollable={false}>
      <PagedList
        query={news}
        renderItem={item => {
          const Row = item.id === news.data?.[0]?.id ? LatestNewsCard : NewsRow
          return <Row item={item} onPress={() => onOpenItem(item.id)} />
        }}
        emptyState={
          <EmptyState
            icon={Newspaper}
            title={t('news.emptyTitle')}
            hint={t('news.emptyHint')}
          />
        }
        skeleton={
          <SkeletonGroup className="gap-5">
            <Skeleton className="h-64 rounded-panel" />
            <Skeleton className="h-20" />
            <Skeleton className="h-20" />
          </SkeletonGroup>
        }
      />
    </Screen>
  )
}
