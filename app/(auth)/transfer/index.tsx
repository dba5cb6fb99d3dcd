import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useEffect } from 'react'

import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useRecentRecipients } from '@src/hooks/use-recent-recipients'
import { useTransaction } from '@src/hooks/use-transactions'
import { useWallet } from '@src/hooks/use-wallet'
import {
  type DestinationInput,
  getRepeatableDestination,
} from '@src/lib/destinations'
import { DestinationScreen } from '@src/screens/transfer/destination-screen'
import { TransferLoadingScreen } from '@src/screens/transfer/transfer-loading-screen'
import { useBalanceVisibilityStore } from '@src/state/balance-visibility-store'
import { useTransferDraft } from '@src/state/transfer-draft'

export default function TransferRoute() {
  const { transactionId } = useLocalSearchParams<{ transactionId?: string }>()
  const { draft } = useTransferDraft()

  if (draft?.qrPayload) return <Redirect href="/transfer/recipient" />
  return transactionId ? (
    <SendAgain transactionId={transactionId} />
  ) : (
    <DestinationStep />
  )
}

function DestinationStep() {
  const { isBalanceHidden } = useBalanceVisibilityStore()
  const { setDraft } = useTransferDraft()

  function startDraft(destination: DestinationInput | undefined) {
    if (!destination) return
    setDraft({ destination })
    router.navigate('/transfer/recipient')
  }

  return (
    <DestinationScreen
      wallet={useWallet()}
      isBalanceHidden={isBalanceHidden}
      recentRecipients={useRecentRecipients()}
      blockedReason={useMoneyBlockedReason()}
      onSelectType={type => startDraft({ type, number: '' })}
      onSelectRecipient={recipient =>
        startDraft(getRepeatableDestination(recipient))
      }
      onScan={() => router.navigate('/pay')}
      onBack={router.back}
    />
  )
}

function SendAgain({ transactionId }: { transactionId: string }) {
  const { setDraft } = useTransferDraft()
  const query = useTransaction(transactionId)
  const transaction = query.data

  useEffect(() => {
    if (!transaction) return
    const destination = getRepeatableDestination(transaction)
    if (destination)
      setDraft({
        destination,
        amount: transaction.amount,
        note: transaction.note,
      })
    router.replace(destination ? '/transfer/recipient' : '/transfer')
  }, [transaction, setDraft])

  return <TransferLoadingScreen query={query} onBack={router.back} />
}
