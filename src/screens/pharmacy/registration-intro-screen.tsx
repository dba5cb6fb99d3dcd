import BellRing from 'lucide-react-native/icons/bell-ring'
import FileText from 'lucide-react-native/icons/file-text'
import Landmark from 'lucide-react-native/icons/landmark'
import MapPin from 'lucide-react-native/icons/map-pin'
import Store from 'lucide-react-native/icons/store'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Button } from '@src/components/button'
import { IconCircle } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { Notice } from '@src/components/notice'
import { Screen } from '@src/components/screen'
import { Text } from '@src/components/text'

const BENEFITS = [
  { key: 'live', icon: BellRing },
  { key: 'payout', icon: Landmark },
  { key: 'map', icon: MapPin },
] as const

interface RegistrationIntroScreenProps {
  onStart: () => void
  onBack: () => void
}

export function RegistrationIntroScreen({
  onStart,
  onBack,
}: RegistrationIntroScreenProps) {
  const { t } = useTranslation('pharmacy')
  return (
    <Screen
      title={t('registration.title')}
      footer={<Button label={t('registration.start')} onPress={onStart} />}
      onBack={onBack}
    >
      <View className="items-center gap-4 rounded-panel bg-primary-50 px-6 py-8">
        <IconCircle icon={Store} size={80} fill="solid" />
        <Text role="heading" variant="title" className="text-center">
          {t('registration.heading')}
        </Text>
      </View>
      <View className="gap-1">
        {BENEFITS.map(({ key, icon }) => (
          <ListRow
            key={key}
            leading={<IconCircle icon={icon} />}
            title={t(`registration.benefits.${key}`)}
            subtitle={t(`registration.benefits.${key}Hint`)}
          />
        ))}
      </View>
      <Notice
        fill="neutral"
        icon={FileText}
        message={t('registration.requirements')}
      />
    </Screen>
  )
}
