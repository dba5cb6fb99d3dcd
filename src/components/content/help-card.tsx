import MessageSquare from 'lucide-react-native/icons/message-square'
import { useTranslation } from 'react-i18next'

import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'

export function HelpCard({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation('content')
  return (
    <Card hasRows className="mt-2">
      <ListRow
        leading={<IconCircle icon={MessageSquare} fill="neutral" />}
        title={t('guides.helpTitle')}
        subtitle={t('guides.helpHint')}
        onPress={onPress}
      />
    </Card>
  )
}
