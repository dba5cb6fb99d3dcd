import CreditCard from 'lucide-react-native/icons/credit-card'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useTranslation } from 'react-i18next'

import type { Schemas } from '@src/api/types'
import { SavedCardTile } from '@src/components/bank-cards/saved-card-tile'
import { Button } from '@src/components/button'
import { EmptyState } from '@src/components/empty-state'
import { Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'

type SavedCard = Schemas['SavedBankCard']

interface CardBookScreenProps {
  cards: QueryState<SavedCard[]>
  blockedReason: string | undefined
  onDelete: (card: SavedCard) => void
  onTopUp: () => void
  onBack: () => void
}

export function CardBookScreen({
  cards,
  blockedReason,
  onDelete,
  onTopUp,
  onBack,
}: CardBookScreenProps) {
  const { t } = useTranslation('bankCard')
  return (
    <Screen
      title={t('book.title')}
      onBack={onBack}
      onRefresh={cards.refresh}
      footer={
        <>
          <Footnote message={blockedReason} />
          <Button
            label={t('book.topUp')}
            isDisabled={Boolean(blockedReason)}
            onPress={onTopUp}
          />
        </>
      }
    >
      <QueryContent
        query={cards}
        skeleton={
          <SkeletonGroup>
            <Skeleton className="h-40 rounded-panel" />
          </SkeletonGroup>
        }
      >
        {items => (
          <>
            {items.map(card => (
              <SavedCardTile
                key={card.id}
                card={card}
                onDelete={() => onDelete(card)}
              />
            ))}
            {items.length > 0 ? (
              <Footnote message={t('book.swipeHint')} />
            ) : (
              <EmptyState
                icon={CreditCard}
                title={t('book.emptyTitle')}
                hint={t('book.emptyHint')}
              />
            )}
            <Notice
              fill="neutral"
              icon={ShieldCheck}
              message={t('book.privacy')}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
