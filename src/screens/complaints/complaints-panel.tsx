import MessageSquareText from 'lucide-react-native/icons/message-square-text'
import Plus from 'lucide-react-native/icons/plus'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Complaint } from '@src/api/complaints'
import { Button } from '@src/components/button'
import { ComplaintStatusBadge } from '@src/components/complaints/complaint-status-badge'
import { EmptyState } from '@src/components/empty-state'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState } from '@src/components/query-state'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'

interface ComplaintsPanelProps {
  complaints: PagedQueryState<Complaint>
  onOpen: (complaint: Complaint) => void
  onCreate: () => void
}

export function ComplaintsPanel({
  complaints,
  onOpen,
  onCreate,
}: ComplaintsPanelProps) {
  const { t } = useTranslation('complaints')
  return (
    <>
      <PagedList
        query={complaints}
        renderItem={complaint => (
          <ComplaintCard
            complaint={complaint}
            onPress={() => onOpen(complaint)}
          />
        )}
        emptyState={
          <EmptyState
            icon={MessageSquareText}
            title={t('empty.title')}
            hint={t('empty.hint')}
          />
        }
      />
      <Button
        icon={Plus}
        label={t('newComplaint')}
        className="mx-4 mb-3 mt-2"
        onPress={onCreate}
      />
    </>
  )
}

function ComplaintCard({
  complaint,
  onPress,
}: {
  complaint: Complaint
  onPress: () => void
}) {
  const { t } = useTranslation('complaints')
  const { formatRelativeDateTime } = useFormatters()
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="mb-3 gap-2 rounded-card border border-gray-100 p-4 active:bg-gray-25"
    >
      <View className="flex-row items-center justify-between gap-3">
        <Text variant="small" tone="secondary" className="shrink">
          {formatRelativeDateTime(complaint.createdAt)}
        </Text>
        <ComplaintStatusBadge status={complaint.status} />
      </View>
      <Text weight="medium" numberOfLines={2}>
        {complaint.text}
      </Text>
      {complaint.reply ? (
        <Text variant="small" tone="primary" numberOfLines={1}>
          {`${t('reply')}: ${complaint.reply}`}
        </Text>
      ) : null}
    </Pressable>
  )
}
