import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import type { Schemas } from '@src/api/types'
import { maskNumber } from '@src/lib/identifiers'

import { useFormatters } from './use-formatters'

export function useShareClaimInstructions() {
  const { t } = useTranslation('transfer')
  const { sharing, appInfo } = useAdapters()
  const { formatMoney, formatDateTime } = useFormatters()

  return ({
    amount,
    destRef,
    expiresAt,
    reference,
  }: Schemas['Transaction']) => {
    const message = t('claim.message', {
      amount: formatMoney(amount),
      nationalId: maskNumber(destRef),
      deadline: expiresAt && formatDateTime(expiresAt),
      reference,
    })
    return sharing.shareText(
      [message, appInfo.downloadUrl].filter(Boolean).join('\n'),
    )
  }
}
