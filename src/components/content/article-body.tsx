import Lightbulb from 'lucide-react-native/icons/lightbulb'
import { View } from 'react-native'

import { Icon } from '@src/components/icon'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { type ArticleBlock, parseArticle, parseSpans } from '@src/lib/article'

function FormattedText({ text }: { text: string }) {
  return (
    <Text className="shrink">
      {parseSpans(text).map((span, index) => (
        <Text key={index} weight={span.isBold ? 'semibold' : 'regular'}>
          {span.text}
        </Text>
      ))}
    </Text>
  )
}

function Block({ block }: { block: ArticleBlock }) {
  switch (block.kind) {
    case 'heading':
      return (
        <Text role="heading" variant="heading" weight="bold" className="mt-3">
          {block.text}
        </Text>
      )
    case 'paragraph':
      return <FormattedText text={block.text} />
    case 'step':
      return (
        <View className="flex-row gap-3">
          <View className="h-7 w-7 items-center justify-center rounded-full bg-primary-100">
            <Text
              variant="small"
              weight="bold"
              tone="primaryStrong"
              allowFontScaling={false}
            >
              {block.number}
            </Text>
          </View>
          <View className="flex-1 pt-[3px]">
            <FormattedText text={block.text} />
          </View>
        </View>
      )
    case 'bullet':
      return (
        <View className="flex-row gap-3">
          <View className="mx-[11px] mt-2 h-1.5 w-1.5 rounded-full bg-primary-500" />
          <FormattedText text={block.text} />
        </View>
      )
    case 'tip':
      return (
        <View className="my-1 flex-row gap-3 rounded-card bg-primary-50 p-4">
          <Icon icon={Lightbulb} tone="primaryStrong" />
          <FormattedText text={block.text} />
        </View>
      )
  }
}

/** The body of a guide or a news item. */
export function ArticleBody({ body }: { body: string }) {
  return (
    <View className="gap-3">
      {parseArticle(body).map((block, index) => (
        <Block key={index} block={block} />
      ))}
    </View>
  )
}

export function ArticleSkeleton() {
  return (
    <SkeletonGroup className="gap-3">
      <Skeleton className="mb-2 h-7 w-3/4" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-full" />
      <Skeleton className="h-4 w-2/3" />
      <Skeleton className="mt-2 h-24 w-full rounded-card" />
    </SkeletonGroup>
  )
}
