import Send from 'lucide-react-native/icons/send'
import { useTranslation } from 'react-i18next'

import type { Transaction } from '@src/api/transactions'
import { Button } from '@src/components/button'
import { useShareClaimInstructions } from '@src/hooks/use-share-claim-instructions'

/** Renders nothing unless `transaction` is still held for a national ID. */
export function ClaimInstructionsButton({
  transaction,
}: {
  transaction: Transaction
}) {
  const { t } = useTranslation('transfer')
  const shareClaimInstructions = useShareClaimInstructions()
  if (transaction.destType !== 'nationalId' || transaction.status !== 'pending')
    return null

  return (
    <Button
      variant="secondary"
      icon={Send}
      label={t('claim.share')}
      onPress={() => shareClaimInstructions(transaction)}
    />
  )
}
