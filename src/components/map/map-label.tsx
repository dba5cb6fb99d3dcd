import { clsx } from 'clsx'
import { View } from 'react-native'

import type { Point } from '@src/lib/map/projection'

import { Text, type TextProps } from '../text'

const CONTAINER_WIDTH = 240
const CONTAINER_HEIGHT = 24

interface MapLabelProps extends Pick<TextProps, 'variant' | 'weight' | 'tone'> {
  text: string
  center: Point
  backgroundClassName?: string
}

/** Text centred on a pixel. It ignores the font scale, on which its layout depends. */
export function MapLabel({
  text,
  center,
  backgroundClassName,
  ...textProps
}: MapLabelProps) {
  return (
    <View
      aria-hidden
      className="absolute items-center justify-center"
      style={{
        left: center.x - CONTAINER_WIDTH / 2,
        top: center.y - CONTAINER_HEIGHT / 2,
        width: CONTAINER_WIDTH,
        height: CONTAINER_HEIGHT,
      }}
    >
      <View className={clsx('rounded-full', backgroundClassName)}>
        <Text variant="caption" allowFontScaling={false} {...textProps}>
          {text}
        </Text>
      </View>
    </View>
  )
}
