import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Screen } from '@src/components/screen'
import { TokenLockedPanel } from '@src/components/token/token-notices'

export function TokenLockedScreen({
  lockSeconds,
  onBack,
}: {
  lockSeconds: number
  onBack: () => void
}) {
  const { t } = useTranslation('token')
  return (
    <Screen title={t('title')} onBack={onBack}>
      <View className="pt-12">
        <TokenLockedPanel lockSeconds={lockSeconds} />
      </View>
    </Screen>
  )
}
