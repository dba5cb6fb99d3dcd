import BookOpen from 'lucide-react-native/icons/book-open'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Schemas } from '@src/api/types'
import { getGuideIcon } from '@src/components/content/guide-icon'
import { HelpCard } from '@src/components/content/help-card'
import { EmptyState } from '@src/components/empty-state'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { SegmentedControl } from '@src/components/tabs'
import { getArticleSummary } from '@src/lib/article'

type Guide = Schemas['Guide']

const AUDIENCES: Guide['audience'][] = ['customer', 'pharmacy']

interface GuideListProps {
  guides: Guide[]
  onOpenGuide: (slug: string) => void
}

function GuideList({ guides, onOpenGuide }: GuideListProps) {
  const { t } = useTranslation('content')
  if (guides.length === 0) {
    return (
      <EmptyState
        icon={BookOpen}
        title={t('guides.emptyTitle')}
        hint={t('guides.emptyHint')}
      />
    )
  }
  return (
    <View className="gap-1">
      {guides.map(guide => (
        <ListRow
          key={guide.id}
          leading={<IconCircle icon={getGuideIcon(guide.slug)} />}
          title={guide.title}
          subtitle={getArticleSummary(guide.body)}
          subtitleLineCount={3}
          onPress={() => onOpenGuide(guide.slug)}
        />
      ))}
    </View>
  )
}

interface GuidesScreenProps {
  guides: QueryState<Guide[]>
  onOpenGuide: (slug: string) => void
  onOpenFeedback: () => void
  onBack: () => void
}

export function GuidesScreen({
  guides,
  onOpenGuide,
  onOpenFeedback,
  onBack,
}: GuidesScreenProps) {
  const { t } = useTranslation('content')
  const [audience, setAudience] = useState<Guide['audience']>('customer')
  return (
    <Screen
      title={t('guides.title')}
      onBack={onBack}
      onRefresh={guides.refresh}
    >
      <SegmentedControl
        options={AUDIENCES.map(value => ({
          value,
          label: t(`guides.audience.${value}`),
        }))}
        value={audience}
        onChange={setAudience}
      />
      <QueryContent query={guides}>
        {items => (
          <>
            <GuideList
              guides={items.filter(guide => guide.audience === audience)}
              onOpenGuide={onOpenGuide}
            />
            <HelpCard onPress={onOpenFeedback} />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
