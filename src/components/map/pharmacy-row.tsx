import { clsx } from 'clsx'
import Pill from 'lucide-react-native/icons/pill'
import { View } from 'react-native'

import type { NearbyPharmacy } from '@src/api/nearby'
import { useFormatters } from '@src/hooks/use-formatters'
import { formatDistance } from '@src/lib/map/distance'

import { IconCircle } from '../icon'
import { ListRow } from '../list-row'
import { Text } from '../text'

interface PharmacyRowProps {
  pharmacy: NearbyPharmacy
  isSelected: boolean
  onPress: () => void
}

export function PharmacyRow({
  pharmacy,
  isSelected,
  onPress,
}: PharmacyRowProps) {
  const { language } = useFormatters()
  return (
    <View
      testID="pharmacy-row"
      className={clsx('-mx-4 px-4', isSelected ? 'bg-primary-50' : 'bg-white')}
    >
      <ListRow
        title={pharmacy.name}
        subtitle={pharmacy.address}
        leading={
          <IconCircle icon={Pill} fill={isSelected ? 'solid' : 'primary'} />
        }
        trailing={
          <Text variant="small" weight="semibold" isTabular>
            {formatDistance(pharmacy.distanceKm, language)}
          </Text>
        }
        isSelected={isSelected}
        hasChevron={isSelected}
        onPress={onPress}
      />
    </View>
  )
}
