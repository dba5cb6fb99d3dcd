import { Redirect, router, useNavigation } from 'expo-router'

import type { Recipient } from '@src/api/transfers'
import { useBanks } from '@src/hooks/use-banks'
import { useDestinationForm } from '@src/hooks/use-destination-form'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { NationalIdScreen } from '@src/screens/transfer/national-id-screen'
import { RecipientScreen } from '@src/screens/transfer/recipient-screen'
import { type TransferDraft, useTransferDraft } from '@src/state/transfer-draft'

export default function RecipientRoute() {
  const { draft } = useTransferDraft()
  return draft ? <RecipientStep draft={draft} /> : <Redirect href="/transfer" />
}

function RecipientStep({ draft }: { draft: TransferDraft }) {
  const navigation = useNavigation()
  const { setDraft } = useTransferDraft()
  const form = useDestinationForm(draft.destination)
  const banks = useBanks()
  const blockedReason = useMoneyBlockedReason()
  const { type } = form.input

  function goToNextStep(recipient: Recipient) {
    // The user may have gone back while the recipient was looked up.
    if (!navigation.isFocused()) return
    setDraft({ ...draft, destination: form.input, recipient })
    router.navigate(
      draft.isAmountFixed ? '/transfer/review' : '/transfer/amount',
    )
  }

  const stepProps = {
    form,
    blockedReason,
    onNext: goToNextStep,
    onBack: router.back,
  }
  if (type === 'nationalId') return <NationalIdScreen {...stepProps} />
  return (
    <RecipientScreen
      {...stepProps}
      type={type}
      banks={banks}
      isScanned={draft.qrPayload !== undefined}
    />
  )
}
