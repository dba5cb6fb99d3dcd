import ListChecks from 'lucide-react-native/icons/list-checks'
import ReceiptText from 'lucide-react-native/icons/receipt-text'
import { useTranslation } from 'react-i18next'

import type { CardEvent, CardEventKind } from '@src/api/health-cards'
import { EmptyState } from '@src/components/empty-state'
import { CardActivityRow } from '@src/components/health-card/card-activity-row'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { formatTime } from '@src/lib/dates'

const EMPTY_ICONS = { financial: ReceiptText, nonFinancial: ListChecks }

interface CardHistoryScreenProps {
  kind: CardEventKind
  query: PagedQueryState<CardEvent>
  onOpenTransaction: (id: string) => void
  onBack: () => void
}

export function CardHistoryScreen({
  kind,
  query,
  onOpenTransaction,
  onBack,
}: CardHistoryScreenProps) {
  const { t } = useTranslation('healthCard')
  return (
    <Screen
      title={t(`actions.${kind}History`)}
      isScrollable={false}
      onBack={onBack}
    >
      <PagedList
        query={query}
        getTimestamp={event => event.at}
        renderItem={({ transactionId, ...event }) => (
          <CardActivityRow
            type={event.type}
            time={formatTime(event.at)}
            counterpartyName={event.counterpartyName}
            signedAmount={event.amount}
            status={event.status}
            onPress={
              transactionId ? () => onOpenTransaction(transactionId) : undefined
            }
          />
        )}
        emptyState={
          <EmptyState
            icon={EMPTY_ICONS[kind]}
            title={t(`history.${kind}.emptyTitle`)}
            hint={t(`history.${kind}.emptyHint`)}
          />
        }
      />
    </Screen>
  )
}
