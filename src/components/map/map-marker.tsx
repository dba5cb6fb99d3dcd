import { clsx } from 'clsx'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'

import type { Box } from '@src/lib/map/boxes'
import type { Marker } from '@src/lib/map/clusters'

import { Text } from '../text'
import { PinShape } from './pin-shape'

const TARGET_SIZE = 46

/** The touch target. A cluster is centred on its position; a pin stands on it. */
export function getMarkerBox({ pixel, pinCount }: Marker): Box {
  const y = pinCount > 1 ? pixel.y : pixel.y - TARGET_SIZE / 2
  return { x: pixel.x, y, width: TARGET_SIZE, height: TARGET_SIZE }
}

function ClusterShape({ pinCount }: { pinCount: number }) {
  return (
    <View className="rounded-full bg-primary-500/20 p-1">
      <View className="h-8 min-w-8 items-center justify-center rounded-full border-2 border-white bg-primary-500">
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
  const { x, y, width, height } = getMarkerBox(marker)
  const isCluster = marker.pinCount > 1
  return (
    <Pressable
      role="button"
      aria-label={
        isCluster
          ? t('view.cluster', { count: marker.pinCount })
          : t('view.pin', { name: marker.pin.name })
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
        <ClusterShape pinCount={marker.pinCount} />
      ) : (
        <PinShape isSelected={isSelected} />
      )}
    </Pressable>
  )
}
