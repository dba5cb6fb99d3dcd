import { useMemo } from 'react'
import { View } from 'react-native'
import { GestureDetector } from 'react-native-gesture-handler'

import type { MapViewProps } from '@src/adapters/map-view'
import { useLayoutSize } from '@src/hooks/use-layout-size'
import {
  createClusterIndex,
  getMarkers,
  type MapPin,
  type Marker,
} from '@src/lib/map/clusters'
import { projectCoordinates, type Size } from '@src/lib/map/projection'
import { mapColors } from '@src/theme/map-colors'

import { Text } from '../text'
import { MapCanvas } from './map-canvas'
import { MapControls } from './map-controls'
import { useMapCamera } from './use-map-camera'

const ATTRIBUTION = '© OpenStreetMap contributors · GeoNames'
/** The pixels drawn beyond each edge, which a drag reveals before the next render. */
const OVERSCAN = 120
const REGION_MARGIN = 20
const ATTRIBUTION_HEIGHT = 16
/** The area at the bottom right that the buttons and their margins cover. */
const CONTROLS_SIZE = { width: 58, height: 156 }
const NO_PINS: MapPin[] = []
const NO_INSETS = { top: 0, bottom: 0 }

/** The `MapView` that draws the bundled tiles. */
export function TileMapView(props: MapViewProps) {
  const [size, measure] = useLayoutSize()
  return (
    <View
      testID="map-view"
      className="flex-1 overflow-hidden"
      style={{
        backgroundColor: mapColors.land,
        pointerEvents: props.isStatic ? 'none' : 'auto',
      }}
      onLayout={measure}
    >
      {size && <MeasuredMap {...props} size={size} />}
    </View>
  )
}

function MeasuredMap({
  size,
  pins = NO_PINS,
  insets = NO_INSETS,
  onPinPress,
  onCenterChange,
  ...canvasProps
}: MapViewProps & { size: Size }) {
  const { region, ringCenter, isStatic } = canvasProps
  const visibleHeight = size.height - insets.top - insets.bottom
  const anchor = { x: size.width / 2, y: insets.top + visibleHeight / 2 }
  const { camera, liveCamera, gesture, isMoved, moveCamera, resetCamera } =
    useMapCamera({
      region,
      regionDiameter: Math.min(size.width, visibleHeight) - 2 * REGION_MARGIN,
      anchor,
      onCenterChange,
    })

  const overscan = isStatic ? 0 : OVERSCAN
  const canvasCenter = {
    x: anchor.x + overscan,
    y: Math.max(anchor.y, size.height - anchor.y) + overscan,
  }
  const canvasOffset = {
    left: anchor.x - canvasCenter.x,
    top: anchor.y - canvasCenter.y,
  }
  const viewport = {
    camera,
    anchor: canvasCenter,
    width: 2 * canvasCenter.x,
    height: 2 * canvasCenter.y,
  }
  const labelBounds = {
    x: canvasCenter.x,
    y: canvasCenter.y - ATTRIBUTION_HEIGHT / 2,
    width: size.width,
    height: visibleHeight - ATTRIBUTION_HEIGHT,
  }
  const controlsBox = {
    x: canvasCenter.x + size.width / 2,
    y: canvasCenter.y + visibleHeight / 2,
    width: isStatic ? 0 : 2 * CONTROLS_SIZE.width,
    height: 2 * CONTROLS_SIZE.height,
  }

  const clusterIndex = useMemo(() => createClusterIndex(pins), [pins])
  const markers = getMarkers(clusterIndex, viewport)

  function handleMarkerPress(marker: Marker) {
    const { coordinates, expansionZoom } = marker
    if (expansionZoom === undefined) onPinPress?.(marker.pins[0].id)
    else moveCamera({ ...projectCoordinates(coordinates), zoom: expansionZoom })
  }

  return (
    <>
      <GestureDetector gesture={gesture}>
        <View collapsable={false} className="flex-1">
          <View className="absolute" style={canvasOffset}>
            {/* A new key applies the new drawing and its transform in the same frame. */}
            <MapCanvas
              key={`${camera.x}/${camera.y}/${camera.zoom}`}
              {...canvasProps}
              viewport={viewport}
              liveCamera={liveCamera}
              markers={markers}
              labelBounds={labelBounds}
              controlsBox={controlsBox}
              onMarkerPress={handleMarkerPress}
            />
          </View>
        </View>
      </GestureDetector>
      <View
        className="absolute left-4"
        style={{ bottom: insets.bottom + 2, pointerEvents: 'none' }}
      >
        <Text
          variant="caption"
          tone="secondary"
          allowFontScaling={false}
          style={{ fontSize: 10 }}
        >
          {ATTRIBUTION}
        </Text>
      </View>
      {!isStatic && (
        <View
          className="absolute right-3"
          style={{ bottom: insets.bottom + 10 }}
        >
          <MapControls
            zoom={camera.zoom}
            onZoomChange={zoom => moveCamera({ ...camera, zoom })}
            onReset={isMoved && ringCenter ? resetCamera : undefined}
          />
        </View>
      )}
    </>
  )
}
