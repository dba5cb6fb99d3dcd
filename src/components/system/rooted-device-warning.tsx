import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { type ReactElement, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { useAdapters } from '@src/adapters/context'
import { Button } from '@src/components/button'
import { EmptyState } from '@src/components/empty-state'
import { Sheet } from '@src/components/sheet'

/** Tells the user of a rooted or jailbroken phone, at each launch, why payments are blocked. */
export function RootedDeviceWarning(): ReactElement {
  const { t } = useTranslation('system')
  const { deviceIntegrity } = useAdapters()
  const [isOpen, setIsOpen] = useState(deviceIntegrity.isRooted)
  const close = () => setIsOpen(false)

  return (
    <Sheet isOpen={isOpen} onClose={close}>
      <EmptyState
        icon={ShieldAlert}
        fill="error"
        title={t('rooted.title')}
        hint={t('rooted.message')}
      />
      <Button label={t('rooted.dismiss')} onPress={close} />
    </Sheet>
  )
}
