import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type {
  StatementFilter,
  Transaction,
  TransactionTotals,
} from '@src/api/transactions'
import { Card } from '@src/components/card'
import { Chip } from '@src/components/chip'
import { DateRangeFilter } from '@src/components/date-range-filter'
import { EmptyState } from '@src/components/empty-state'
import { OptionSheet } from '@src/components/option-sheet'
import { PagedList } from '@src/components/paged-list'
import type { PagedQueryState, QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Skeleton } from '@src/components/skeleton'
import { Text } from '@src/components/text'
import { NoTransactions } from '@src/components/transactions/no-transactions'
import { TransactionRow } from '@src/components/transactions/transaction-row'
import { useFormatters } from '@src/hooks/use-formatters'

// A payout belongs to a pharmacy and is never in a wallet's statement.
const WALLET_TRANSACTION_TYPES = [
  'pay',
  'transfer',
  'topup',
  'cardLoad',
  'cardToWallet',
  'cardWithdraw',
] as const

function isOutsideWallet({ source, direction }: Transaction): boolean {
  return direction === 'out' && source !== 'wallet'
}

interface StatementScreenProps {
  transactions: PagedQueryState<Transaction>
  totals: QueryState<TransactionTotals>
  filter: StatementFilter
  onChangeFilter: (filter: StatementFilter) => void
  onOpenTransaction: (transaction: Transaction) => void
  onBack: () => void
}

export function StatementScreen({
  transactions,
  totals,
  filter,
  onChangeFilter,
  onOpenTransaction,
  onBack,
}: StatementScreenProps) {
  const { t } = useTranslation('transactions')
  const noMatches = (
    <EmptyState
      icon={SearchX}
      title={t('statement.noMatchTitle')}
      hint={t('statement.noMatchHint')}
      action={{
        label: t('statement.clearFilters'),
        onPress: () => onChangeFilter({}),
      }}
    />
  )
  return (
    <Screen title={t('statement.title')} onBack={onBack} isScrollable={false}>
      <View className="flex-row flex-wrap gap-x-2 px-4 pb-2">
        <DateRangeFilter
          canBeAllTime
          value={filter.range}
          onChange={range => onChangeFilter({ ...filter, range })}
        />
        <TypeFilter
          value={filter.type}
          onChange={type => onChangeFilter({ ...filter, type })}
        />
      </View>
      <PagedList
        // A new filter starts at the top of its list.
        key={JSON.stringify(filter)}
        query={transactions}
        header={
          transactions.data?.length !== 0 && (
            <Totals
              totals={totals}
              hasNote={transactions.data?.some(isOutsideWallet)}
            />
          )
        }
        emptyState={
          filter.range || filter.type ? noMatches : <NoTransactions />
        }
        getTimestamp={transaction => transaction.createdAt}
        renderItem={transaction => (
          <TransactionRow
            transaction={transaction}
            onPress={onOpenTransaction}
          />
        )}
      />
    </Screen>
  )
}

interface TypeFilterProps {
  value: StatementFilter['type']
  onChange: (type: StatementFilter['type']) => void
}

function TypeFilter({ value, onChange }: TypeFilterProps) {
  const { t } = useTranslation('transactions')
  const [isOpen, setIsOpen] = useState(false)
  const label = value ? t(`types.${value}`) : t('statement.allTypes')
  return (
    <>
      <Chip
        hasMenu
        label={label}
        accessibilityLabel={t('statement.typeLabel', { type: label })}
        isSelected={value !== undefined}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet<Transaction['type'] | 'all'>
        isOpen={isOpen}
        title={t('statement.typeTitle')}
        options={[
          { value: 'all', label: t('statement.allTypes') },
          ...WALLET_TRANSACTION_TYPES.map(type => ({
            value: type,
            label: t(`types.${type}`),
          })),
        ]}
        value={value ?? 'all'}
        onChange={type => onChange(type === 'all' ? undefined : type)}
        onClose={() => setIsOpen(false)}
      />
    </>
  )
}

interface TotalsProps {
  totals: QueryState<TransactionTotals>
  /** Explains why the rows do not add up to the totals. */
  hasNote?: boolean
}

function Totals({
  totals: { data, isOffline, errorMessage },
  hasNote,
}: TotalsProps) {
  const { t } = useTranslation('transactions')
  const { formatSignedMoney } = useFormatters()
  if (!data && (isOffline || errorMessage !== undefined)) return null

  const columns = [
    { label: t('statement.moneyIn'), amount: data?.moneyIn, tone: 'success' },
    {
      label: t('statement.moneyOut'),
      amount: data && -data.moneyOut,
      tone: 'default',
    },
  ] as const
  return (
    <Card variant="muted" hasRows className="flex-row flex-wrap gap-x-3">
      {columns.map(({ label, amount, tone }) => (
        <View key={label} accessible className="min-w-[45%] grow py-1.5">
          <Text variant="small" tone="secondary">
            {label}
          </Text>
          {amount === undefined ? (
            <Skeleton className="my-[3px] h-4 w-24" />
          ) : (
            <Text weight="semibold" tone={tone}>
              {formatSignedMoney(amount)}
            </Text>
          )}
        </View>
      ))}
      {hasNote && (
        <Text variant="caption" tone="secondary" className="w-full pb-1.5">
          {t('statement.totalsNote')}
        </Text>
      )}
    </Card>
  )
}
