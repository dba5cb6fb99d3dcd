import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { BiometryType } from '@src/adapters/biometry'
import { Button, LinkButton } from '@src/components/button'
import { PinEntry } from '@src/components/keypad/pin-entry'
import { Footnote } from '@src/components/message'
import { Sheet } from '@src/components/sheet'
import { formatCountdown } from '@src/lib/dates'

import { BIOMETRY_ICONS } from './biometry-icons'
import { TokenLockedPanel } from './token-notices'

export interface TokenSheetProps {
  isOpen: boolean
  /** What the PIN will confirm. */
  summary: string | undefined
  errorMessage: string | undefined
  isBusy: boolean
  lockSeconds: number
  /** The wait for an unspent time-based code. */
  nextCodeSeconds: number
  /** Null unless the user turned on biometric confirmation. */
  biometryType: BiometryType | null
  onPin: (pin: string) => void
  onBiometry: () => void
  onForgotPin: () => void
  onClose: () => void
}

export function TokenSheet({
  isOpen,
  lockSeconds,
  onClose,
  ...props
}: TokenSheetProps) {
  const { t } = useTranslation()
  return (
    <Sheet isOpen={isOpen} isDismissible={!props.isBusy} onClose={onClose}>
      {lockSeconds > 0 ? (
        <>
          <TokenLockedPanel lockSeconds={lockSeconds} />
          <Button variant="secondary" label={t('close')} onPress={onClose} />
        </>
      ) : (
        <TokenPinEntry {...props} onClose={onClose} />
      )}
    </Sheet>
  )
}

function TokenPinEntry({
  summary,
  errorMessage,
  isBusy,
  nextCodeSeconds,
  biometryType,
  onPin,
  onBiometry,
  onForgotPin,
  onClose,
}: Omit<TokenSheetProps, 'isOpen' | 'lockSeconds'>) {
  const { t } = useTranslation(['token', 'common'])
  const isWaitingForCode = nextCodeSeconds > 0
  const biometryKey = biometryType && {
    label: t(`biometry.${biometryType}`),
    icon: BIOMETRY_ICONS[biometryType],
    tone: 'primary' as const,
    onPress: onBiometry,
  }
  return (
    <PinEntry
      title={t('sheet.title')}
      subtitle={summary}
      errorMessage={errorMessage}
      isBusy={isBusy}
      isDisabled={isWaitingForCode}
      cornerKey={biometryKey ?? undefined}
      onComplete={onPin}
    >
      {isWaitingForCode && (
        <Footnote
          message={t('sheet.codeSpent', {
            time: formatCountdown(nextCodeSeconds),
          })}
        />
      )}
      <View className="flex-row gap-8">
        <LinkButton
          label={t('common:cancel')}
          tone="secondary"
          isDisabled={isBusy}
          onPress={onClose}
        />
        <LinkButton
          label={t('sheet.forgotPin')}
          isDisabled={isBusy}
          onPress={onForgotPin}
        />
      </View>
    </PinEntry>
  )
}
