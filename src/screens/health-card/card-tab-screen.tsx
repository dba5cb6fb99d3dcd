import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right'
import Link from 'lucide-react-native/icons/link'
import Nfc from 'lucide-react-native/icons/nfc'
import Pill from 'lucide-react-native/icons/pill'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { HealthCard } from '@src/api/health-cards'
import { Badge } from '@src/components/badge'
import { Button, LinkButton } from '@src/components/button'
import { TabTitle } from '@src/components/header'
import { BlankCardFace } from '@src/components/health-card/card-face'
import { NfcNotice } from '@src/components/health-card/card-notices'
import {
  type CardActionsProps,
  LinkedCard,
} from '@src/components/health-card/linked-card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { ErrorMessage, Footnote } from '@src/components/message'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { ListSkeleton, Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { useIsShortScreen } from '@src/hooks/use-is-short-screen'

const BENEFITS = [
  { key: 'pay', icon: Pill },
  { key: 'move', icon: ArrowLeftRight },
  { key: 'history', icon: ReceiptText },
] as const

interface CardTabScreenProps extends Omit<CardActionsProps, 'isBlocked'> {
  query: QueryState<HealthCard | null>
  blockedReason?: string
  /** The refusal of the last action. */
  errorMessage?: string
}

export function CardTabScreen({
  query,
  nfc,
  blockedReason,
  errorMessage,
  onAction,
}: CardTabScreenProps) {
  const { t } = useTranslation('healthCard')
  const actionProps = { nfc, onAction, isBlocked: blockedReason !== undefined }
  const canLink = query.data === null && nfc.availability !== 'unsupported'
  // Offline, the banner already gives the reason.
  const footnote = query.isOffline ? undefined : blockedReason
  const footer = (canLink || errorMessage || footnote) && (
    <>
      <ErrorMessage message={errorMessage} isCentered />
      <Footnote message={footnote} />
      {canLink && <LinkActions {...actionProps} />}
    </>
  )
  return (
    <Screen
      isTab
      header={
        <TabTitle
          title={t('title')}
          trailing={<LinkStatusBadge card={query.data} />}
        />
      }
      footer={footer}
      onRefresh={query.refresh}
    >
      <QueryContent query={query} skeleton={<CardSkeleton />}>
        {card =>
          card ? (
            <LinkedCard card={card} {...actionProps} />
          ) : (
            <Introduction {...actionProps} />
          )
        }
      </QueryContent>
    </Screen>
  )
}

function LinkStatusBadge({ card }: { card: HealthCard | null | undefined }) {
  const { t } = useTranslation('healthCard')
  if (card === undefined) return null
  if (card === null) return <Badge label={t('status.notLinked')} />
  if (card.status === 'locked')
    return <Badge fill="error" label={t('status.locked')} />
  return <Badge fill="success" label={t('status.linked')} />
}

function Introduction({ nfc, onAction }: CardActionsProps) {
  const { t } = useTranslation('healthCard')
  const isShortScreen = useIsShortScreen()
  return (
    <>
      {!isShortScreen && <BlankCardFace />}
      <NfcNotice {...nfc} onTransfer={() => onAction('transfer')} />
      <Section title={t('unlinked.title')}>
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            title={t(`unlinked.${key}`)}
            leading={<IconCircle icon={icon} />}
          />
        ))}
      </Section>
      <View className="items-center">
        <LinkButton
          label={t('unlinked.noCard')}
          onPress={() => onAction('contact')}
        />
      </View>
    </>
  )
}

function LinkActions({ nfc, isBlocked, onAction }: CardActionsProps) {
  const { t } = useTranslation('healthCard')
  const isDisabled = isBlocked || nfc.availability !== 'enabled'
  return (
    <>
      <Button
        variant="secondary"
        icon={Nfc}
        label={t('actions.read')}
        isDisabled={isDisabled}
        onPress={() => onAction('read')}
      />
      <Button
        icon={Link}
        label={t('actions.link')}
        isDisabled={isDisabled}
        onPress={() => onAction('link')}
      />
    </>
  )
}

function CardSkeleton() {
  return (
    <>
      <SkeletonGroup className="gap-4">
        <Skeleton className="h-[208px] rounded-[16px]" />
        <View className="flex-row justify-around">
          {Array.from({ length: 4 }, (_, index) => (
            <Skeleton key={index} className="h-[52px] w-[52px] rounded-full" />
          ))}
        </View>
      </SkeletonGroup>
      <ListSkeleton rowCount={4} />
    </>
  )
}
