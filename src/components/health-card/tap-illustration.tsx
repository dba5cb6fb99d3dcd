import Nfc from 'lucide-react-native/icons/nfc'
import { useEffect } from 'react'
import { ActivityIndicator, View } from 'react-native'
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated'

import { Icon } from '@src/components/icon'
import { LogoMark } from '@src/components/logo-mark'
import { colors } from '@src/theme/colors'

const APPROACH_DURATION_MS = 1100
const APPROACH_DISTANCE = 18

/** A card that moves toward the back of a phone, and rests there while `isReading`. */
export function TapIllustration({ isReading }: { isReading: boolean }) {
  const offset = useSharedValue(0)
  const cardStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: offset.get() }],
  }))

  useEffect(() => {
    const approach = withTiming(APPROACH_DISTANCE, {
      duration: APPROACH_DURATION_MS,
    })
    offset.set(isReading ? withTiming(0) : withRepeat(approach, -1, true))
  }, [isReading, offset])

  return (
    <View aria-hidden className="h-40 w-40 rounded-full bg-primary-50">
      <View className="absolute left-[58px] top-[30px]">
        <Animated.View style={cardStyle}>
          <View className="h-14 w-[88px] items-end rounded-control bg-primary-500 p-2">
            <LogoMark size={18} isInverse />
          </View>
        </Animated.View>
      </View>
      <View className="absolute left-[38px] top-[18px] h-[124px] w-[68px] items-center justify-center rounded-[14px] border-[3px] border-gray-900 bg-white">
        <View className="absolute top-1.5 h-1 w-5 rounded-full bg-gray-900" />
        {isReading ? (
          <ActivityIndicator color={colors.primary[500]} />
        ) : (
          <Icon icon={Nfc} size={30} tone="primary" />
        )}
      </View>
    </View>
  )
}
