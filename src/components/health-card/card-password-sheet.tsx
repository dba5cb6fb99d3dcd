import { useTranslation } from 'react-i18next'

import { LinkButton } from '@src/components/button'
import { PinEntry } from '@src/components/keypad/pin-entry'
import { Sheet } from '@src/components/sheet'

export interface CardPasswordSheetProps {
  isOpen: boolean
  errorMessage: string | undefined
  onPassword: (password: string) => void
  onClose: () => void
}

export function CardPasswordSheet({
  isOpen,
  errorMessage,
  onPassword,
  onClose,
}: CardPasswordSheetProps) {
  const { t } = useTranslation(['healthCard', 'common'])
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <PinEntry
        title={t('password.title')}
        subtitle={t('password.hint')}
        errorMessage={errorMessage}
        onComplete={onPassword}
      >
        <LinkButton
          label={t('common:cancel')}
          tone="secondary"
          onPress={onClose}
        />
      </PinEntry>
    </Sheet>
  )
}
