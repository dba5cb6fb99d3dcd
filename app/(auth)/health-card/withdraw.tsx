import { useNavigation, useRouter } from 'expo-router'

import { useAction } from '@src/hooks/use-action'
import { useBankAccountForm } from '@src/hooks/use-bank-account-form'
import { useLinkedCardSource } from '@src/hooks/use-linked-card-source'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { WithdrawalAccountScreen } from '@src/screens/health-card/withdrawal-account-screen'
import { useHealthCardFlow } from '@src/state/health-card-flow'

export default function CardWithdrawalRoute() {
  const router = useRouter()
  const navigation = useNavigation()
  const { draft, setDraft } = useHealthCardFlow()
  const source = useLinkedCardSource()
  const form = useBankAccountForm()
  const blockedReason = useMoneyBlockedReason()

  const submission = useAction(async () => {
    const bankAccount = await form.verify()
    if (!bankAccount || !navigation.isFocused()) return
    setDraft({ operation: 'withdraw', bankAccount, amount: draft?.amount ?? 0 })
    router.navigate('/health-card/amount')
  })

  return (
    <WithdrawalAccountScreen
      source={source}
      fieldsProps={form.fieldsProps}
      isSubmitting={submission.isRunning}
      blockedReason={blockedReason}
      onSubmit={submission.run}
      onBack={router.back}
    />
  )
}
