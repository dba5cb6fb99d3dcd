import CircleX from 'lucide-react-native/icons/circle-x'
import ExternalLink from 'lucide-react-native/icons/external-link'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { Transaction } from '@src/api/transactions'
import { Button } from '@src/components/button'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useOpenCheckout } from '@src/hooks/use-open-checkout'
import { usePendingCheckout } from '@src/hooks/use-pending-checkout'

interface PendingCheckoutProps {
  transaction: Transaction
}

/** Lets the payer continue or cancel a pending bank card payment. Renders nothing for any other. */
export function PendingCheckout({ transaction }: PendingCheckoutProps) {
  return transaction.source === 'bankCard' ? (
    <CheckoutActions transaction={transaction} />
  ) : null
}

function CheckoutActions({ transaction }: PendingCheckoutProps) {
  const { t } = useTranslation('bankCard')
  const { payment, cancellation } = usePendingCheckout(transaction)
  const openCheckout = useOpenCheckout()
  const blockedReason = useMoneyBlockedReason()
  const [isConfirming, setIsConfirming] = useState(false)

  function closeConfirmation() {
    setIsConfirming(false)
    cancellation.setErrorMessage(undefined)
  }

  return (
    <>
      {payment && !payment.checkout && (
        <Notice message={t('checkout.processing')} />
      )}
      {payment?.checkout && (
        <View className="gap-1">
          <Footnote message={blockedReason} />
          <Button
            icon={ExternalLink}
            label={t('checkout.open')}
            isDisabled={Boolean(blockedReason)}
            onPress={() => openCheckout(payment)}
          />
          <Button
            variant="ghost"
            label={t('checkout.cancel')}
            onPress={() => setIsConfirming(true)}
          />
        </View>
      )}
      <ConfirmSheet
        isDestructive
        isOpen={isConfirming && payment !== undefined}
        icon={CircleX}
        title={t('checkout.cancelTitle')}
        message={t('checkout.cancelMessage')}
        confirmLabel={t('checkout.cancel')}
        cancelLabel={t('checkout.keep')}
        isLoading={cancellation.isRunning}
        errorMessage={cancellation.errorMessage}
        onConfirm={cancellation.run}
        onClose={closeConfirmation}
      />
    </>
  )
}
