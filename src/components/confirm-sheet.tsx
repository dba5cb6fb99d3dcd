import type { LucideIcon } from 'lucide-react-native'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from './button'
import { IconCircle } from './icon'
import { ErrorMessage } from './message'
import { Sheet } from './sheet'
import { Text } from './text'

export interface ConfirmSheetProps {
  isOpen: boolean
  icon?: LucideIcon
  title: string
  message: string
  confirmLabel: string
  cancelLabel?: string
  isDestructive?: boolean
  isLoading?: boolean
  errorMessage?: string
  onConfirm: () => void
  onClose: () => void
}

export function ConfirmSheet({
  isOpen,
  icon,
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  errorMessage,
  onConfirm,
  onClose,
}: ConfirmSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} isDismissible={!isLoading} onClose={onClose}>
      <View className="items-center gap-2 pt-2">
        {icon && (
          <IconCircle
            icon={icon}
            size={56}
            fill={isDestructive ? 'error' : 'primary'}
          />
        )}
        <Text role="heading" variant="heading" className="text-center">
          {title}
        </Text>
        <Text tone="secondary" className="text-center">
          {message}
        </Text>
      </View>
      <ErrorMessage isCentered message={errorMessage} />
      <View className="gap-2">
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button
          variant="secondary"
          label={cancelLabel ?? t('cancel')}
          isDisabled={isLoading}
          onPress={onClose}
        />
      </View>
    </Sheet>
  )
}
