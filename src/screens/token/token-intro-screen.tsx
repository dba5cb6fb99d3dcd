import LockKeyhole from 'lucide-react-native/icons/lock-keyhole'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import Smartphone from 'lucide-react-native/icons/smartphone'
import Zap from 'lucide-react-native/icons/zap'
import { useTranslation } from 'react-i18next'

import type { TokenStatus } from '@src/api/token-devices'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { QueryContent } from '@src/components/query-content'
import type { QueryState } from '@src/components/query-state'
import { Screen } from '@src/components/screen'
import { DetailSkeleton } from '@src/components/skeleton'
import { StepIntro } from '@src/components/token/step-intro'

interface TokenIntroScreenProps {
  device: QueryState<TokenStatus>
  onStart: (mode: 'first' | 'move' | 'reset') => void
  onBack: () => void
}

/** Shown when this phone has no token: the user has none, or it is on another phone. */
export function TokenIntroScreen({
  device,
  onStart,
  onBack,
}: TokenIntroScreenProps) {
  const { t } = useTranslation('token')
  const mode = device.data?.deviceId ? 'move' : 'first'
  const footer = device.data && (
    <>
      {mode === 'move' && (
        <Button
          variant="ghost"
          label={t('sheet.forgotPin')}
          isDisabled={device.isOffline}
          onPress={() => onStart('reset')}
        />
      )}
      <Button
        label={t(`intro.${mode}.action`)}
        isDisabled={device.isOffline}
        onPress={() => onStart(mode)}
      />
    </>
  )
  return (
    <Screen title={t('title')} onBack={onBack} footer={footer}>
      <QueryContent query={device} skeleton={<DetailSkeleton />}>
        {() => (
          <>
            <StepIntro
              icon={ShieldCheck}
              title={t(`intro.${mode}.title`)}
              message={t(`intro.${mode}.message`)}
            />
            <Card variant="muted" hasRows>
              <ListRow
                leading={<IconCircle icon={Smartphone} />}
                title={t('intro.onePhone')}
              />
              <ListRow
                leading={<IconCircle icon={Zap} />}
                title={t('intro.noSms')}
              />
              <ListRow
                leading={<IconCircle icon={LockKeyhole} />}
                title={t('intro.locks')}
              />
            </Card>
          </>
        )}
      </QueryContent>
    </Screen>
  )
}
