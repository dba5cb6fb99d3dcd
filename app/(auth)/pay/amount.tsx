import { Redirect, useRouter } from 'expo-router'

import { toPayee } from '@src/components/pay/pharmacy-payee'
import { useFundingSources } from '@src/hooks/use-funding-sources'
import { useWallet } from '@src/hooks/use-wallet'
import { AmountScreen } from '@src/screens/money/amount-screen'
import { PayStatusScreen } from '@src/screens/pay/pay-status-screen'
import { usePayFlow } from '@src/state/pay-flow'

export default function PayAmountRoute() {
  const router = useRouter()
  const { draft, setDraft } = usePayFlow()
  const wallet = useWallet()
  const sources = useFundingSources()
  if (!draft) return <Redirect href="/pay" />
  if (!wallet.data) {
    return (
      <PayStatusScreen
        reason={wallet.errorMessage}
        onRetry={wallet.refresh}
        onClose={router.back}
      />
    )
  }

  // The source is chosen in the review, so this step refuses only what no source allows.
  const limits = {
    minimum: wallet.data.minimumAmount,
    perTransaction: Math.max(
      ...sources.map(source => source.limits.perTransaction ?? Infinity),
    ),
  }
  return (
    <AmountScreen
      hasNote
      payee={toPayee(draft.pharmacy)}
      limits={limits}
      initialAmount={draft.amount}
      initialNote={draft.note}
      onSubmit={values => {
        setDraft({ ...draft, ...values })
        router.navigate('/pay/review')
      }}
      onBack={router.back}
    />
  )
}
