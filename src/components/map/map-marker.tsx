import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import { getMarkerBox, type Marker } from '@src/lib/map/clusters'

import { Text } from '../text'
import { PinShape } from './pin-shape'

export const MARKER_TARGET_SIZE = { width: 46, height: 46 }

function ClusterShape({
  pinCount,
  isSelected,
}: {
  pinCount: number
  isSelected: boolean
}) {
  return (
    <View className="rounded-full bg-primary-500/20 p-1">
      <View
        className={clsx(
          'h-8 min-w-8 items-center justify-center rounded-full border-2 border-white',
          isSelected ? 'bg-gray-900' : 'bg-primary-500',
        )}
      >
        <Text
          variant="small"
          weight="bold"
          tone="inverse"
          allowFontScaling={false}
        >
          {pinCount}
        </Text>
      </View>
    </View>
  )
}

interface MapMarkerProps {
  marker: Marker
  isSelected: boolean
  onPress: () => void
}

export function MapMarker({ marker, isSelected, onPress }: MapMarkerProps) {
  const { t } = useTranslation('map')
  const { x, y, width, height } = getMarkerBox(marker, MARKER_TARGET_SIZE)
  const { pins } = marker
  const isCluster = pins.length > 1
  return (
    <Pressable
      role="button"
      aria-label={
        isCluster
          ? t('view.cluster', { count: pins.length })
          : t('view.pin', { name: pins[0].name })
      }
      aria-selected={isSelected}
      onPress={() => onPress()}
      className={clsx(
        'absolute items-center active:opacity-70',
        isCluster ? 'justify-center' : 'justify-end',
      )}
      style={{ left: x - width / 2, top: y - height / 2, width, height }}
    >
      {isCluster ? (
        <ClusterShape pinCount={pins.length} isSelected={isSelected} />
      ) : (
        <PinShape isSelected={isSelected} />
      )}
    </Pressable>
  )
}
