import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { Badge } from '@src/components/badge'
import { Icon } from '@src/components/icon'
import { ListRow } from '@src/components/list-row'
import { LogoMark } from '@src/components/logo-mark'
import { Screen } from '@src/components/screen'
import { Section } from '@src/components/section'
import { Text } from '@src/components/text'

const CREDITS = [
  {
    key: 'map',
    source: '© OpenStreetMap contributors · ODbL 1.0',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    key: 'places',
    source: 'GeoNames · CC BY 4.0',
    url: 'https://www.geonames.org',
  },
  {
    key: 'banks',
    source: 'vietnam-qr-pay · MIT License',
    url: 'https://www.npmjs.com/package/vietnam-qr-pay',
  },
  {
    key: 'typeface',
    source: 'Inter · SIL Open Font License 1.1',
    url: 'https://rsms.me/inter',
  },
  {
    key: 'icons',
    source: 'Lucide · ISC License',
    url: 'https://lucide.dev/license',
  },
] as const

interface AboutScreenProps {
  version: string
  onOpenUrl: (url: string) => void
  onBack: () => void
}

export function AboutScreen({ version, onOpenUrl, onBack }: AboutScreenProps) {
  const { t } = useTranslation('content')
  return (
    <Screen title={t('about.title')} onBack={onBack}>
      <View className="items-center rounded-panel bg-primary-50 px-4 py-8">
        <LogoMark size={72} />
        <Text role="heading" variant="title" className="mt-3">
          Medivi
        </Text>
        <Text tone="secondary" className="text-center">
          {t('about.tagline')}
        </Text>
        <Badge
          label={t('about.version', { version })}
          fill="primary"
          className="mt-3"
        />
      </View>
      <Section title={t('about.credits')}>
        {CREDITS.map(credit => (
          <ListRow
            key={credit.key}
            title={t(`about.${credit.key}`)}
            subtitle={credit.source}
            trailing={<Icon icon={ArrowUpRight} size={18} tone="disabled" />}
            hasChevron={false}
            onPress={() => onOpenUrl(credit.url)}
          />
        ))}
      </Section>
    </Screen>
  )
}
