import { Pressable, View } from 'react-native'

import type { MapViewProps } from '@src/adapters/map-view'

/**
 * Lists its pins at fixed positions, without tiles, clusters or gestures. A test
 * reads the props of `map-view` and drags with `fireEvent(map, 'centerChange', center)`.
 */
export function FakeMapView(props: MapViewProps) {
  return (
    <View testID="map-view" {...props}>
      {props.pins?.map(pin => (
        <Pressable
          key={pin.id}
          role="button"
          aria-label={`Pin: ${pin.name}`}
          aria-selected={pin.id === props.selectedPinId}
          onPress={() => props.onPinPress?.(pin.id)}
        />
      ))}
    </View>
  )
}
