import { clsx } from 'clsx'
import type { ImageSource } from 'expo-image'
import CircleCheck from 'lucide-react-native/icons/circle-check'
import CircleDashed from 'lucide-react-native/icons/circle-dashed'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Complaint } from '@src/api/complaints'
import type { PharmacyPayment } from '@src/api/pharmacy'
import { Card } from '@src/components/card'
import { ComplaintStatusBadge } from '@src/components/complaints/complaint-status-badge'
import { Icon } from '@src/components/icon'
import { LogoMark } from '@src/components/logo-mark'
import { PaymentRow } from '@src/components/pharmacy/payment-row'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { DetailSkeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { PhotoThumbnail } from '@src/components/uploads/photo-thumbnail'
import { useFormatters } from '@src/hooks/use-formatters'

const STATUSES = ['open', 'inProgress', 'resolved'] as const

interface ComplaintDetailScreenProps {
  query: QueryState<Complaint>
  payment: PharmacyPayment | undefined
  photo: ImageSource
  onOpenPayment: (payment: PharmacyPayment) => void
  onBack: () => void
}

export function ComplaintDetailScreen({
  query,
  payment,
  photo,
  onOpenPayment,
  onBack,
}: ComplaintDetailScreenProps) {
  const { t } = useTranslation('complaints')
  return (
    <Screen title={t('title')} onRefresh={query.refresh} onBack={onBack}>
      <QueryContent query={query} skeleton={<DetailSkeleton />}>
        {complaint => (
          <>
            <Timeline complaint={complaint} />
            <Reply reply={complaint.reply} />
            <Section title={t('yourMessage')}>
              <Text selectable>{complaint.text}</Text>
            </Section>
            {payment && (
              <Section title={t('payment')}>
                <PaymentRow hasDate payment={payment} onPress={onOpenPayment} />
              </Section>
            )}
            {complaint.photoId && (
              <View className="w-1/2 flex-row">
                <PhotoThumbnail label={t('photo')} image={photo} />
              </View>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  )
}

function Timeline({ complaint }: { complaint: Complaint }) {
  const { t } = useTranslation('complaints')
  const { formatDateTime } = useFormatters()
  const currentIndex = STATUSES.indexOf(complaint.status)
  return (
    <Card>
      <View className="flex-row items-center justify-between gap-3 pb-3">
        <Text variant="small" tone="secondary" className="shrink">
          {formatDateTime(complaint.createdAt)}
        </Text>
        <ComplaintStatusBadge status={complaint.status} />
      </View>
      {STATUSES.map((status, index) => {
        const isReached = index <= currentIndex
        return (
          <View key={status}>
            {index > 0 && (
              <View
                className={clsx(
                  'ml-2.5 h-3.5 w-0.5',
                  isReached ? 'bg-primary-500' : 'bg-gray-200',
                )}
              />
            )}
            <View className="flex-row items-center gap-3">
              <Icon
                icon={isReached ? CircleCheck : CircleDashed}
                size={22}
                tone={isReached ? 'primary' : 'disabled'}
              />
              <Text
                weight={index === currentIndex ? 'semibold' : 'regular'}
                tone={isReached ? 'default' : 'secondary'}
                className="shrink"
              >
                {t(`timeline.${status}`)}
              </Text>
            </View>
          </View>
        )
      })}
    </Card>
  )
}

function Reply({ reply }: Pick<Complaint, 'reply'>) {
  const { t } = useTranslation('complaints')
  return (
    <Card variant={reply ? 'primary' : 'muted'} className="gap-2">
      <View className="flex-row items-center gap-2">
        <LogoMark size={24} />
        <Text weight="semibold">{t('reply')}</Text>
      </View>
      <Text selectable tone={reply ? 'default' : 'secondary'}>
        {reply ?? t('noReply')}
      </Text>
    </Card>
  )
}
