import SearchX from 'lucide-react-native/icons/search-x'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { getNextRadius } from '@src/lib/map/search-radius'

import { Button } from '../button'
import { IconCircle } from '../icon'
import { Text } from '../text'

interface NoResultsProps {
  radiusKm: number
  onRadiusChange: (radiusKm: number) => void
  onCityPress: () => void
}

/** An empty state that fits in the collapsed sheet, with the next thing to try. */
export function NoResults({
  radiusKm,
  onRadiusChange,
  onCityPress,
}: NoResultsProps) {
  const { t } = useTranslation('map')
  const nextRadiusKm = getNextRadius(radiusKm)
  return (
    <View className="gap-4">
      <View className="flex-row items-center gap-3">
        <IconCircle icon={SearchX} fill="neutral" />
        <Text tone="secondary" className="flex-1">
          {t('results.emptyHint')}
        </Text>
      </View>
      {nextRadiusKm ? (
        <Button
          label={t('results.expandRadius', { radius: nextRadiusKm })}
          onPress={() => onRadiusChange(nextRadiusKm)}
        />
      ) : (
        <Button label={t('results.changeProvince')} onPress={onCityPress} />
      )}
    </View>
  )
}
