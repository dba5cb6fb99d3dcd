import ChevronDown from 'lucide-react-native/icons/chevron-down'
import MapPin from 'lucide-react-native/icons/map-pin'
import { useTranslation } from 'react-i18next'
import { Pressable, ScrollView, View } from 'react-native'

import type { SearchArea } from '@src/hooks/use-search-area'
import { SEARCH_RADII_KM } from '@src/lib/map/search-radius'

import { Chip } from '../chip'
import { Icon } from '../icon'
import { SegmentedControl } from '../tabs'
import { Text } from '../text'

interface SearchControlsProps {
  area: SearchArea
  onCityPress: () => void
}

/** The mode, city and radius, shown over the top of the map. */
export function SearchControls({ area, onCityPress }: SearchControlsProps) {
  const { t } = useTranslation('map')
  return (
    <View className="gap-1.5">
      <View className="gap-2 px-4">
        <SegmentedControl
          options={[
            { value: 'nearMe', label: t('mode.nearMe') },
            { value: 'province', label: t('mode.province') },
          ]}
          value={area.mode}
          onChange={area.changeMode}
        />
        {area.mode === 'province' && (
          <Pressable
            role="button"
            aria-label={`${t('province.label')}: ${area.city.name}`}
            onPress={() => onCityPress()}
            className="min-h-11 flex-row items-center gap-2 rounded-[10px] border border-gray-200 bg-white px-3 active:bg-gray-25"
          >
            <Icon icon={MapPin} tone="primary" />
            <Text weight="semibold" numberOfLines={1} className="flex-1">
              {area.city.name}
            </Text>
            <Icon icon={ChevronDown} tone="secondary" />
          </Pressable>
        )}
      </View>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <View className="flex-row gap-2 px-4">
          {SEARCH_RADII_KM.map(radius => (
            <Chip
              key={radius}
              label={`${radius} km`}
              isSelected={radius === area.radiusKm}
              onPress={() => area.changeRadius(radius)}
            />
          ))}
        </View>
      </ScrollView>
    </View>
  )
}
