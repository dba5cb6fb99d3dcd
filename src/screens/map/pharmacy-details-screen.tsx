import Clock from 'lucide-react-native/icons/clock'
import CreditCard from 'lucide-react-native/icons/credit-card'
import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import Navigation from 'lucide-react-native/icons/navigation'
import Wallet from 'lucide-react-native/icons/wallet'
import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { PharmacyListing } from '@src/api/nearby'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { CopyRow } from '@src/components/detail-rows'
import { Icon } from '@src/components/icon'
import { LocationPreview } from '@src/components/map/location-preview'
import { Footnote } from '@src/components/message'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Divider, GroupLabel } from '@src/components/section'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { useFormatters } from '@src/hooks/use-formatters'
import { formatPhone } from '@src/lib/identifiers'
import { formatDistance } from '@src/lib/map/distance'

const METHOD_ICONS = { wallet: Wallet, card: HeartPulse, bankCard: CreditCard }

interface PharmacyDetailsScreenProps {
  query: QueryState<PharmacyListing>
  distanceKm: number | undefined
  /** The city from whose centre `distanceKm` is measured. Without it, the user's position. */
  cityName: string | undefined
  payBlockedReason: string | undefined
  onPay: () => void
  onBack: () => void
}

export function PharmacyDetailsScreen({
  query,
  distanceKm,
  cityName,
  payBlockedReason,
  onPay,
  onBack,
}: PharmacyDetailsScreenProps) {
  const { t } = useTranslation('map')
  const { language } = useFormatters()
  const distanceText =
    distanceKm !== undefined &&
    t(cityName ? 'details.distanceFromCity' : 'details.distanceFromUser', {
      distance: formatDistance(distanceKm, language),
      city: cityName,
    })

  const footer = query.data && (
    <>
      <Footnote message={payBlockedReason} />
      <Button
        label={t('details.pay')}
        isDisabled={payBlockedReason !== undefined}
        onPress={onPay}
      />
    </>
  )

  return (
    <Screen
      title={t('details.title')}
      onBack={onBack}
      onRefresh={query.refresh}
      footer={footer}
    >
      <QueryContent query={query} skeleton={<PharmacySkeleton />}>
        {pharmacy => (
          <>
            <LocationPreview lat={pharmacy.lat} lng={pharmacy.lng} />
            <View className="gap-1.5">
              <Text role="heading" variant="title">
                {pharmacy.name}
              </Text>
              {distanceText ? (
                <IconLine icon={Navigation} text={distanceText} />
              ) : null}
              {pharmacy.openingHours ? (
                <IconLine icon={Clock} text={pharmacy.openingHours} />
              ) : null}
            </View>
            <Card variant="muted" hasRows>
              <CopyRow label={t('details.address')} value={pharmacy.address} />
              {pharmacy.contactPhone ? (
                <>
                  <Divider />
                  <CopyRow
                    label={t('details.phone')}
                    value={formatPhone(pharmacy.contactPhone)}
                  />
                </>
              ) : null}
            </Card>
            <AcceptedMethods methods={pharmacy.acceptedMethods} />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}

function IconLine({ icon, text }: { icon: LucideIcon; text: string }) {
  return (
    <View className="flex-row items-center gap-2">
      <Icon icon={icon} size={16} tone="primary" />
      <Text tone="secondary" className="flex-1">
        {text}
      </Text>
    </View>
  )
}

function AcceptedMethods({
  methods,
}: {
  methods: PharmacyListing['acceptedMethods']
}) {
  const { t } = useTranslation('map')
  return (
    <View className="gap-1">
      <GroupLabel title={t('details.acceptedMethods')} />
      <View className="flex-row gap-2">
        {methods.map(method => (
          <View
            key={method}
            className="flex-1 items-center gap-1.5 rounded-card bg-primary-50 px-1 py-3"
          >
            <Icon icon={METHOD_ICONS[method]} size={24} tone="primaryStrong" />
            <Text variant="small" weight="medium" className="text-center">
              {t(`details.methods.${method}`)}
            </Text>
          </View>
        ))}
      </View>
    </View>
  )
}

function PharmacySkeleton() {
  return (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-48 rounded-card" />
      <Skeleton className="h-7 w-3/4" />
      <Skeleton className="h-4 w-1/2" />
      <Skeleton className="h-28 rounded-card" />
      <Skeleton className="h-20 rounded-card" />
    </SkeletonGroup>
  )
}
