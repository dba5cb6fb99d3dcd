import KeyRound from 'lucide-react-native/icons/key-round'
import MessageSquareLock from 'lucide-react-native/icons/message-square-lock'
import { useTranslation } from 'react-i18next'

import type { TokenStatus } from '@src/api/token-devices'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { ErrorMessage, Footnote } from '@src/components/message'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import {
  BiometrySwitch,
  type BiometrySwitchProps,
} from '@src/components/token/biometry-switch'
import {
  TokenCodeCard,
  type TokenCodeCardProps,
} from '@src/components/token/token-code-card'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'

interface TokenScreenProps {
  currentCode: TokenCodeCardProps
  tokenStatus: TokenStatus | undefined
  biometry: BiometrySwitchProps & { wasInvalidated: boolean }
  errorMessage: string | undefined
  onChangePin: () => void
  onForgotPin: () => void
  onBack: () => void
}

export function TokenScreen({
  currentCode,
  tokenStatus,
  biometry,
  errorMessage,
  onChangePin,
  onForgotPin,
  onBack,
}: TokenScreenProps) {
  const { t } = useTranslation('token')
  return (
    <Screen title={t('title')} onBack={onBack}>
      <TokenRestrictionNotice tokenStatus={tokenStatus} />
      {biometry.wasInvalidated && (
        <Notice fill="pending" message={t('biometry.invalidated')} />
      )}
      <TokenCodeCard {...currentCode} />
      <Footnote message={t('code.hint')} />
      <Card hasRows>
        <BiometrySwitch {...biometry} />
        <ListRow
          leading={<IconCircle icon={KeyRound} />}
          title={t('actions.changePin')}
          subtitle={t('actions.changePinHint')}
          onPress={onChangePin}
        />
        <ListRow
          leading={<IconCircle icon={MessageSquareLock} />}
          title={t('actions.forgotPin')}
          subtitle={t('actions.forgotPinHint')}
          onPress={onForgotPin}
        />
      </Card>
      <ErrorMessage message={errorMessage} />
    </Screen>
  )
}
