import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { CardLimits, HealthCard } from '@src/api/health-cards'
import { LimitCard } from '@src/components/limit-card'
import { ErrorMessage, Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { OptionSheet } from '@src/components/option-sheet'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { Skeleton, SkeletonGroup } from '@src/components/skeleton'
import { useFormatters } from '@src/hooks/use-formatters'

export type LimitName = keyof CardLimits

const MAXIMUM_FIELDS = {
  perTxLimit: 'maximumPerTxLimit',
  dailyLimit: 'maximumDailyLimit',
} as const
const PRESET_LIMITS = [
  100_000, 200_000, 500_000, 1_000_000, 2_000_000, 5_000_000,
]

interface LimitActions {
  errorMessage: string | undefined
  blockedReason: string | undefined
  onChange: (card: HealthCard, name: LimitName, limit: number) => void
}

interface CardLimitsScreenProps extends LimitActions {
  query: QueryState<HealthCard | null>
  onBack: () => void
}

export function CardLimitsScreen({
  query,
  onBack,
  ...actions
}: CardLimitsScreenProps) {
  const { t } = useTranslation('healthCard')
  const skeleton = (
    <SkeletonGroup className="gap-4">
      <Skeleton className="h-14 rounded-card" />
      <Skeleton className="h-32 rounded-card" />
    </SkeletonGroup>
  )
  return (
    <Screen title={t('limits.title')} onBack={onBack} onRefresh={query.refresh}>
      <QueryContent query={query} skeleton={skeleton}>
        {card => card && <Limits card={card} {...actions} />}
      </QueryContent>
    </Screen>
  )
}

function Limits({
  card,
  errorMessage,
  blockedReason,
  onChange,
}: LimitActions & { card: HealthCard }) {
  const { t } = useTranslation('healthCard')
  const { formatMoney } = useFormatters()
  const [editedName, setEditedName] = useState<LimitName>()
  const disabledReason =
    card.status === 'locked' ? t('notice.lockedTitle') : blockedReason

  function listOptions(name: LimitName) {
    const maximum = card[MAXIMUM_FIELDS[name]]
    return [...PRESET_LIMITS.filter(limit => limit < maximum), maximum].map(
      limit => ({
        value: String(limit),
        label: formatMoney(limit),
      }),
    )
  }

  const getChangeHandler = (name: LimitName) =>
    disabledReason ? undefined : () => setEditedName(name)

  return (
    <>
      <LimitCard
        label={t('limits.perTxLimit')}
        limit={card.perTxLimit}
        onChange={getChangeHandler('perTxLimit')}
      />
      <LimitCard
        label={t('limits.dailyLimit')}
        limit={card.dailyLimit}
        usage={{ label: t('limits.usedToday'), amount: card.usedToday }}
        onChange={getChangeHandler('dailyLimit')}
      />
      <ErrorMessage message={errorMessage} />
      <Footnote message={disabledReason} />
      <Notice fill="neutral" icon={ShieldCheck} message={t('limits.hint')} />
      {editedName && (
        <OptionSheet
          isOpen
          title={t(`limits.${editedName}`)}
          options={listOptions(editedName)}
          value={String(card[editedName])}
          onChange={value => onChange(card, editedName, Number(value))}
          onClose={() => setEditedName(undefined)}
        />
      )}
    </>
  )
}
