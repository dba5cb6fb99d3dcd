import { useState } from 'react'

import type { ApiError } from '@src/api/errors'
import type { CardPasswordSheetProps } from '@src/components/health-card/card-password-sheet'

/** Asks for the card password, and again whenever `refusal` says that it was wrong. */
export function useCardPasswordSheet(
  refusal: ApiError | undefined,
  onPassword: (password: string) => void,
) {
  const [isRequested, setIsRequested] = useState(false)
  const [answeredRefusal, setAnsweredRefusal] = useState<ApiError>()
  const isRetry =
    refusal?.code === 'invalid_card_password' && refusal !== answeredRefusal

  function close() {
    setIsRequested(false)
    setAnsweredRefusal(refusal)
  }

  const sheetProps: CardPasswordSheetProps = {
    isOpen: isRequested || isRetry,
    errorMessage: isRetry ? refusal.message : undefined,
    onPassword(password) {
      close()
      onPassword(password)
    },
    onClose: close,
  }
  return { open: () => setIsRequested(true), sheetProps }
}
