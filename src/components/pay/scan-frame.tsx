import { clsx } from 'clsx'
import { StyleSheet, View } from 'react-native'
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated'

const CORNER_CLASSES = [
  'left-0 top-0 rounded-tl-2xl border-l-4 border-t-4',
  'right-0 top-0 rounded-tr-2xl border-r-4 border-t-4',
  'bottom-0 left-0 rounded-bl-2xl border-b-4 border-l-4',
  'bottom-0 right-0 rounded-br-2xl border-b-4 border-r-4',
]

const STYLES = {
  searching: { colorClass: 'border-white', scale: 1 },
  reading: { colorClass: 'border-primary-400', scale: 0.86 },
  refused: { colorClass: 'border-error-400', scale: 1 },
}

/** The scanner's four corners. They contract when a code is read, and turn red when it is refused. */
export function ScanFrame({ status }: { status: keyof typeof STYLES }) {
  const { colorClass, scale } = STYLES[status]
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: withTiming(scale, { duration: 150 }) }],
  }))
  return (
    <Animated.View style={[StyleSheet.absoluteFill, scaleStyle]}>
      <View className="absolute -inset-1">
        {CORNER_CLASSES.map(cornerClass => (
          <View
            key={cornerClass}
            className={clsx('absolute h-12 w-12', cornerClass, colorClass)}
          />
        ))}
      </View>
    </Animated.View>
  )
}
