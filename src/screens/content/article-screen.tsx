import type { LucideIcon } from 'lucide-react-native'
import FileX from 'lucide-react-native/icons/file-x'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import {
  ArticleBody,
  ArticleSkeleton,
} from '@src/components/content/article-body'
import { EmptyState } from '@src/components/empty-state'
import { IconCircle } from '@src/components/icon'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'

interface Article {
  icon: LucideIcon
  caption: string
  title: string
  body: string
}

interface ArticleScreenProps {
  title: string
  /** The list that holds the article, so that every listed article is readable offline. */
  listQuery: QueryState<unknown>
  article: Article | undefined
  children?: ReactNode
  onBack: () => void
}

export function ArticleScreen({
  title,
  listQuery,
  article,
  children,
  onBack,
}: ArticleScreenProps) {
  const { t } = useTranslation('content')
  return (
    <Screen title={title} onBack={onBack}>
      <QueryContent query={listQuery} skeleton={<ArticleSkeleton />}>
        {() =>
          article ? (
            <>
              <View className="gap-1">
                <IconCircle icon={article.icon} size={56} />
                <Text
                  variant="small"
                  weight="semibold"
                  tone="primary"
                  className="mt-3"
                >
                  {article.caption}
                </Text>
                <Text role="heading" variant="title">
                  {article.title}
                </Text>
              </View>
              <ArticleBody body={article.body} />
              {children}
            </>
          ) : (
            <EmptyState
              icon={FileX}
              fill="neutral"
              title={t('article.missingTitle')}
              hint={t('article.missingHint')}
            />
          )
        }
      </QueryContent>
    </Screen>
  )
}
