import Megaphone from 'lucide-react-native/icons/megaphone'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Schemas } from '@src/api/types'
import { Badge } from '@src/components/badge'
import { IconCircle } from '@src/components/icon'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { getArticleSummary } from '@src/lib/article'

interface NewsRowProps {
  item: Schemas['NewsItem']
  onPress: () => void
}

export function LatestNewsCard({ item, onPress }: NewsRowProps) {
  const { t } = useTranslation('content')
  const { formatDate } = useFormatters()
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="mb-1 gap-2 rounded-panel bg-primary-50 p-5 active:bg-primary-100"
    >
      <View className="mb-1 flex-row items-start justify-between">
        <IconCircle icon={Megaphone} size={48} fill="solid" />
        <Badge label={t('news.latest')} fill="primary" />
      </View>
      <Text variant="title">{item.title}</Text>
      <Text tone="secondary" numberOfLines={3}>
        {getArticleSummary(item.body)}
      </Text>
      <View className="mt-1 flex-row justify-between">
        <Text variant="small" tone="secondary">
          {formatDate(item.publishedAt)}
        </Text>
        <Text variant="small" weight="semibold" tone="primaryStrong">
          {t('news.read')}
        </Text>
      </View>
    </Pressable>
  )
}

export function NewsRow({ item, onPress }: NewsRowProps) {
  const { formatDate } = useFormatters()
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className="-mx-4 px-4 active:bg-black/5"
    >
      <View className="gap-1 border-b border-gray-100 py-4">
        <Text variant="caption" weight="semibold" tone="primary">
          {formatDate(item.publishedAt)}
        </Text>
        <Text weight="semibold">{item.title}</Text>
        <Text variant="small" tone="secondary" numberOfLines={2}>
          {getArticleSummary(item.body)}
        </Text>
      </View>
    </Pressable>
  )
}
