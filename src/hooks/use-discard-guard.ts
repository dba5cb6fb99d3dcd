import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'

import type { ConfirmSheetProps } from '@src/components/confirm-sheet'

/**
 * Asks before the user leaves a route while `hasUnsavedInput`, by any means of going back.
 * Spread the result on a `ConfirmSheet`.
 */
export function useDiscardGuard(hasUnsavedInput: boolean): ConfirmSheetProps {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedAction, setBlockedAction] =
    useState<Parameters<typeof navigation.dispatch>[0]>()

  usePreventRemove(hasUnsavedInput, ({ data }) => setBlockedAction(data.action))

  return {
    isOpen: blockedAction !== undefined,
    isDestructive: true,
    title: t('discard.title'),
    message: t('discard.message'),
    confirmLabel: t('discard.confirm'),
    cancelLabel: t('discard.cancel'),
    onClose: () => setBlockedAction(undefined),
    onConfirm: () => {
      setBlockedAction(undefined)
      if (blockedAction) navigation.dispatch(blockedAction)
    },
  }
}
