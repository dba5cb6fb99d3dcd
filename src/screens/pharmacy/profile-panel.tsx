import type { ImageSource } from 'expo-image'
import Clock from 'lucide-react-native/icons/clock'
import MapPin from 'lucide-react-native/icons/map-pin'
import Phone from 'lucide-react-native/icons/phone'
import Pill from 'lucide-react-native/icons/pill'
import QrCode from 'lucide-react-native/icons/qr-code'
import Store from 'lucide-react-native/icons/store'
import Users from 'lucide-react-native/icons/users'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'

import type { PharmacyProfile } from '@src/api/pharmacy'
import { Badge } from '@src/components/badge'
import { LinkButton } from '@src/components/button'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { LocationPreview } from '@src/components/map/location-preview'
import { ReceivingAccountRow } from '@src/components/pharmacy/receiving-account-row'
import {
  ReviewNotice,
  SuspensionNotice,
} from '@src/components/pharmacy/review-notices'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Text } from '@src/components/text'
import { PhotoThumbnail } from '@src/components/uploads/photo-thumbnail'
import { usePullToRefresh } from '@src/hooks/use-pull-to-refresh'
import { formatPhone, groupDigits } from '@src/lib/identifiers'
import { formatCoordinates } from '@src/lib/map/coordinates'
import type { ProfileSection } from '@src/lib/pharmacy-profile-form'
import { getProvince } from '@src/lib/provinces'

const STATUS_FILLS = {
  pending: 'pending',
  approved: 'primary',
  rejected: 'error',
  suspended: 'error',
} as const

interface ProfileActions {
  getDocumentImage: (uploadId: string) => ImageSource
  onEdit: (section: ProfileSection) => void
  onShowQrCode: () => void
  onShowStaff: () => void
}

export function ProfilePanel({
  query,
  ...actions
}: ProfileActions & { query: QueryState<PharmacyProfile> }) {
  const refreshControl = usePullToRefresh(query.refresh)
  return (
    <ScrollView refreshControl={refreshControl}>
      <View className="gap-3 px-4 pb-6 pt-3">
        <QueryContent query={query}>
          {profile => <ProfileContent profile={profile} {...actions} />}
        </QueryContent>
      </View>
    </ScrollView>
  )
}

function ProfileContent({
  profile,
  getDocumentImage,
  onEdit,
  onShowQrCode,
  onShowStaff,
}: ProfileActions & { profile: PharmacyProfile }) {
  const { t } = useTranslation('pharmacy')
  const { details, location, documents } = profile
  const isOwner = profile.role === 'owner'
  const status =
    profile.status === 'approved' && profile.review?.status === 'pending'
      ? 'pending'
      : profile.status

  return (
    <>
      <SuspensionNotice profile={profile} />
      <ReviewNotice profile={profile} />
      <Card variant="primary" hasRows>
        <ListRow
          leading={<IconCircle icon={Pill} size={48} fill="solid" />}
          title={groupDigits(profile.code)}
          subtitle={t('qrCode.code')}
          trailing={
            <Badge fill={STATUS_FILLS[status]} label={t(`status.${status}`)} />
          }
        />
        {profile.status === 'approved' && (
          <ListRow
            icon={QrCode}
            title={t('qrCode.title')}
            onPress={onShowQrCode}
          />
        )}
        <ListRow icon={Users} title={t('staff.title')} onPress={onShowStaff} />
      </Card>

      <ProfileSectionView section="details" profile={profile} onEdit={onEdit}>
        <Card hasRows>
          <ListRow icon={Store} title={details.name} />
          <ListRow
            icon={Phone}
            title={t('form.contactPhoneLabel')}
            value={
              details.contactPhone
                ? formatPhone(details.contactPhone)
                : t('profile.notSet')
            }
          />
          <ListRow
            icon={Clock}
            title={t('form.openingHoursLabel')}
            value={details.openingHours ?? t('profile.notSet')}
          />
        </Card>
      </ProfileSectionView>

      <ProfileSectionView section="location" profile={profile} onEdit={onEdit}>
        <LocationPreview lat={location.lat} lng={location.lng} />
        <ListRow
          leading={<IconCircle icon={MapPin} />}
          title={location.address}
          subtitle={`${getProvince(location.provinceCode)?.name} · ${formatCoordinates(location)}`}
        />
      </ProfileSectionView>

      <ProfileSectionView
        section="receivingAccount"
        profile={profile}
        onEdit={isOwner ? onEdit : undefined}
      >
        <Card hasRows>
          <ReceivingAccountRow account={profile.receivingAccount} />
        </Card>
        {!isOwner && (
          <Text variant="small" tone="secondary" className="pt-1.5">
            {t('profile.ownerOnly')}
          </Text>
        )}
      </ProfileSectionView>

      <ProfileSectionView section="documents" profile={profile} onEdit={onEdit}>
        <View className="flex-row gap-3">
          {documents.bizRegImageId && (
            <PhotoThumbnail
              label={t('form.bizRegImage')}
              image={getDocumentImage(documents.bizRegImageId)}
            />
          )}
          {documents.licenceImageId && (
            <PhotoThumbnail
              label={t('form.licenceImage')}
              image={getDocumentImage(documents.licenceImageId)}
            />
          )}
        </View>
      </ProfileSectionView>
    </>
  )
}

interface ProfileSectionViewProps {
  section: ProfileSection
  profile: PharmacyProfile
  children: ReactNode
  onEdit: ProfileActions['onEdit'] | undefined
}

function ProfileSectionView({
  section,
  profile,
  children,
  onEdit,
}: ProfileSectionViewProps) {
  const { t } = useTranslation('pharmacy')
  const title = t(`profile.sections.${section}`)
  return (
    <View>
      <View className="min-h-11 flex-row items-center gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2">
          <Text role="heading" variant="heading" weight="bold">
            {title}
          </Text>
          {profile.review?.pendingSections.includes(section) && (
            <Badge fill="pending" label={t('status.pending')} />
          )}
        </View>
        {onEdit && (
          <LinkButton
            label={t('profile.edit')}
            accessibilityLabel={t('profile.editLabel', { section: title })}
            onPress={() => onEdit(section)}
          />
        )}
      </View>
      {children}
    </View>
  )
}
