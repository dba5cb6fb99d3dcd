import HeartPulse from 'lucide-react-native/icons/heart-pulse'
import { useTranslation } from 'react-i18next'

import type { FundingSource } from '@src/lib/funding-source'
import { maskNumber } from '@src/lib/identifiers'

import { useHealthCard } from './use-health-card'
import { useNfcAvailability } from './use-nfc-availability'

/** Describes the linked card as the source of a debit. Undefined when there is none. */
export function useLinkedCardSource(): Omit<FundingSource, 'pay'> | undefined {
  const { t } = useTranslation('healthCard')
  const card = useHealthCard().data
  const { availability } = useNfcAvailability()
  if (!card) return undefined

  const nfcReason =
    availability === 'unsupported' ? t('notice.noNfcTitle') : undefined
  return {
    id: card.id,
    icon: HeartPulse,
    label: t('name', { number: maskNumber(card.cardNo) }),
    unavailableReason:
      card.status === 'locked' ? t('notice.lockedTitle') : nfcReason,
    limits: {
      minimum: card.minimumAmount,
      balance: card.balance,
      perTransaction: card.perTxLimit,
      remainingToday: Math.max(card.dailyLimit - card.usedToday, 0),
    },
  }
}
