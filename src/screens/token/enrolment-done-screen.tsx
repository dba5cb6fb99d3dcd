import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import type { TokenStatus } from '@src/api/token-devices'
import { Button } from '@src/components/button'
import { Card } from '@src/components/card'
import { OutcomeHeading } from '@src/components/money/outcome-heading'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'
import {
  BiometrySwitch,
  type BiometrySwitchProps,
} from '@src/components/token/biometry-switch'
import { TokenRestrictionNotice } from '@src/components/token/token-notices'

interface EnrolmentDoneScreenProps {
  isPinChange: boolean
  tokenStatus: TokenStatus | undefined
  biometry: BiometrySwitchProps
  onDone: () => void
}

export function EnrolmentDoneScreen({
  isPinChange,
  tokenStatus,
  biometry,
  onDone,
}: EnrolmentDoneScreenProps) {
  const { t } = useTranslation(['token', 'common'])
  return (
    <Screen footer={<Button label={t('common:continue')} onPress={onDone} />}>
      <View className="pb-2">
        <OutcomeHeading
          status="success"
          title={t(isPinChange ? 'setup.changedTitle' : 'setup.doneTitle')}
        >
          <Text tone="secondary" className="mt-1 text-center">
            {t('setup.doneMessage')}
          </Text>
        </OutcomeHeading>
      </View>
      <TokenRestrictionNotice tokenStatus={tokenStatus} />
      {biometry.type && (
        <Card hasRows>
          <BiometrySwitch {...biometry} />
        </Card>
      )}
    </Screen>
  )
}
