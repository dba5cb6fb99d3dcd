import { View } from 'react-native'
import Animated, {
  type SharedValue,
  useAnimatedStyle,
} from 'react-native-reanimated'
import Svg from 'react-native-svg'

import type { MapViewProps } from '@src/adapters/map-view'
import { areOverlapping, type Box } from '@src/lib/map/boxes'
import { getMarkerBox, type Marker } from '@src/lib/map/clusters'
import { layOutPlaceLabels } from '@src/lib/map/places'
import {
  type Camera,
  getWorldSize,
  type Viewport,
} from '@src/lib/map/projection'
import { layOutRings } from '@src/lib/map/rings'

import { BaseLayers } from './base-layers'
import { DistanceRings, RingLabel } from './distance-rings'
import { MapLabel } from './map-label'
import { MapMarker, MARKER_TARGET_SIZE } from './map-marker'

const RING_CENTER_SIZE = { width: 24, height: 24 }

interface MapCanvasProps extends Pick<
  MapViewProps,
  'region' | 'ringCenter' | 'selectedPinId' | 'isStatic'
> {
  /** Its anchor must be its centre, which is the origin of the scale transform. */
  viewport: Viewport
  liveCamera: SharedValue<Camera>
  markers: Marker[]
  /** The area in which a place name is not cut off. */
  labelBounds: Box
  /** The part of `labelBounds` that the buttons cover. */
  controlsBox: Box
  onMarkerPress: (marker: Marker) => void
}

/** Draws the map once for `viewport.camera`, and follows `liveCamera` with a transform. */
export function MapCanvas({
  viewport,
  liveCamera,
  region,
  ringCenter,
  markers,
  labelBounds,
  controlsBox,
  selectedPinId,
  isStatic,
  onMarkerPress,
}: MapCanvasProps) {
  const { camera, width, height } = viewport
  const transformStyle = useAnimatedStyle(() => {
    const { x, y, zoom } = liveCamera.get()
    return {
      transform: [
        { translateX: (camera.x - x) * getWorldSize(zoom) },
        { translateY: (camera.y - y) * getWorldSize(zoom) },
        { scale: 2 ** (zoom - camera.zoom) },
      ],
    }
  })

  const rings = ringCenter
    ? layOutRings(region.center, region.radiusKm, viewport)
    : []
  const markerBoxes = markers.map(marker =>
    getMarkerBox(marker, MARKER_TARGET_SIZE),
  )
  const labelledRings = rings.filter(
    ({ labelBox }) =>
      labelBox && !markerBoxes.some(box => areOverlapping(box, labelBox)),
  )
  const placeLabels = layOutPlaceLabels(viewport, labelBounds, [
    controlsBox,
    ...markerBoxes,
    ...rings.map(ring => ({ ...ring.center, ...RING_CENTER_SIZE })),
    ...labelledRings.flatMap(ring => ring.labelBox ?? []),
  ])

  return (
    <Animated.View style={[{ width, height }, transformStyle]}>
      <Svg width={width} height={height}>
        <BaseLayers viewport={viewport} />
        {ringCenter && (
          <DistanceRings rings={rings} isUserAtCenter={ringCenter === 'user'} />
        )}
      </Svg>
      {labelledRings.map(ring => (
        <RingLabel key={ring.distanceKm} ring={ring} />
      ))}
      {placeLabels.map(({ name, isMajor, x, y }) => (
        <MapLabel
          key={`${x},${y}`}
          text={name}
          center={{ x, y }}
          weight={isMajor ? 'bold' : 'medium'}
          tone={isMajor ? 'default' : 'secondary'}
        />
      ))}
      <View aria-hidden={isStatic} className="absolute inset-0">
        {markers.map(marker => (
          <MapMarker
            key={marker.pins[0].id}
            marker={marker}
            isSelected={marker.pins.some(pin => pin.id === selectedPinId)}
            onPress={() => onMarkerPress(marker)}
          />
        ))}
      </View>
    </Animated.View>
  )
}
