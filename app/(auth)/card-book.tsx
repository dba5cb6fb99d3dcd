import { router } from 'expo-router'
import Trash from 'lucide-react-native/icons/trash'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import { deleteSavedCard } from '@src/api/bank-cards'
import type { Schemas } from '@src/api/types'
import { useCardLabel } from '@src/components/bank-cards/saved-card-tile'
import { ConfirmSheet } from '@src/components/confirm-sheet'
import { showToast } from '@src/components/toast'
import { useAction } from '@src/hooks/use-action'
import { useMoneyBlockedReason } from '@src/hooks/use-money-blocked-reason'
import { useSavedCards } from '@src/hooks/use-saved-cards'
import { CardBookScreen } from '@src/screens/bank-cards/card-book-screen'

type SavedCard = Schemas['SavedBankCard']

export default function CardBookRoute() {
  const { t } = useTranslation('bankCard')
  const cards = useSavedCards()
  const getCardLabel = useCardLabel()
  // The card outlives `isConfirming`, so that the sheet keeps its text while it closes.
  const [selectedCard, setSelectedCard] = useState<SavedCard>()
  const [isConfirming, setIsConfirming] = useState(false)
  const deletion = useAction(async ({ id }: SavedCard) => {
    await deleteSavedCard(id)
    await cards.setData(cards.data?.filter(card => card.id !== id) ?? [])
    setIsConfirming(false)
    showToast(t('book.deleted'))
  })

  function confirmDeletion(card: SavedCard) {
    deletion.setErrorMessage(undefined)
    setSelectedCard(card)
    setIsConfirming(true)
  }

  return (
    <>
      <CardBookScreen
        cards={cards}
        blockedReason={useMoneyBlockedReason()}
        onDelete={confirmDeletion}
        onTopUp={() => router.navigate('/bank-card/top-up')}
        onBack={router.back}
      />
      {selectedCard && (
        <ConfirmSheet
          isDestructive
          isOpen={isConfirming}
          icon={Trash}
          title={t('book.deleteTitle')}
          message={t('book.deleteMessage', {
            card: getCardLabel(selectedCard),
          })}
          confirmLabel={t('book.deleteConfirm')}
          isLoading={deletion.isRunning}
          errorMessage={deletion.errorMessage}
          onConfirm={() => deletion.run(selectedCard)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  )
}
