import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { LinkButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Text } from '@src/components/text'
import { useAmountTexts } from '@src/hooks/use-amount-texts'
import type { FundingSource } from '@src/lib/funding-source'

export type DisplayedSource = Pick<
  FundingSource,
  'icon' | 'label' | 'description' | 'limits'
>

interface SourceCardProps {
  /** Replaces "From". */
  heading?: string
  source: DisplayedSource
  onChange?: () => void
}

export function SourceCard({ heading, source, onChange }: SourceCardProps) {
  const { t } = useTranslation(['pay', 'common'])
  const { describeBalance } = useAmountTexts()
  return (
    <View className="gap-1.5">
      <Text variant="small" weight="medium">
        {heading ?? t('review.source')}
      </Text>
      <Card hasRows>
        <ListRow
          leading={<IconCircle icon={source.icon} />}
          title={source.label}
          subtitle={
            describeBalance(source.limits.balance) ?? source.description
          }
          trailing={
            onChange && (
              <LinkButton
                label={t('common:change')}
                accessibilityLabel={t('review.changeSource')}
                onPress={onChange}
              />
            )
          }
        />
      </Card>
    </View>
  )
}
