import { View } from 'react-native'
import Svg, { Rect } from 'react-native-svg'

import { colors } from '@src/theme/colors'

interface LogoMarkProps {
  size?: number
  /** Swaps the colours, for a primary background. */
  isInverse?: boolean
}

/** Two crossed capsules on a rounded square. */
export function LogoMark({ size = 28, isInverse = false }: LogoMarkProps) {
  const background = isInverse ? colors.white : colors.primary[500]
  const foreground = isInverse ? colors.primary[500] : colors.white
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 56 56">
        <Rect width={56} height={56} rx={16} fill={background} />
        <Rect
          x={21}
          y={11}
          width={14}
          height={34}
          rx={7}
          fill={foreground}
          opacity={0.55}
        />
        <Rect x={11} y={21} width={34} height={14} rx={7} fill={foreground} />
      </Svg>
    </View>
  )
}
