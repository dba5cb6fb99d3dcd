import CameraOff from 'lucide-react-native/icons/camera-off'
import Store from 'lucide-react-native/icons/store'
import { useTranslation } from 'react-i18next'

import { EmptyState } from '@src/components/empty-state'
import {
  PharmacyCodeForm,
  type PharmacyCodeFormProps,
} from '@src/components/pay/pharmacy-code-form'
import { Screen } from '@src/components/screen'

type FormProps = Omit<PharmacyCodeFormProps, 'autoFocus'>

export function PharmacyCodeScreen({
  onBack,
  ...formProps
}: FormProps & { onBack: () => void }) {
  const { t } = useTranslation('pay')
  return (
    <Screen title={t('scan.enterCode')} onBack={onBack}>
      <EmptyState icon={Store} title={t('scan.askForCode')} />
      <PharmacyCodeForm autoFocus {...formProps} />
    </Screen>
  )
}

interface CameraDeniedScreenProps extends FormProps {
  onOpenSettings: () => void
  onClose: () => void
}

export function CameraDeniedScreen({
  onOpenSettings,
  onClose,
  ...formProps
}: CameraDeniedScreenProps) {
  const { t } = useTranslation(['pay', 'common'])
  return (
    <Screen title={t('scan.title')} onClose={onClose}>
      <EmptyState
        icon={CameraOff}
        fill="pending"
        title={t('scan.deniedTitle')}
        hint={t('scan.deniedHint')}
        action={{ label: t('common:openSettings'), onPress: onOpenSettings }}
      />
      <PharmacyCodeForm {...formProps} />
    </Screen>
  )
}
