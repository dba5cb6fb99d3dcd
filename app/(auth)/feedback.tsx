import { router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'

import { useAdapters } from '@src/adapters/context'
import { sendFeedback } from '@src/api/content'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { useAction } from '@src/hooks/use-action'
import { useDiscardGuard } from '@src/hooks/use-discard-guard'
import { useTransaction } from '@src/hooks/use-transactions'
import {
  FeedbackScreen,
  FeedbackSentScreen,
} from '@src/screens/content/feedback-screen'
import { useIsOffline } from '@src/state/connectivity-store'

export default function FeedbackRoute() {
  const { transactionId } = useLocalSearchParams<{ transactionId?: string }>()
  const { haptics } = useAdapters()
  const transaction = useTransaction(transactionId)
  const isOffline = useIsOffline()
  const [text, setText] = useState('')
  const [isSent, setIsSent] = useState(false)
  const discardGuard = useDiscardGuard(text.trim() !== '' && !isSent)
  const sending = useAction(async () => {
    await sendFeedback({ text, transactionId })
    haptics.notify('success')
    setIsSent(true)
  })

  if (isSent) return <FeedbackSentScreen onDone={router.back} />
  return (
    <>
      <FeedbackScreen
        text={text}
        transaction={transaction.data}
        isOffline={isOffline}
        isSending={sending.isRunning}
        errorMessage={sending.errorMessage}
        onChangeText={setText}
        onSend={sending.run}
        onBack={router.back}
      />
      <ConfirmSheet {...discardGuard} />
    </>
  )
}
