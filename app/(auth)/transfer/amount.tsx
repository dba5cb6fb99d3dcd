import { Redirect, router } from 'expo-router'
import { useTranslation } from 'react-i18next'

import { buildPayee } from '@src/components/transfer/build-payee'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useWallet } from '@src/hooks/use-wallet'
import { getWalletLimits } from '@src/lib/amount-limits'
import { AmountScreen } from '@src/screens/money/amount-screen'
import { TransferLoadingScreen } from '@src/screens/transfer/transfer-loading-screen'
import { useTransferDraft } from '@src/state/transfer-draft'

export default function AmountRoute() {
  const { t } = useTranslation('transfer')
  const { draft, setDraft } = useTransferDraft()
  const wallet = useWallet()
  const blockedReason = useMoneyBlockedReason()

  if (!draft?.recipient) return <Redirect href="/transfer" />
  if (!wallet.data)
    return <TransferLoadingScreen query={wallet} onBack={router.back} />
  return (
    <AmountScreen
      hasNote
      payee={buildPayee(draft.destination, draft.recipient, t)}
      limits={getWalletLimits(wallet.data)}
      initialAmount={draft.amount}
      initialNote={draft.note}
      blockedReason={blockedReason}
      onSubmit={({ amount, note }) => {
        setDraft({ ...draft, amount, note })
        router.navigate('/transfer/review')
      }}
      onBack={router.back}
    />
  )
}
